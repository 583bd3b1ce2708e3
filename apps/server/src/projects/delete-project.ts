import { eq } from 'drizzle-orm';

import { withAccount } from '../accounts/with-account';
import { deleteCataloguesShowing } from '../assets/assets';
import { assets, jobs, projects } from '../db/schema';
import { refundJobs } from '../jobs/settle';
import { withdrawProducts } from '../products/schedule';
import type { Services } from '../services';
import { sweepLitter } from '../storage/folders';
import { getProject } from './projects';

export async function deleteProject(services: Services, userId: string, id: string): Promise<void> {
  await withAccount(services, userId, async (tx) => {
    await getProject(tx, userId, id);
    const inIt = eq(assets.projectId, id);
    await refundJobs(services, tx, userId, eq(jobs.projectId, id), 'input_deleted');
    await withdrawProducts(services, tx, inIt);
    const pictures = await tx.orm.select({ id: assets.id }).from(assets).where(inIt);
    await deleteCataloguesShowing(
      tx,
      userId,
      pictures.map((picture) => picture.id),
    );
    await tx.orm.delete(projects).where(eq(projects.id, id));
  });
  await sweepLitter(services);
}
