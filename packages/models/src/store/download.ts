import { open, rename, rm } from 'node:fs/promises';

import type { PinnedFile } from './manifest';
import { sha256Of, stampVerified } from './verify';

const DEFAULT_STALL_SECONDS = 60;
const PARTIAL_CONTENT = 206;

type OnBytes = (bytesOnDisk: number) => void;

/** Appends what `partPath` still lacks. A server that ignores Range starts it over. */
async function receive(url: string, partPath: string, bytes: number, onBytes: OnBytes) {
  const { HF_TOKEN, HF_HUB_DOWNLOAD_TIMEOUT } = process.env;
  const stallSeconds = Number(HF_HUB_DOWNLOAD_TIMEOUT) || DEFAULT_STALL_SECONDS;
  const part = await open(partPath, 'a');
  const abort = new AbortController();
  const stall = setTimeout(
    () => abort.abort(new Error(`nothing arrived for ${stallSeconds} s`)),
    stallSeconds * 1000,
  );
  try {
    let { size } = await part.stat();
    if (size >= bytes) return;

    const response = await fetch(url, {
      signal: abort.signal,
      headers: {
        ...(size > 0 && { range: `bytes=${size}-` }),
        ...(HF_TOKEN && { authorization: `Bearer ${HF_TOKEN}` }),
      },
    });
    if (!response.ok || !response.body) throw new Error(`the server answered ${response.status}`);
    if (response.status !== PARTIAL_CONTENT) await part.truncate((size = 0));

    for await (const chunk of response.body as AsyncIterable<Uint8Array>) {
      stall.refresh();
      await part.appendFile(chunk);
      size += chunk.length;
      if (size > bytes) return;
      onBytes(size);
    }
    await part.sync();
  } finally {
    clearTimeout(stall);
    abort.abort();
    await part.close();
  }
}

/** The file takes its real name only once its hash is right, so half of one is never used. */
export async function download(url: string, path: string, pin: PinnedFile, onBytes: OnBytes) {
  const partPath = `${path}.part`;
  await receive(url, partPath, pin.bytes, onBytes);
  if ((await sha256Of(partPath)) !== pin.sha256) {
    await rm(partPath);
    throw new Error('what arrived does not match its SHA-256');
  }
  await rename(partPath, path);
  await stampVerified(path, pin);
}
