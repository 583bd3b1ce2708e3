import { eq, inArray, lte } from 'drizzle-orm';
import PgBoss from 'pg-boss';

import type { Database, Transaction } from '../db/database';
import { leases } from '../db/schema';
import { announce } from '../db/signals';
import { lanes, type Lane } from './lanes';

export type Lease = typeof leases.$inferSelect;

/** A worker that has been silent for this long is taken for dead. */
export const LEASE_MS = 20_000;

interface Ticket {
  attempt: number;
}

/**
 * Delivers each id at least once. pg-boss orders the waiting tickets and hands each to one worker.
 * Its version 10 has no heartbeat, and would notice a dead worker only when the job's whole time
 * ran out, so a ticket that is taken becomes a lease, which the worker keeps renewing.
 */
export class Queue {
  private constructor(
    private readonly boss: PgBoss,
    private readonly database: Database,
    private readonly now: () => Date,
  ) {}

  static async open(database: Database, now: () => Date): Promise<Queue> {
    // A ticket is deleted as it is taken, which leaves pg-boss nothing to expire, retry or archive.
    const boss = new PgBoss({ db: database, supervise: false, schedule: false });
    await boss.start();
    for (const lane of lanes) await boss.createQueue(lane);
    return new Queue(boss, database, now);
  }

  /** `backlog` is how much of this seller's work is waiting: sellers with less go first. */
  async add(tx: Transaction, lane: Lane, id: string, backlog: number, attempt = 1): Promise<void> {
    const ticket: Ticket = { attempt };
    // A ticket starts strictly after this time; "now" would hide it for the present millisecond.
    const startAfter = new Date(Date.now() - LEASE_MS);
    await this.boss.send(lane, ticket, { id, priority: -backlog, startAfter, db: tx });
    await announce(tx, lane);
  }

  async withdraw(tx: Transaction, lane: Lane, ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    await this.boss.deleteJob(lane, ids, { db: tx });
    await tx.orm.delete(leases).where(inArray(leases.subjectId, ids));
  }

  take(lane: Lane): Promise<Lease | undefined> {
    return this.database.transaction(async (tx) => {
      const [ticket] = await this.boss.fetch<Ticket>(lane, { db: tx });
      if (!ticket) return undefined;
      await this.boss.deleteJob(lane, ticket.id, { db: tx });
      const [lease] = await tx.orm
        .insert(leases)
        .values({ lane, subjectId: ticket.id, attempt: ticket.data.attempt, renewedAt: this.now() })
        .returning();
      return lease;
    });
  }

  async renew({ id }: Lease): Promise<void> {
    await this.database.orm.update(leases).set({ renewedAt: this.now() }).where(eq(leases.id, id));
  }

  async finish({ id }: Lease): Promise<void> {
    await this.database.orm.delete(leases).where(eq(leases.id, id));
  }

  /** Puts the work back for another attempt, unless somebody else has already. */
  giveBack({ id }: Lease): Promise<void> {
    return this.database.transaction(async (tx) => {
      const [lease] = await tx.orm.delete(leases).where(eq(leases.id, id)).returning();
      if (lease) await this.add(tx, lease.lane, lease.subjectId, 0, lease.attempt + 1);
    });
  }

  async recover(silentForMs = LEASE_MS): Promise<void> {
    const lapsed = lte(leases.renewedAt, new Date(this.now().getTime() - silentForMs));
    const lost = await this.database.orm.select().from(leases).where(lapsed);
    for (const lease of lost) await this.giveBack(lease);
  }
}
