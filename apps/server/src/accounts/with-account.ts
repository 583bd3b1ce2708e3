import { eq } from 'drizzle-orm';

import type { Database, Transaction } from '../db/database';
import { users, type UserRow } from '../db/schema';
import { signedOut } from '../refusals';

/**
 * Every change to a seller's credits, jobs and files runs in here. One lock, taken first, puts
 * them in a single order across all processes, so that they can neither race nor deadlock.
 */
export function withAccount<T>(
  { database }: { database: Database },
  userId: string,
  work: (tx: Transaction, user: UserRow) => Promise<T>,
): Promise<T> {
  return database.transaction(async (tx) => {
    const [user] = await tx.orm.select().from(users).where(eq(users.id, userId)).for('update');
    if (!user) throw signedOut();
    return work(tx, user);
  });
}
