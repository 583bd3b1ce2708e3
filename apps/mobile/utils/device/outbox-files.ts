import { Directory, File, Paths } from 'expo-file-system';

import type { LocalFile } from './local-file';

/** Among the documents, since the system may empty the cache before the network is back. */
const outbox = () => new Directory(Paths.document, 'outbox');

// Only the key is stored elsewhere: on iOS the folder's path changes when the app is updated.
const fileOf = (key: string) => new File(outbox(), `${key}.jpg`);

export async function keepInOutbox(key: string, { uri }: LocalFile): Promise<void> {
  outbox().create({ idempotent: true });
  new File(uri).copy(fileOf(key));
}

export async function readFromOutbox(key: string): Promise<LocalFile | undefined> {
  const { exists, uri } = fileOf(key);
  return exists ? { uri, mimeType: 'image/jpeg' } : undefined;
}

export async function dropFromOutbox(key: string): Promise<void> {
  if (fileOf(key).exists) fileOf(key).delete();
}

export async function emptyOutbox(): Promise<void> {
  if (outbox().exists) outbox().delete();
}
