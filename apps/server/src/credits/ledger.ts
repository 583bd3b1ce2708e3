import { and, desc, eq, sql } from 'drizzle-orm';

import type { CreditsPage, PageQuery } from '#contract';

import { hashOf } from '../accounts/tokens';
import { withAccount } from '../accounts/with-account';
import type { Transaction } from '../db/database';
import { pageOf } from '../db/paging';
import { ledger, redeemedReceipts, users } from '../db/schema';
import type { Services } from '../services';

const HISTORY_PAGE_SIZE = 200;

/** The only way that a balance changes, so it always equals the sum of its entries. */
export async function postEntry(
  { orm }: Transaction,
  entry: typeof ledger.$inferInsert,
): Promise<number> {
  await orm.insert(ledger).values(entry);
  const [{ balance }] = await orm
    .update(users)
    .set({ creditBalance: sql`${users.creditBalance} + ${entry.delta}` })
    .where(eq(users.id, entry.userId))
    .returning({ balance: users.creditBalance });
  return balance;
}

/** Grants a verified purchase unless any account, past or present, has had it. */
export function redeemPurchase(
  services: Services,
  userId: string,
  { transactionId, credits }: { transactionId: string; credits: number },
): Promise<number> {
  return withAccount(services, userId, async (tx, user) => {
    const firstUse = await tx.orm
      .insert(redeemedReceipts)
      .values({ hash: hashOf(transactionId) })
      .onConflictDoNothing()
      .returning();
    if (firstUse.length === 0) return user.creditBalance;
    return postEntry(tx, {
      userId,
      delta: credits,
      reason: 'purchase',
      storeTransactionId: transactionId,
      createdAt: services.now(),
    });
  });
}

/** Read under the account's lock, so that the balance and the entries agree. */
export function creditHistory(
  services: Services,
  userId: string,
  query: PageQuery,
): Promise<CreditsPage> {
  return withAccount(services, userId, async ({ orm }, user) => {
    const page = { ...query, limit: query.limit ?? HISTORY_PAGE_SIZE };
    const { rows, nextCursor } = await pageOf(ledger.position, page, (older, limit) =>
      orm
        .select()
        .from(ledger)
        .where(and(eq(ledger.userId, userId), older))
        .orderBy(desc(ledger.position))
        .limit(limit),
    );
    const transactions = rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
    return { balance: user.creditBalance, transactions, nextCursor };
  });
}
