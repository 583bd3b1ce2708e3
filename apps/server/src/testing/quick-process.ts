/** `serve` or `worker` with the quick engine, as a process that a test can kill. */
import { readSettings, startServer, startWorker } from '..';
import { quickEngine } from './quick-engine';

const start = process.argv[2] === 'worker' ? startWorker : startServer;
const engine = quickEngine({ workMs: Number(process.env.WORK_MS ?? 0) });
const running = await start(readSettings(process.env), { engine });
process.on('SIGTERM', () => running.close());
console.log('ready');
