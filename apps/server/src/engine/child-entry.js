import { register } from 'tsx/esm/api';

// A tsconfig.json in the server's working folder has nothing to do with this program.
register({ tsconfig: false });
await import('./child.ts');
