import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { cachedFile } from './cached-file';

let cache: string;
vi.mock('env-paths', () => ({ default: () => ({ cache }) }));
beforeEach(async () => void (cache = await mkdtemp(join(tmpdir(), 'cached-file-'))));
afterEach(() => rm(cache, { recursive: true }));

const writing = (text: string) => vi.fn((path: string) => writeFile(path, text));

it('makes a file once, however many ask at a time', async () => {
  const write = writing('made');
  const paths = await Promise.all(
    [1, 2, 3].map(() => cachedFile({ stem: 'a', version: '1', write })),
  );
  expect(write).toHaveBeenCalledOnce();
  expect(await readFile(paths[2], 'utf8')).toBe('made');
});

it('makes it again when it was cut short', async () => {
  const file = { stem: 'a', version: '1', bytes: 4, write: writing('made') };
  await writeFile(await cachedFile(file), 'ma');
  expect(await readFile(await cachedFile(file), 'utf8')).toBe('made');
});

it('removes its own earlier version, and no other file', async () => {
  const write = writing('made');
  await cachedFile({ stem: 'a', version: '1', write });
  await cachedFile({ stem: 'b', version: '1', write });
  const path = await cachedFile({ stem: 'a', version: '2', write });
  expect(await readdir(dirname(path))).toEqual(['a-2', 'b-1']);
});
