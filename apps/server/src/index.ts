export { grantCredits } from './operations/grant';
export { startServer, startWorker, type Running, type RunningServer } from './server';
export { readSettings, type Flags, type Settings } from './settings';
