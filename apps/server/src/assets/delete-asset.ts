import { and, arrayContains, eq, or, sql } from 'drizzle-orm';

import { Refusal } from '#contract';

import { withAccount } from '../accounts/with-account';
import { assets, jobs } from '../db/schema';
import { refundJobs } from '../jobs/settle';
import { withdrawProducts } from '../products/schedule';
import { touchProject } from '../projects/projects';
import type { Services } from '../services';
import { sweepLitter } from '../storage/folders';
import { deleteCataloguesShowing, getAsset } from './assets';

/** Pictures and films that were paid for stay when the picture that they came from goes. */
export async function deleteAsset(services: Services, userId: string, id: string): Promise<void> {
  await withAccount(services, userId, async (tx) => {
    const { kind, projectId } = await getAsset(tx, userId, id);
    if (kind === 'source') {
      throw new Refusal('source_photo', 'The source photo can only be deleted with its project.');
    }
    const needsIt = or(arrayContains(jobs.inputAssetIds, [id]), eq(jobs.photoId, id));
    await refundJobs(services, tx, userId, needsIt, 'input_deleted');
    await withdrawProducts(services, tx, eq(assets.id, id));
    await deleteCataloguesShowing(tx, userId, [id]);
    await tx.orm
      .update(assets)
      .set({ adCard: sql`${assets.adCard} || '{"assetId": null}'` })
      .where(and(eq(assets.projectId, projectId), sql`${assets.adCard} ->> 'assetId' = ${id}`));
    await tx.orm.delete(assets).where(eq(assets.id, id));
    await touchProject(services, tx, userId, projectId);
  });
  await sweepLitter(services);
}
