import { and, eq } from 'drizzle-orm';

import { Refusal } from '#contract';

import { withAccount } from '../accounts/with-account';
import type { Transaction } from '../db/database';
import { assets, jobs, products, type AssetRow } from '../db/schema';
import { announce } from '../db/signals';
import { releaseJobs } from '../jobs/release';
import { refundJobs } from '../jobs/settle';
import type { Lease } from '../queue/queue';
import { unlessSignedOut } from '../refusals';
import type { Services } from '../services';
import { storeFiles } from '../storage/folders';
import { readPhoto } from './products';

const MAX_ATTEMPTS = 3;

const stillPending = (photoId: string) =>
  and(eq(products.photoId, photoId), eq(products.state, 'pending'));

/** False if the photo was deleted meanwhile, or another worker got there first. */
async function conclude(
  { now }: Services,
  tx: Transaction,
  photoId: string,
  outcome: Partial<typeof products.$inferInsert>,
): Promise<boolean> {
  const rows = await tx.orm
    .update(products)
    .set({ ...outcome, updatedAt: now() })
    .where(stillPending(photoId))
    .returning({ state: products.state });
  await announce(tx, photoId);
  return rows.length > 0;
}

async function findAndKeep(services: Services, photo: AssetRow): Promise<void> {
  const { engine, settings } = services;
  const { cutout, closeUp, files } = await engine.cutter.cutOutPhoto(
    await readPhoto(services, photo),
  );
  const { reading, stance } = await engine.reader.recognise(cutout, closeUp, settings.largerModel);
  const found = { shape: cutout.shape, reading, stance, labelRead: false, edits: [] };
  await storeFiles(services, [files], ([folder], claim) =>
    withAccount(services, photo.userId, async (tx) => {
      if (!(await conclude(services, tx, photo.id, { state: 'ready', folder, found }))) return;
      await claim(tx);
      await releaseJobs(services, tx, photo.userId, eq(jobs.photoId, photo.id));
    }),
  );
}

function giveUp(services: Services, photo: AssetRow, cause: Refusal): Promise<void> {
  const state = cause.code === 'no_product' ? 'noProduct' : 'failed';
  return withAccount(services, photo.userId, async (tx) => {
    if (!(await conclude(services, tx, photo.id, { state, message: cause.message }))) return;
    await refundJobs(services, tx, photo.userId, eq(jobs.photoId, photo.id), cause);
  });
}

/** The free step after an upload. An error on our side is thrown, so that the queue tries again. */
export async function prepareProduct(
  services: Services,
  { subjectId, attempt }: Lease,
): Promise<void> {
  const [row] = await services.database.orm
    .select({ photo: assets })
    .from(products)
    .innerJoin(assets, eq(assets.id, products.photoId))
    .where(stillPending(subjectId));
  if (!row) return;
  try {
    if (attempt > MAX_ATTEMPTS) {
      throw new Refusal('product_failed', "We couldn't cut out this photo. Try again in a minute.");
    }
    await findAndKeep(services, row.photo);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    await giveUp(services, row.photo, error).catch(unlessSignedOut);
  }
}
