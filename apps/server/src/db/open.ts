import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import lockfile from 'proper-lockfile';

import { Refusal } from '#contract';

import type { Log } from '../log';
import { cannotUse } from '../refusals';
import type { Settings } from '../settings';
import type { Database } from './database';
import { openInMemory, openOnDisk } from './embedded';
import { openPostgres } from './postgres';

/** A killed server's lock goes stale after this long, and the next start waits for that. */
const STALE_LOCK_MS = 6000;
const RETRY_MS = 250;

const lockOf = (folder: string) => ({
  lockfilePath: join(folder, 'lock'),
  stale: STALE_LOCK_MS,
  realpath: false,
});

export function isFolderInUse(folder: string): Promise<boolean> {
  return lockfile.check(folder, lockOf(folder));
}

async function openLocked(folder: string): Promise<Database> {
  await mkdir(folder, { recursive: true, mode: 0o700 }).catch(cannotUse('the data folder'));
  const retries = { retries: (STALE_LOCK_MS + 2000) / RETRY_MS, minTimeout: RETRY_MS, factor: 1 };
  const unlock = await lockfile
    .lock(folder, { ...lockOf(folder), update: 1000, retries })
    .catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'ELOCKED') cannotUse('the data folder')(error);
      throw new Refusal('folder_in_use', `Another server is using the data folder ${folder}.`);
    });
  try {
    const database = await openOnDisk(join(folder, 'database'));
    return { ...database, close: () => database.close().finally(unlock) };
  } catch (error) {
    await unlock();
    throw error;
  }
}

export function openDatabase(
  { standIn, databaseUrl, dataFolder }: Settings,
  log: Log,
): Promise<Database> {
  if (standIn) return openInMemory();
  if (databaseUrl) return openPostgres(databaseUrl, log).catch(cannotUse('DATABASE_URL'));
  return openLocked(dataFolder);
}
