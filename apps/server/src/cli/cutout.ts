import { availableParallelism } from 'node:os';

import { TaskProcess } from '../engine/task-process';

/** A third of a cut-out runs on one thread, so one process would leave cores idle. */
const MAX_PROCESSES = 4;
/** With fewer photos than this for each, another process takes longer to start than it saves. */
const PHOTOS_PER_PROCESS = 3;
const HANG_SECONDS = 300;

export async function cutout(photos: string[], { out }: { out: string }): Promise<void> {
  const worthStarting = Math.floor(photos.length / PHOTOS_PER_PROCESS);
  const count = Math.min(MAX_PROCESSES, availableParallelism(), worthStarting);
  const output = { folder: out, extension: '.png' };
  if (count < 2) {
    const { writeForEachPhoto } = await import('./batch');
    return writeForEachPhoto(photos, output, (await import('./cutout-task')).cutOutFile);
  }

  const tasks = new URL('./cutout-task.ts', import.meta.url);
  // With more threads than cores, a model's threads spend their time waiting for each other.
  process.env.PRODUCT_PHOTO_THREADS ??= String(Math.floor(availableParallelism() / count));
  // These processes are short-lived, so glibc may keep freed pages for the next photo's tensors.
  process.env.MALLOC_MMAP_MAX_ ??= '0';
  process.env.MALLOC_TRIM_THRESHOLD_ ??= String(2 ** 30);
  // With every core taken, code would run unoptimised for long while its compiling waits for one.
  const plan = { tasks, concurrency: 1, nodeOptions: ['--single-threaded'] };
  const processes = Array.from({ length: count }, () => new TaskProcess(plan).started());
  const idle = [...processes];
  const cut = async (bytes: Buffer) => {
    const [child] = idle.splice(0, 1);
    const png = child.run('cutOutFile', [bytes], { seconds: HANG_SECONDS });
    return (await png.finally(() => idle.push(child))) as Buffer;
  };
  try {
    // Loaded here, while the processes are loading their own code.
    const { writeForEachPhoto } = await import('./batch');
    await writeForEachPhoto(photos, { ...output, atOnce: count }, cut);
  } finally {
    for (const child of processes) child.close();
  }
}
