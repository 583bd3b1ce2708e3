import { lt, type Column, type SQL } from 'drizzle-orm';

import { Refusal, type PageQuery } from '#contract';

const PAGE_SIZE = 50;

/** `select` runs the query newest first, with the condition and limit that it is given. */
export async function pageOf<Row extends { position: number }>(
  position: Column,
  { cursor, limit = PAGE_SIZE }: PageQuery,
  select: (older: SQL | undefined, limit: number) => PromiseLike<Row[]>,
): Promise<{ rows: Row[]; nextCursor: string | null }> {
  if (cursor && !/^\d{1,15}$/.test(cursor)) {
    throw new Refusal('invalid_request', 'That cursor did not come from this server.');
  }
  const rows = await select(cursor ? lt(position, Number(cursor)) : undefined, limit + 1);
  const nextCursor = rows.length > limit ? String(rows[limit - 1].position) : null;
  return { rows: rows.slice(0, limit), nextCursor };
}
