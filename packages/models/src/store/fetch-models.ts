import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';

import { lock } from 'proper-lockfile';

import { download } from './download';
import { hubIsOffline, localPath, remoteUrl } from './location';
import { manifest, type PinnedModel } from './manifest';
import { isIntact } from './verify';

/** Counted over all the files that were missing. */
export interface FetchProgress {
  repo: string;
  doneBytes: number;
  totalBytes: number;
}

const ATTEMPTS = 3;
export const LOCK_OPTIONS = {
  realpath: false,
  stale: 20_000,
  // Up to two hours, while another process downloads the same file over a slow line.
  retries: { retries: 36_000, minTimeout: 200, factor: 1 },
};

function causeOf(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause ? causeOf(error.cause) : error.message;
}

async function fetchFile(model: PinnedModel, file: string, onBytes: (bytes: number) => void) {
  const path = localPath(model, file);
  const pin = model.files[file];
  if (hubIsOffline()) {
    throw new Error(`${path} is missing or damaged, and HF_HUB_OFFLINE forbids a download.`);
  }

  await mkdir(dirname(path), { recursive: true });
  const unlock = await lock(path, LOCK_OPTIONS);
  try {
    for (let attempt = 1; !(await isIntact(path, pin)); attempt++) {
      await download(remoteUrl(model, file), path, pin, onBytes).catch((error: unknown) => {
        if (attempt < ATTEMPTS) return;
        throw new Error(
          `Couldn't download ${file} of ${model.repo}: ${causeOf(error)}. ` +
            `Try again, or put the file at ${path}.`,
        );
      });
    }
  } finally {
    await unlock();
  }
}

/** Downloads what is missing or damaged. With everything in place it makes no request. */
export async function fetchModels(
  onProgress?: (progress: FetchProgress) => void,
  models: PinnedModel[] = Object.values(manifest),
): Promise<void> {
  const missing = [];
  for (const model of models) {
    for (const [file, pin] of Object.entries(model.files)) {
      if (!(await isIntact(localPath(model, file), pin))) missing.push({ model, file, pin });
    }
  }

  const totalBytes = missing.reduce((sum, { pin }) => sum + pin.bytes, 0);
  let earlierBytes = 0;
  for (const { model, file, pin } of missing) {
    const report = (bytes: number) =>
      onProgress?.({ repo: model.repo, doneBytes: earlierBytes + bytes, totalBytes });
    await fetchFile(model, file, report);
    report(pin.bytes);
    earlierBytes += pin.bytes;
  }
}

/** The path of one checked file of a model, which is downloaded first if need be. */
export async function modelFile(model: PinnedModel, file: string): Promise<string> {
  await fetchModels(undefined, [model]);
  return localPath(model, file);
}
