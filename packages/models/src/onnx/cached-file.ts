import { mkdir, open, readdir, realpath, rename, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';

import envPaths from 'env-paths';
import { lock } from 'proper-lockfile';

import { LOCK_OPTIONS } from '../store/fetch-models';

interface CachedFile {
  /** What the file is. Its other versions are removed when this one is made. */
  stem: string;
  version: string;
  /** A file of any other size is made again. */
  bytes?: number;
  write: (path: string) => Promise<void>;
}

/**
 * The path of a file that takes seconds to work out from a model, and so is made once. It is kept
 * in the user's cache folder, since the models' own may be read-only.
 */
export async function cachedFile({ stem, version, bytes, write }: CachedFile): Promise<string> {
  const { cache } = envPaths('product-photo', { suffix: '' });
  await mkdir(cache, { recursive: true });
  const folder = await realpath(cache);
  const path = join(folder, `${stem}-${version}`);
  const isMade = async () => {
    const size = (await stat(path).catch(() => null))?.size;
    return !!size && size === (bytes ?? size);
  };
  if (await isMade()) return path;

  const unlock = await lock(path, LOCK_OPTIONS);
  try {
    if (await isMade()) return path;
    const outdated = (await readdir(folder)).filter(
      (name) => name.startsWith(`${stem}-`) && !name.startsWith(`${stem}-${version}`),
    );
    await Promise.all(
      outdated.map((name) => rm(join(folder, name), { force: true, recursive: true })),
    );
    await write(`${path}.part`);
    const part = await open(`${path}.part`, 'r+');
    await part.sync().finally(() => part.close());
    await rename(`${path}.part`, path);
    return path;
  } finally {
    await unlock();
  }
}
