import { and, eq, type SQL } from 'drizzle-orm';

import type { Transaction } from '../db/database';
import { assets, products } from '../db/schema';
import type { Services } from '../services';

async function pendingPhotos({ orm }: Transaction, which: SQL): Promise<string[]> {
  const rows = await orm
    .select({ id: assets.id })
    .from(products)
    .innerJoin(assets, eq(assets.id, products.photoId))
    .where(and(eq(products.state, 'pending'), which));
  return rows.map(({ id }) => id);
}

/** Queues the free step for a new photo, or for one on which it failed. */
export async function scheduleProduct(
  { queue, now }: Services,
  tx: Transaction,
  userId: string,
  photoId: string,
): Promise<void> {
  const backlog = await pendingPhotos(tx, eq(products.userId, userId));
  const pending = { state: 'pending', message: null, updatedAt: now() } as const;
  await tx.orm
    .insert(products)
    .values({ photoId, userId, ...pending })
    .onConflictDoUpdate({ target: products.photoId, set: pending });
  await queue.add(tx, 'product', photoId, backlog.length);
}

/** Takes the photos that are about to be deleted out of the queue. */
export async function withdrawProducts(
  { queue }: Services,
  tx: Transaction,
  ofAssets: SQL,
): Promise<void> {
  await queue.withdraw(tx, 'product', await pendingPhotos(tx, ofAssets));
}
