import { and, desc, eq, type SQL } from 'drizzle-orm';

import type { CopyResult } from '#contract';

import type { Connection } from '../db/database';
import { copyResults, type CopyRow } from '../db/schema';

const VERSIONS_LISTED = 1000;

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
