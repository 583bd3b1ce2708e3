import { mkdir, open, readdir, rm, stat, statfs, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

import type { MediaStore } from './store';

/** Left free for the embedded database, which needs room to refund the job that found none. */
const RESERVE_BYTES = 100 * 2 ** 20;

async function checkRoom(root: string, bytes: number): Promise<void> {
  const { bavail, bsize } = await statfs(root);
  if (bavail * bsize - bytes >= RESERVE_BYTES) return;
  throw Object.assign(new Error("The media folder's disk is nearly full"), { code: 'ENOSPC' });
}

/** A new file survives a power cut only once the folder that names it is on disk too. */
async function syncFolder(path: string): Promise<void> {
  if (process.platform === 'win32') return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

function nullIfMissing(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null;
  throw error;
}

export async function diskStore(root: string): Promise<MediaStore> {
  await mkdir(root, { recursive: true, mode: 0o700 });
  return {
    async write(folder, name, bytes) {
      await checkRoom(root, bytes.length);
      await mkdir(join(root, folder), { recursive: true });
      await writeFile(join(root, folder, name), bytes, { flush: true });
      await Promise.all([syncFolder(join(root, folder)), syncFolder(root)]);
    },
    size: (folder, name) => stat(join(root, folder, name)).then(({ size }) => size, nullIfMissing),
    open: async (folder, name, range) =>
      (await open(join(root, folder, name))).createReadStream({ ...range, highWaterMark: 2 ** 19 }),
    remove: (folder) => rm(join(root, folder), { recursive: true, force: true }),
    async list() {
      const entries = await readdir(root, { recursive: true, withFileTypes: true });
      const files = entries.filter((entry) => entry.isFile());
      return files.map(({ parentPath, name }) => `${basename(parentPath)}/${name}`);
    },
  };
}
