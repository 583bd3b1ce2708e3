import type * as Phone from './server-choice';

/** In a browser, the server is the one that sent the page. */
export const ServerChoice: typeof Phone.ServerChoice = () => null;
