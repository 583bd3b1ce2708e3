import { and, desc, eq, inArray, or, arrayOverlaps, type SQL } from 'drizzle-orm';

import {
  aspectRatios,
  FILM_SECONDS,
  Refusal,
  stillKinds,
  type Asset,
  type AssetPage,
  type AssetQuery,
} from '#contract';

import type { Connection, Transaction } from '../db/database';
import { pageOf } from '../db/paging';
import { assets, catalogues, projects, type AssetRow } from '../db/schema';
import { fileNameOf } from '../media/file-name';
import { notFound, onlyRow } from '../refusals';
import type { Services } from '../services';
import { assetFiles } from '../storage/files';

/** With its project's name, which its downloads and captions use. */
export type NamedAsset = AssetRow & { projectName: string };

const RATIO_TOLERANCE = 0.005;

function greatestDivisor(a: number, b: number): number {
  return b === 0 ? a : greatestDivisor(b, a % b);
}

function aspectRatioOf({ width, height }: AssetRow): string {
  const named = aspectRatios.find((ratio) => {
    const [across, down] = ratio.split(':').map(Number);
    return Math.abs((width * down) / (height * across) - 1) < RATIO_TOLERANCE;
  });
  const divisor = greatestDivisor(width, height);
  return named ?? `${width / divisor}:${height / divisor}`;
}

export function assetView({ links }: Services, asset: NamedAsset): Asset {
  const isFilm = asset.kind === 'video';
  // A little of the id keeps a project's downloads from replacing one another.
  const fileName = fileNameOf(
    asset.projectName,
    `-${asset.id.slice(0, 6)}.${isFilm ? 'mp4' : 'jpg'}`,
  );
  return {
    ...asset,
    fileName,
    mediaUrl: links.to(asset.folder, isFilm ? assetFiles.film : assetFiles.picture, fileName),
    thumbnailUrl: links.to(asset.folder, assetFiles.thumbnail),
    durationSec: isFilm ? FILM_SECONDS : null,
    aspectRatio: aspectRatioOf(asset),
    adCard: asset.adCard && { ...asset.adCard, exportedAssetId: asset.id },
    createdAt: asset.createdAt.toISOString(),
  };
}

/** Newest first. */
export async function findAssets(
  { orm }: Connection,
  userId: string,
  which: SQL | undefined,
  limit?: number,
): Promise<NamedAsset[]> {
  const query = orm
    .select({ asset: assets, projectName: projects.name })
    .from(assets)
    .innerJoin(projects, eq(projects.id, assets.projectId))
    .where(and(eq(assets.userId, userId), which))
    .orderBy(desc(assets.position));
  const rows = await (limit ? query.limit(limit) : query);
  return rows.map(({ asset, projectName }) => ({ ...asset, projectName }));
}

export async function getAsset(
  connection: Connection,
  userId: string,
  id: string,
): Promise<NamedAsset> {
  return onlyRow(await findAssets(connection, userId, eq(assets.id, id)), 'picture');
}

/** The pictures that a tool was given, in the order given. */
export async function getStills(
  connection: Connection,
  userId: string,
  ids: string[],
): Promise<NamedAsset[]> {
  const found = await findAssets(connection, userId, inArray(assets.id, ids));
  return ids.map((id) => {
    const asset = found.find((candidate) => candidate.id === id);
    if (!asset) throw notFound('picture');
    if (stillKinds.includes(asset.kind)) return asset;
    const what = asset.kind === 'video' ? 'a film' : 'a reference image';
    throw new Refusal('not_a_still', `Choose a picture of the product, not ${what}.`);
  });
}

export async function listAssets(
  services: Services,
  userId: string,
  query: AssetQuery,
): Promise<AssetPage> {
  const { projectId, only } = query;
  const chosen = and(
    projectId ? eq(assets.projectId, projectId) : undefined,
    only && inArray(assets.kind, only === 'stills' ? stillKinds : ['reference']),
  );
  const { rows, nextCursor } = await pageOf(assets.position, query, (older, limit) =>
    findAssets(services.database, userId, and(chosen, older), limit),
  );
  return { assets: rows.map((row) => assetView(services, row)), nextCursor };
}

/** A PDF holds copies of its pictures, so it must go when any of them does. */
export async function deleteCataloguesShowing(
  { orm }: Transaction,
  userId: string,
  assetIds: string[],
): Promise<void> {
  const showsOne = or(
    arrayOverlaps(catalogues.assetIds, assetIds),
    inArray(catalogues.coverAssetId, assetIds),
  );
  await orm.delete(catalogues).where(and(eq(catalogues.userId, userId), showsOne));
}
