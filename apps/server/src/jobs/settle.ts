import { randomUUID } from 'node:crypto';

import { and, eq, inArray, lt, or, type SQL } from 'drizzle-orm';

import type { ApiErrorBody } from '#contract';

import { withAccount } from '../accounts/with-account';
import { postEntry } from '../credits/ledger';
import type { Transaction } from '../db/database';
import { assets, copyResults, jobs, type AssetRow, type CopyRow, type JobRow } from '../db/schema';
import { announce } from '../db/signals';
import type { Media } from '../engine/output';
import { touchProject } from '../projects/projects';
import { unlessSignedOut } from '../refusals';
import type { Services } from '../services';
import { storeFiles } from '../storage/folders';
import { laneOfTool, releaseJobs, unsettled } from './release';

export const RUNNING_LIMIT_MS = 10 * 60_000;
export const WAITING_LIMIT_MS = 30 * 60_000;

const failures = {
  failed: 'Something went wrong while making it.',
  interrupted: 'The server was interrupted while making it.',
  timed_out: 'It took more than 10 minutes.',
  never_started: 'The server was too busy to start it.',
  input_deleted: 'A picture that it needed was deleted.',
  campaign_failed: 'Its campaign could not be made.',
};
export type Failure = keyof typeof failures | ApiErrorBody;

export type NewMedia = Media & Pick<AssetRow, 'kind' | 'photoId' | 'recipe' | 'syntheticPerformer'>;

export interface Output {
  media?: NewMedia[];
  cards?: Pick<CopyRow, 'type' | 'text' | 'language' | 'marketplace'>[];
}

/**
 * Fails and refunds those of the seller's jobs that are not settled yet. Like success, it is a
 * conditional write, so of any number of rival outcomes exactly one takes effect.
 */
export async function refundJobs(
  services: Services,
  tx: Transaction,
  userId: string,
  which: SQL | undefined,
  failure: Failure,
): Promise<void> {
  const { code, message } =
    typeof failure === 'string' ? { code: failure, message: failures[failure] } : failure;
  const finishedAt = services.now();
  const refunded = await tx.orm
    .update(jobs)
    .set({ state: 'refunded', errorCode: code, errorMessage: message, finishedAt })
    .where(and(eq(jobs.userId, userId), unsettled, which))
    .returning();

  for (const { id, tool, cost } of refunded) {
    await postEntry(tx, {
      userId,
      delta: cost,
      reason: 'refund',
      jobId: id,
      tool,
      createdAt: finishedAt,
    });
    await services.queue.withdraw(tx, laneOfTool[tool], [id]);
    await announce(tx, id);
  }
  const films = refunded.flatMap(({ filmJobId }) => filmJobId ?? []);
  if (films.length > 0)
    await refundJobs(services, tx, userId, inArray(jobs.id, films), 'campaign_failed');
}

export async function failJob(
  services: Services,
  { id, userId }: Pick<JobRow, 'id' | 'userId'>,
  failure: Failure,
): Promise<void> {
  await withAccount(services, userId, (tx) =>
    refundJobs(services, tx, userId, eq(jobs.id, id), failure),
  ).catch(unlessSignedOut);
}

/** If the job has been settled or deleted meanwhile, its files are removed and nothing changes. */
export async function succeedJob(
  services: Services,
  job: JobRow,
  { media = [], cards = [] }: Output,
): Promise<void> {
  const { id: jobId, userId, projectId, filmJobId } = job;
  await storeFiles(
    services,
    media.map(({ files }) => files),
    (folders, claim) =>
      withAccount(services, userId, async (tx) => {
        const createdAt = services.now();
        const won = await tx.orm
          .update(jobs)
          .set({ state: 'succeeded', finishedAt: createdAt })
          .where(and(eq(jobs.id, jobId), eq(jobs.state, 'running')))
          .returning({ id: jobs.id });
        if (won.length === 0) return;

        const ofJob = { userId, projectId, jobId, createdAt };
        const made = media.map((one, index) => ({
          ...one,
          ...ofJob,
          id: randomUUID(),
          folder: folders[index],
        }));
        if (made.length > 0) await tx.orm.insert(assets).values(made);
        if (cards.length > 0)
          await tx.orm.insert(copyResults).values(cards.map((card) => ({ ...card, ...ofJob })));
        await claim(tx);
        await touchProject(services, tx, userId, projectId);
        await announce(tx, jobId);
        if (!filmJobId) return;
        await tx.orm
          .update(jobs)
          .set({ inputAssetIds: [made[0].id] })
          .where(eq(jobs.id, filmJobId));
        await releaseJobs(services, tx, userId, eq(jobs.id, filmJobId));
      }),
  ).catch(unlessSignedOut);
}

export async function refundOverdueJobs(services: Services): Promise<void> {
  const ago = (ms: number) => new Date(services.now().getTime() - ms);
  const tooSlow = lt(jobs.startedAt, ago(RUNNING_LIMIT_MS));
  const neverStarted = and(eq(jobs.state, 'queued'), lt(jobs.createdAt, ago(WAITING_LIMIT_MS)));
  const overdue = await services.database.orm
    .select()
    .from(jobs)
    .where(and(unsettled, or(tooSlow, neverStarted)));
  for (const job of overdue)
    await failJob(services, job, job.startedAt ? 'timed_out' : 'never_started');
}
