import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { fetchModels, type FetchProgress } from './fetch-models';
import { localPath } from './location';

const weights = randomBytes(200_000);
const half = weights.subarray(0, 100_000);
const sha256 = createHash('sha256').update(weights).digest('hex');
const model = {
  repo: 'maker/tiny',
  revision: 'abc',
  files: { weights: { bytes: weights.length, sha256 } },
};

const fetchIt = (onProgress?: (progress: FetchProgress) => void) =>
  fetchModels(onProgress, [model]);
const path = () => localPath(model, 'weights');
const isWhole = async () => (await readFile(path())).equals(weights);

let folder: string;
let hub: Server;
let requests: IncomingMessage[];
let answer: (response: ServerResponse, request: IncomingMessage) => void;

beforeEach(async () => {
  folder = await mkdtemp(join(tmpdir(), 'models-'));
  requests = [];
  answer = (response) => response.end(weights);
  hub = createServer((request, response) => {
    requests.push(request);
    answer(response, request);
  });
  await once(hub.listen(0, '127.0.0.1'), 'listening');
  vi.stubEnv('HF_ENDPOINT', `http://127.0.0.1:${(hub.address() as AddressInfo).port}/`);
  vi.stubEnv('PRODUCT_PHOTO_MODELS', folder);
  vi.stubEnv('HF_HUB_OFFLINE', '');
  vi.stubEnv('HF_TOKEN', '');
});

afterEach(async () => {
  vi.unstubAllEnvs();
  hub.closeAllConnections();
  hub.close();
  await rm(folder, { recursive: true });
});

it('downloads the pinned revision once, with progress and the token', async () => {
  vi.stubEnv('HF_TOKEN', 'made-up');
  const reports: FetchProgress[] = [];
  await fetchIt((progress) => reports.push(progress));
  await fetchIt();

  expect(await isWhole()).toBe(true);
  expect(requests.map(({ url, headers }) => [url, headers.authorization])).toEqual([
    ['/maker/tiny/resolve/abc/weights', 'Bearer made-up'],
  ]);
  expect(reports.at(-1)).toEqual({ repo: 'maker/tiny', doneBytes: 200_000, totalBytes: 200_000 });
});

it("uses Hugging Face's own cache when no folder is set", () => {
  vi.stubEnv('PRODUCT_PHOTO_MODELS', '');
  vi.stubEnv('HF_HUB_CACHE', '');
  vi.stubEnv('HF_HOME', folder);
  expect(path()).toBe(join(folder, 'hub/models--maker--tiny/snapshots/abc/weights'));
});

it('shares one download between callers who start together', async () => {
  await Promise.all([fetchIt(), fetchIt(), fetchIt()]);
  expect(requests).toHaveLength(1);
});

it('gives up on a stalled download and carries on from where it stopped', async () => {
  vi.stubEnv('HF_HUB_DOWNLOAD_TIMEOUT', '2');
  answer = (response, { headers }) =>
    headers.range
      ? response.writeHead(206).end(weights.subarray(half.length))
      : response.write(half);
  await fetchIt();

  expect(await isWhole()).toBe(true);
  expect(requests[1].headers.range).toBe('bytes=100000-');
});

it('starts again when the server cannot resume', async () => {
  await mkdir(dirname(path()), { recursive: true });
  await writeFile(`${path()}.part`, half);
  await fetchIt();
  expect(await isWhole()).toBe(true);
});

it.each([
  ['half a file', /SHA-256/, (response: ServerResponse) => response.end(half)],
  ['other bytes', /SHA-256/, (response: ServerResponse) => response.end(Buffer.alloc(200_000))],
  ['a refusal', /maker\/tiny.*403/, (response: ServerResponse) => response.writeHead(403).end()],
])('never takes %s for the model', async (_, message, badAnswer) => {
  answer = badAnswer;
  await expect(fetchIt()).rejects.toThrow(message);
  expect(existsSync(path())).toBe(false);
});

it('replaces a file that was damaged after it was checked', async () => {
  await fetchIt();
  await writeFile(path(), Buffer.alloc(weights.length));
  await fetchIt();
  expect(await isWhole()).toBe(true);
});

it('works offline from a file that was copied in, and names a missing one', async () => {
  vi.stubEnv('HF_HUB_OFFLINE', '1');
  await expect(fetchIt()).rejects.toThrow(path());

  await mkdir(dirname(path()), { recursive: true });
  await writeFile(path(), weights);
  await fetchIt();
  expect(requests).toEqual([]);
});
