import { and, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';

import type { CopyResult, CutoutShape } from '#contract';

import type { Connection } from '../db/database';
import { copyResults, jobs, products, type CopyRow } from '../db/schema';

const VERSIONS_LISTED = 1000;
const NEARBY_JOBS = 10;

export function copyView(card: CopyRow): CopyResult {
  return { ...card, createdAt: card.createdAt.toISOString() };
}

/** Newest first. */
export function findCards(
  { orm }: Connection,
  userId: string,
  which: SQL | undefined,
  limit = VERSIONS_LISTED,
): Promise<CopyRow[]> {
  return orm
    .select()
    .from(copyResults)
    .where(and(eq(copyResults.userId, userId), which))
    .orderBy(desc(copyResults.position))
    .limit(limit);
}

/** The latest cards of the shop's other products. The same photo in a second project is no other. */
export function findNearbyCards(
  connection: Connection,
  userId: string,
  { footing }: CutoutShape,
  language: string,
): Promise<CopyRow[]> {
  const isOther = sql`${products.found} -> 'shape' -> 'footing' <> ${JSON.stringify(footing)}::text::jsonb`;
  const latest = connection.orm
    .select({ id: jobs.id })
    .from(jobs)
    .innerJoin(products, eq(products.photoId, jobs.photoId))
    .where(and(eq(jobs.userId, userId), eq(jobs.tool, 'copy'), isOther))
    .orderBy(desc(jobs.position))
    .limit(NEARBY_JOBS);
  const which = and(inArray(copyResults.jobId, latest), eq(copyResults.language, language));
  return findCards(connection, userId, which);
}
