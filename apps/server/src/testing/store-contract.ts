import { randomUUID } from 'node:crypto';
import { text } from 'node:stream/consumers';

import { expect } from 'vitest';

import type { MediaStore } from '../storage/store';

/** What the server relies on from any media store. It must start empty, and is left so. */
export async function expectWorkingStore(store: MediaStore): Promise<void> {
  const [folder, other] = [randomUUID(), randomUUID()];
  await store.write(folder, 'film.mp4', Buffer.from('0123456789'));
  await store.write(folder, 'empty.bin', Buffer.alloc(0));
  await store.write(other, 'film.mp4', Buffer.from('other'));

  const sizes = ['film.mp4', 'empty.bin', 'missing'].map((name) => store.size(folder, name));
  expect(await Promise.all(sizes)).toEqual([10, 0, null]);
  expect(await text(await store.open(folder, 'film.mp4'))).toBe('0123456789');
  expect(await text(await store.open(folder, 'film.mp4', { start: 2, end: 4 }))).toBe('234');
  await expect(store.open(folder, 'missing')).rejects.toThrow();

  await store.remove(folder);
  await store.remove(folder);
  expect(await store.list()).toEqual([`${other}/film.mp4`]);
  await store.remove(other);
}
