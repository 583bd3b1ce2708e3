import { and, desc, eq, type SQL } from 'drizzle-orm';

import type { Job, JobDetail } from '#contract';

import { assetView, findAssets } from '../assets/assets';
import { copyView, findCards } from '../copy/cards';
import type { Connection } from '../db/database';
import { assets, copyResults, jobs, type JobRow } from '../db/schema';
import { onlyRow } from '../refusals';
import type { Services } from '../services';

const JOBS_LISTED = 50;

function jobView(job: JobRow): Job {
  return {
    ...job,
    createdAt: job.createdAt.toISOString(),
    finishedAt: job.finishedAt?.toISOString() ?? null,
  };
}

export async function getJob({ orm }: Connection, userId: string, id: string): Promise<JobRow> {
  return onlyRow(
    await orm
      .select()
      .from(jobs)
      .where(and(eq(jobs.id, id), eq(jobs.userId, userId))),
    'job',
  );
}

export async function latestJobs({ orm }: Connection, userId: string, which?: SQL): Promise<Job[]> {
  const rows = await orm
    .select()
    .from(jobs)
    .where(and(eq(jobs.userId, userId), which))
    .orderBy(desc(jobs.position))
    .limit(JOBS_LISTED);
  return rows.map(jobView);
}

export async function jobDetail(services: Services, job: JobRow): Promise<JobDetail> {
  const { database } = services;
  const detail: JobDetail = { ...jobView(job), assets: [], copyResults: [] };
  if (job.state !== 'succeeded') return detail;
  if (job.tool === 'copy') {
    const cards = await findCards(database, job.userId, eq(copyResults.jobId, job.id));
    return { ...detail, copyResults: cards.reverse().map(copyView) };
  }
  const made = await findAssets(database, job.userId, eq(assets.jobId, job.id));
  return { ...detail, assets: made.reverse().map((asset) => assetView(services, asset)) };
}
