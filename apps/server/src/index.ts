export { grantCredits } from './operations/grant';
export { startServer, startWorker } from './server';
export { readSettings } from './settings';
