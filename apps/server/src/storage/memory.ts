import { Readable } from 'node:stream';

import type { MediaStore } from './store';

export function memoryStore(): MediaStore {
  const folders = new Map<string, Map<string, Buffer>>();
  return {
    async write(folder, name, bytes) {
      folders.set(folder, (folders.get(folder) ?? new Map()).set(name, bytes));
    },
    size: async (folder, name) => folders.get(folder)?.get(name)?.length ?? null,
    async open(folder, name, range) {
      const bytes = folders.get(folder)?.get(name);
      if (!bytes) throw new Error(`No file ${folder}/${name}`);
      return Readable.from(range ? bytes.subarray(range.start, range.end + 1) : bytes);
    },
    remove: async (folder) => void folders.delete(folder),
    list: async () =>
      [...folders].flatMap(([folder, files]) =>
        [...files.keys()].map((name) => `${folder}/${name}`),
      ),
  };
}
