import { and, eq, inArray, isNull, type SQL } from 'drizzle-orm';

import { jobTools, type JobTool } from '#contract';

import type { Transaction } from '../db/database';
import { jobs } from '../db/schema';
import type { Lane } from '../queue/lanes';
import type { Services } from '../services';

export const laneOfTool: Record<JobTool, Lane> = {
  studio: 'studio',
  copy: 'copy',
  campaign: 'long',
  campaignFilm: 'long',
  proVideo: 'long',
  grid: 'long',
};

export const unsettled = isNull(jobs.finishedAt);

/**
 * Hands queued jobs to the workers. A job is held back until what it needs is there (its cut-out,
 * or its campaign's first pose), so that no worker ever sits waiting.
 */
export async function releaseJobs(
  { queue }: Services,
  tx: Transaction,
  userId: string,
  which: SQL,
): Promise<void> {
  const open = and(eq(jobs.userId, userId), unsettled);
  const ready = await tx.orm
    .select({ id: jobs.id, tool: jobs.tool })
    .from(jobs)
    .where(and(open, eq(jobs.state, 'queued'), which))
    .orderBy(jobs.position);

  for (const [index, { id, tool }] of ready.entries()) {
    const lane = laneOfTool[tool];
    const inLane = inArray(
      jobs.tool,
      jobTools.filter((other) => laneOfTool[other] === lane),
    );
    const stillToRelease = ready.slice(index).filter((job) => laneOfTool[job.tool] === lane);
    const backlog = (await tx.orm.$count(jobs, and(open, inLane))) - stillToRelease.length;
    await queue.add(tx, lane, id, backlog);
  }
}
