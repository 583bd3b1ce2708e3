import { setTimeout as sleep } from 'node:timers/promises';

import { LARGER_MODEL_CALLS } from './engine/engine';
import { runJob } from './jobs/run';
import { refundOverdueJobs } from './jobs/settle';
import { prepareProduct } from './products/prepare';
import { lanes, type Lane } from './queue/lanes';
import { LEASE_MS, type Lease } from './queue/queue';
import type { Services } from './services';
import { sweepLitter } from './storage/folders';

export interface Worker {
  /** Takes no more work, lets running work finish for a while, and puts back what does not. */
  stop(graceMs?: number): Promise<void>;
}

/** New work is announced; this only covers an announcement that was lost. */
const POLL_MS = 2000;
const RETRY_MS = 1000;
const UPKEEP_MS = 5000;
const VACUUM_MS = 3_600_000;
const GRACE_MS = 8000;

/** Does one piece of work, renewing its lease meanwhile. */
export async function workOn(
  services: Services,
  lease: Lease,
  cutShort?: AbortSignal,
): Promise<void> {
  const { queue, log } = services;
  const renew = () =>
    queue.renew(lease).catch((err: unknown) => log.warn({ err }, 'Could not renew a lease'));
  const heartbeat = setInterval(renew, LEASE_MS / 4);
  try {
    await (lease.lane === 'product'
      ? prepareProduct(services, lease)
      : runJob(services, lease, cutShort));
    await queue.finish(lease);
  } catch (error) {
    await queue.giveBack(lease);
    throw error;
  } finally {
    clearInterval(heartbeat);
  }
}

/** Whatever a crash, a hang or a deletion has left undone. Any number of workers may run it. */
export async function tidyUp(services: Services): Promise<void> {
  await services.queue.recover();
  await refundOverdueJobs(services);
  while (await sweepLitter(services));
}

export async function startWork(services: Services): Promise<Worker> {
  const { database, queue, signals, engine, settings, log } = services;
  const stopping = new AbortController();
  const cutShort = new AbortController();
  const pause = (ms: number) => sleep(ms, null, { signal: stopping.signal }).catch(() => {});

  async function repeat(step: () => Promise<unknown>): Promise<void> {
    while (!stopping.signal.aborted) {
      await step().catch((err: unknown) => {
        if (!cutShort.signal.aborted) log.error({ err }, 'The worker will try again');
        return pause(RETRY_MS);
      });
    }
  }

  async function takeAndWork(lane: Lane): Promise<void> {
    const take = async () => (stopping.signal.aborted ? undefined : queue.take(lane));
    const lease = await signals.until(lane, POLL_MS, take, Boolean);
    if (lease) await workOn(services, lease, cutShort.signal);
  }

  // The embedded database has no background processes, and so no autovacuum.
  async function vacuum(): Promise<void> {
    await pause(VACUUM_MS);
    if (!stopping.signal.aborted) await database.executeSql('vacuum (analyze)');
  }

  // With the database to itself, a lease from before this start can only be a dead worker's.
  if (database.exclusive) await queue.recover(0);
  const modelTurns = settings.largerModel ? LARGER_MODEL_CALLS : 1;
  // One photo is cut out while those before it are read.
  const turns: Record<Lane, number> = {
    product: modelTurns + 1,
    copy: modelTurns,
    studio: 2,
    long: 1,
  };
  const loops = Promise.all([
    ...lanes.flatMap((lane) =>
      Array.from({ length: turns[lane] }, () => repeat(() => takeAndWork(lane))),
    ),
    repeat(() => tidyUp(services).then(() => pause(UPKEEP_MS))),
    database.exclusive && repeat(vacuum),
  ]);

  return {
    async stop(graceMs = GRACE_MS) {
      stopping.abort();
      signals.release();
      const deadline = setTimeout(() => {
        cutShort.abort();
        engine.close();
      }, graceMs);
      await loops.finally(() => clearTimeout(deadline));
    },
  };
}
