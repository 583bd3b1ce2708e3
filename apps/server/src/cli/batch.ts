import { createReadStream } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { getSystemErrorMap } from 'node:util';

import { pMapIterable } from 'p-map';

import { photoLimits } from '#contract/plain';
import { manifest } from '#models';

import { fetchModelsWithProgress } from './model-progress';
import { outputPaths } from './output-paths';

/** One photo is decoded or written while another is in a model. */
const PHOTOS_AT_ONCE = 2;

function causeOf(error: unknown): string {
  const { errno = 0, message } = error as NodeJS.ErrnoException;
  return getSystemErrorMap().get(errno)?.[1] ?? message.replace(/\s*\n\s*/g, ' ');
}

/** One byte past the limit is enough for intake to refuse a file of any size. */
const readPhoto = (path: string) => buffer(createReadStream(path, { end: photoLimits.maxBytes }));

/** A photo that fails is named with its cause, and the rest go on. Results print in order. */
export async function forEachPhoto(
  photos: string[],
  work: (bytes: Buffer, index: number) => Promise<string>,
  concurrency = PHOTOS_AT_ONCE,
): Promise<void> {
  await fetchModelsWithProgress([manifest.find, manifest.outline]);
  const attempt = async (photo: string, index: number) => {
    try {
      return { photo, result: await work(await readPhoto(photo), index) };
    } catch (error) {
      return { photo, cause: causeOf(error) };
    }
  };
  let done = 0;
  for await (const outcome of pMapIterable(photos, attempt, {
    concurrency,
    backpressure: Infinity,
  })) {
    const progress = photos.length > 1 ? `[${++done}/${photos.length}] ` : '';
    if (outcome.result === undefined) {
      console.error(`${progress}${outcome.photo}: ${outcome.cause}`);
      process.exitCode = 1;
    } else {
      if (progress) console.error(progress + outcome.photo);
      console.log(outcome.result);
    }
  }
}

export async function writeForEachPhoto(
  photos: string[],
  { folder, extension, atOnce }: { folder: string; extension: string; atOnce?: number },
  make: (bytes: Buffer, photo: string) => Promise<Buffer>,
): Promise<void> {
  await mkdir(folder, { recursive: true });
  const paths = outputPaths(photos, folder, extension);
  await forEachPhoto(
    photos,
    async (bytes, index) => {
      await writeFile(paths[index], await make(bytes, photos[index]));
      return paths[index];
    },
    atOnce,
  );
}
