import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';

import { isSettled as isSettledState, type Job, type JobDetail, type JobRequest } from '#contract';
import { hasStatus } from '@/api/errors';
import { createJob, getJob } from '@/api/jobs';
import { passing, queryClient } from '@/api/query-client';
import { awaitJob } from '@/store/awaited-jobs';
import { openBuySheet } from '@/store/buy-sheet';
import { jobPath } from '@/utils/navigation';

import { pollAgain } from './polling';
import { rememberAsset } from './use-assets';
import { refreshCredits } from './use-credits';
import { refreshProject } from './use-projects';
import { useRetryKey } from './use-retry-key';

const jobKey = (id: string | undefined) => ['job', id];

export function isSettled(job: Pick<Job, 'state'> | undefined): boolean {
  return job !== undefined && isSettledState(job.state);
}

function showConsequences(job: JobDetail): void {
  job.assets.forEach(rememberAsset);
  void refreshCredits();
  void refreshProject(job.projectId);
  // The account holds the last look.
  if (job.tool === 'studio') void queryClient.invalidateQueries({ queryKey: ['account'] });
}

async function pollJob(id: string): Promise<JobDetail> {
  const known = queryClient.getQueryData<JobDetail>(jobKey(id));
  const job = await getJob(id, isSettled(known) ? undefined : known?.state);
  if (isSettled(job) && !isSettled(known)) showConsequences(job);
  return job;
}

/** Follows a job until it settles. */
export function useJob(id: string | undefined) {
  return useQuery({
    ...passing,
    queryKey: jobKey(id),
    queryFn: id ? () => pollJob(id) : skipToken,
    refetchInterval: ({ state }) => !isSettled(state.data) && pollAgain(state.error),
    refetchIntervalInBackground: true,
  });
}

/** `cost` is only for the buy sheet to say what is missing; the server sets the charge. */
type JobOrder = JobRequest & { cost?: number };

interface StartOptions {
  onStarted?: (job: JobDetail) => void;
}

export function useStartJob({
  onStarted = (job) => router.push(jobPath(job.id)),
}: StartOptions = {}) {
  const withRetryKey = useRetryKey();
  const start = useMutation({
    mutationFn: ({ cost, ...request }: JobOrder) =>
      withRetryKey(request, (key) => createJob(request, key)),
    onSuccess: (job) => {
      queryClient.setQueryData(jobKey(job.id), job);
      awaitJob(job.id);
      if (job.filmJobId) awaitJob(job.filmJobId);
      showConsequences(job);
      onStarted(job);
    },
    onError: (error, { cost }) => {
      if (hasStatus(error, 402)) openBuySheet(cost);
      void refreshCredits();
    },
  });
  return { ...start, failure: hasStatus(start.error, 402) ? null : start.error };
}
