import { randomUUID } from 'node:crypto';

import { and, eq, gt, inArray, lte } from 'drizzle-orm';

import type { Transaction } from '../db/database';
import { litter } from '../db/schema';
import type { Services } from '../services';
import type { Files } from './files';

/** How long files may wait for their row before their writer is taken for dead. */
export const CLAIM_WINDOW_MS = 120_000;
const SWEEP_BATCH = 100;
const DUE_NOW = new Date(0);

export async function readFile({ store }: Services, folder: string, name: string): Promise<Buffer> {
  return Buffer.concat(await (await store.open(folder, name)).toArray());
}

/** Takes the new folders off the litter list, in the transaction that gives them their rows. */
export type Claim = (tx: Transaction) => Promise<void>;

/**
 * Writes each set of files to a new folder, and lets `commit` give them owners. The folders are
 * listed as litter first, so whatever goes wrong, and wherever, no file is left without a row.
 */
export async function storeFiles<T>(
  services: Services,
  sets: Files[],
  commit: (folders: string[], claim: Claim) => Promise<T>,
): Promise<T> {
  const { database, store, now } = services;
  if (sets.length === 0) return commit([], async () => {});

  const folders = sets.map(() => randomUUID());
  const dueAt = new Date(now().getTime() + CLAIM_WINDOW_MS);
  const listed = inArray(litter.folder, folders);
  let claimed = false;
  const claim: Claim = async ({ orm }) => {
    const rows = await orm
      .delete(litter)
      .where(and(listed, gt(litter.dueAt, DUE_NOW)))
      .returning();
    if (rows.length < folders.length) throw new Error('The files waited too long, and were swept');
    claimed = true;
  };

  await database.orm.insert(litter).values(folders.map((folder) => ({ folder, dueAt })));
  let kept = false;
  try {
    // Every write ends before a failure is thrown, or a slow one could land after the sweep.
    const writes = await Promise.allSettled(
      sets.flatMap((files, index) =>
        Object.entries(files).map(([name, bytes]) => store.write(folders[index], name, bytes)),
      ),
    );
    for (const write of writes) if (write.status === 'rejected') throw write.reason;
    const result = await commit(folders, claim);
    kept = claimed;
    return result;
  } finally {
    if (!kept) await discard(services, folders, claimed);
  }
}

async function discard(services: Services, folders: string[], claimed: boolean): Promise<void> {
  const { orm } = services.database;
  const due = { dueAt: DUE_NOW };
  // This frees a full disk before the database writes to it, and outlasts a sweep that came early.
  if (!claimed) await removeFolders(services, folders);
  // A commit can succeed and its answer be lost, so after a claim only the list can be trusted.
  const marking = claimed
    ? orm.update(litter).set(due).where(inArray(litter.folder, folders))
    : orm
        .insert(litter)
        .values(folders.map((folder) => ({ folder, ...due })))
        .onConflictDoUpdate({ target: litter.folder, set: due });
  await marking.catch((err: unknown) => services.log.warn({ err }, 'Files wait for a later sweep'));
  await sweepLitter(services);
}

/**
 * Removes a batch of folders that are due, and says whether more may be. It never throws: what it
 * could not remove stays listed for the next sweep.
 */
export async function sweepLitter(services: Services): Promise<boolean> {
  const {
    database: { orm },
    now,
    log,
  } = services;
  try {
    const due = orm.select({ folder: litter.folder }).from(litter).where(lte(litter.dueAt, now()));
    // Marked first, so that a very slow writer cannot claim a folder that is being removed.
    const rows = await orm
      .update(litter)
      .set({ dueAt: DUE_NOW })
      .where(inArray(litter.folder, due.limit(SWEEP_BATCH).for('update', { skipLocked: true })))
      .returning();
    if (rows.length === 0) return false;
    const removed = await removeFolders(
      services,
      rows.map(({ folder }) => folder),
    );
    await orm.delete(litter).where(inArray(litter.folder, removed));
    return removed.length === SWEEP_BATCH;
  } catch (err) {
    log.error({ err }, 'Could not sweep deleted files');
    return false;
  }
}

/** Gives those that are gone. One that cannot be removed does not keep the others. */
async function removeFolders({ store, log }: Services, folders: string[]): Promise<string[]> {
  const results = await Promise.allSettled(folders.map((folder) => store.remove(folder)));
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) log.error({ err: failure.reason }, 'Could not remove deleted files');
  return folders.filter((_, index) => results[index].status === 'fulfilled');
}

export async function isLitter({ database }: Services, folder: string): Promise<boolean> {
  return (await database.orm.$count(litter, eq(litter.folder, folder))) > 0;
}
