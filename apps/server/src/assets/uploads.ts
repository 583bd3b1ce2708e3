import { randomUUID } from 'node:crypto';

import { and, eq } from 'drizzle-orm';

import type { AdCardDraft, UploadReply } from '#contract';

import { withAccount } from '../accounts/with-account';
import { assets, projects } from '../db/schema';
import type { Media } from '../engine/output';
import { scheduleProduct } from '../products/schedule';
import { getProjectView, touchProject } from '../projects/projects';
import type { Services } from '../services';
import { assetFiles } from '../storage/files';
import { storeFiles } from '../storage/folders';
import { assetView, findAssets, getAsset } from './assets';

export interface Upload {
  userId: string;
  /** An existing project, or the name of a new one. */
  into: { projectId: string } | { name: string };
  idempotencyKey?: string;
}

type Particulars = Pick<
  typeof assets.$inferInsert,
  'id' | 'kind' | 'photoId' | 'mood' | 'adCard' | 'syntheticPerformer'
>;

async function keep(
  services: Services,
  upload: Upload,
  media: Media,
  particulars: Particulars,
): Promise<UploadReply> {
  const { userId, into, idempotencyKey } = upload;
  const { files, width, height } = media;
  const { id = randomUUID(), photoId } = particulars;

  const keptId = await storeFiles(services, [files], ([folder], claim) =>
    withAccount(services, userId, async (tx) => {
      const [earlier] = idempotencyKey
        ? await findAssets(tx, userId, eq(assets.idempotencyKey, idempotencyKey))
        : [];
      if (earlier) return earlier.id;

      const createdAt = services.now();
      const projectId = 'projectId' in into ? into.projectId : randomUUID();
      if ('projectId' in into) await touchProject(services, tx, userId, projectId);
      else
        await tx.orm.insert(projects).values({
          id: projectId,
          userId,
          name: into.name,
          sourceAssetId: id,
          createdAt,
          updatedAt: createdAt,
        });

      const hasAlpha = assetFiles.alpha in files;
      await tx.orm.insert(assets).values({
        ...particulars,
        id,
        userId,
        projectId,
        folder,
        width,
        height,
        hasAlpha,
        idempotencyKey,
        createdAt,
      });
      if (photoId === id) await scheduleProduct(services, tx, userId, id);
      await claim(tx);
      return id;
    }),
  );
  const asset = await getAsset(services.database, userId, keptId);
  return {
    asset: assetView(services, asset),
    project: await getProjectView(services, userId, asset.projectId),
  };
}

export async function addPhoto(
  services: Services,
  upload: Upload,
  file: Buffer,
): Promise<UploadReply> {
  const id = randomUUID();
  const kind = 'name' in upload.into ? 'source' : 'image';
  return keep(services, upload, await services.engine.intake.takePhoto(file), {
    id,
    kind,
    photoId: id,
  });
}

export async function addReference(
  services: Services,
  upload: Upload,
  file: Buffer,
): Promise<UploadReply> {
  const { mood, ...media } = await services.engine.intake.takeReference(file);
  return keep(services, upload, media, { kind: 'reference', mood });
}

/** A card exported offline is kept even if the picture under it was deleted meanwhile. */
export async function addAdCard(
  services: Services,
  upload: Upload & { into: { projectId: string } },
  file: Buffer,
  draft: AdCardDraft,
): Promise<UploadReply> {
  const underIt = and(eq(assets.id, draft.assetId), eq(assets.projectId, upload.into.projectId));
  const picture = (await findAssets(services.database, upload.userId, underIt)).at(0);
  const syntheticPerformer = picture?.syntheticPerformer ?? false;
  const isOwnPhoto = picture !== undefined && picture.photoId === picture.id;
  const media = await services.engine.intake.takeAdCard(
    file,
    isOwnPhoto ? null : { syntheticPerformer },
  );
  const adCard = { ...draft, id: randomUUID(), assetId: picture?.id ?? null };
  return keep(services, upload, media, {
    kind: 'adCard',
    photoId: picture?.photoId,
    syntheticPerformer,
    adCard,
  });
}
