import { mkdir, open, type FileHandle } from 'node:fs/promises';
import { join } from 'node:path';

import { tryLock } from 'fs-native-extensions';

import { Refusal } from '#contract';

import type { Log } from '../log';
import { cannotUse } from '../refusals';
import type { Settings } from '../settings';
import type { Database } from './database';
import { openInMemory, openOnDisk } from './embedded';
import { openPostgres } from './postgres';

export const FOLDER_IN_USE = 'folder_in_use';

/**
 * The system's own lock, held until the file is closed: a killed server frees it at once, and a
 * suspended one keeps it, neither of which a lock that goes stale with time would do.
 */
async function lockFolder(folder: string): Promise<FileHandle> {
  const file = await mkdir(folder, { recursive: true, mode: 0o700 })
    .then(() => open(join(folder, 'server.lock'), 'a'))
    .catch(cannotUse('the data folder'));
  if (tryLock(file.fd)) return file;
  await file.close();
  throw new Refusal(FOLDER_IN_USE, `Another server is using the data folder ${folder}.`);
}

async function openLocked(folder: string): Promise<Database> {
  const lock = await lockFolder(folder);
  try {
    const database = await openOnDisk(join(folder, 'database'));
    return { ...database, close: () => database.close().finally(() => lock.close()) };
  } catch (error) {
    await lock.close();
    throw error;
  }
}

export function openDatabase(settings: Settings, log: Log): Promise<Database> {
  const { standIn, databaseUrl, dataFolder } = settings;
  if (standIn) return openInMemory();
  if (databaseUrl) return openPostgres(databaseUrl, log).catch(cannotUse('DATABASE_URL'));
  return openLocked(dataFolder);
}
