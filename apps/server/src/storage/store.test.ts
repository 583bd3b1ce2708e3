import { statfs } from 'node:fs/promises';

import { expect, test, vi } from 'vitest';

import { temporaryFolder } from '../testing/folders';
import { expectWorkingStore } from '../testing/store-contract';
import { diskStore } from './disk';
import { memoryStore } from './memory';

vi.mock('node:fs/promises', async (original) => {
  const fs = await original();
  return { ...fs, statfs: vi.fn(fs.statfs) };
});

const inTemp = temporaryFolder();

test('the folder leaves the last of the disk to the database', async () => {
  const store = await diskStore(inTemp('full'));
  statfs.mockResolvedValueOnce({ bavail: 20_000, bsize: 4096 });
  await expect(store.write('a', 'b', Buffer.from('x'))).rejects.toMatchObject({ code: 'ENOSPC' });
  expect(await store.list()).toEqual([]);
});

test('the folder keeps, serves and removes files', async () =>
  expectWorkingStore(await diskStore(inTemp('media'))));
test("so does the stand-in's store", () => expectWorkingStore(memoryStore()));
