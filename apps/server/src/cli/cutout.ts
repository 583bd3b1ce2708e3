import { availableParallelism } from 'node:os';

import { TaskProcess } from '../engine/task-process';
import { PHOTOS_AT_ONCE, writeForEachPhoto } from './batch';

/** A third of a cut-out runs on one thread, so one process would leave cores idle. */
const MAX_PROCESSES = 3;
/** With fewer photos than this for each, another process takes longer to start than it saves. */
const PHOTOS_PER_PROCESS = 3;
const HANG_SECONDS = 300;

export async function cutout(photos: string[], { out }: { out: string }): Promise<void> {
  const worthStarting = Math.floor(photos.length / PHOTOS_PER_PROCESS);
  const count = Math.min(MAX_PROCESSES, availableParallelism(), worthStarting);
  const output = { folder: out, extension: '.png' };
  if (count < 2) {
    return writeForEachPhoto(photos, output, (await import('./cutout-task')).cutOutFile);
  }

  const tasks = new URL('./cutout-task.ts', import.meta.url);
  const plan = { tasks, concurrency: PHOTOS_AT_ONCE };
  const processes = Array.from({ length: count }, () => new TaskProcess(plan));
  const freeTurns = Array.from({ length: PHOTOS_AT_ONCE }, () => processes).flat();
  const cut = async (bytes: Buffer) => {
    const [child] = freeTurns.splice(0, 1);
    const png = child.run('cutOutFile', [bytes], { seconds: HANG_SECONDS });
    return (await png.finally(() => freeTurns.push(child))) as Buffer;
  };
  try {
    await writeForEachPhoto(photos, { ...output, atOnce: freeTurns.length }, cut);
  } finally {
    for (const child of processes) child.close();
  }
}
