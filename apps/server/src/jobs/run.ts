import { and, eq, sql } from 'drizzle-orm';

import { Refusal, type JobTool } from '#contract';

import { writeCards } from '../copy/write-cards';
import { jobs, type JobRow } from '../db/schema';
import { announce } from '../db/signals';
import type { Lease } from '../queue/queue';
import type { Services } from '../services';
import { makeCampaign, makeFilm, makeStudioImage } from './pictures';
import { unsettled } from './release';
import { failJob, succeedJob, type Output } from './settle';

/** A job that was cut short twice may be what brings the worker down. */
const MAX_ATTEMPTS = 2;

const makers: Record<JobTool, (services: Services, job: JobRow) => Promise<Output>> = {
  studio: makeStudioImage,
  campaign: makeCampaign,
  campaignFilm: makeFilm,
  proVideo: makeFilm,
  grid: makeFilm,
  copy: writeCards,
};

/** A rerun keeps the first start, from which the ten minutes count. */
export async function startJob(
  { database, now }: Services,
  id: string,
): Promise<JobRow | undefined> {
  const startedAt = sql`coalesce(${jobs.startedAt}, ${now().toISOString()})`;
  const [job] = await database.orm
    .update(jobs)
    .set({ state: 'running', startedAt })
    .where(and(eq(jobs.id, id), unsettled))
    .returning();
  if (job) await announce(database, id);
  return job;
}

/** Throws only if even the refund could not be written, and the queue then delivers it again. */
export async function runJob(
  services: Services,
  { subjectId, attempt }: Lease,
  stopped?: AbortSignal,
): Promise<void> {
  const job = await startJob(services, subjectId);
  if (!job) return;
  if (attempt > MAX_ATTEMPTS) return failJob(services, job, 'interrupted');
  if (job.mustFail) return failJob(services, job, 'failed');
  try {
    await succeedJob(services, job, await makers[job.tool](services, job));
  } catch (err) {
    if (err instanceof Refusal) return failJob(services, job, err);
    // The server is stopping and has cut the work short: the job is sound, and will be run again.
    if (stopped?.aborted) throw err;
    services.log.error({ err, jobId: job.id, tool: job.tool }, 'A job failed, and is refunded');
    await failJob(services, job, 'failed');
  }
}
