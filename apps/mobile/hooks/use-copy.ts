import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import {
  costs,
  factsSchema,
  type CardType,
  type CopyParams,
  type CopyResult,
  type ProjectDetail,
  type ReadingCorrection,
  type ReadyProduct,
} from '#contract';
import { correctReading, editCopyResult, getCopyResults, readLabel, saveFacts } from '@/api/copy';
import { queryClient } from '@/api/query-client';
import { jot, useCopyDesk } from '@/store/copy-desk';
import { showToast } from '@/store/toast';
import { counted } from '@/utils/words';

import { isSettled, useJob, useStartJob } from './use-jobs';
import { rememberProduct } from './use-product';
import { projectKey } from './use-projects';

const resultsKey = (projectId: string) => [...projectKey(projectId), 'copy'];

/** Corrections and facts go to the server in turn, so a job that follows them sees them all. */
const inTurn = { scope: { id: 'copy brief' } };

export function useCopyResults(projectId: string) {
  return useQuery({ queryKey: resultsKey(projectId), queryFn: () => getCopyResults(projectId) });
}

function changeResults(projectId: string, change: (known: CopyResult[]) => CopyResult[]): void {
  queryClient.setQueryData<CopyResult[]>(resultsKey(projectId), (known = []) => change(known));
}

export function useEditCard(projectId: string, resultId: string) {
  return useMutation({
    mutationFn: (editedText: string | null) => editCopyResult(resultId, editedText),
    onSuccess: (edited) => {
      changeResults(projectId, (known) => known.map((old) => (old.id === resultId ? edited : old)));
      jot('edits', resultId, undefined);
    },
  });
}

/** The reading, with a correction showing from the moment that it is tapped. */
export function useReading(assetId: string, product: ReadyProduct) {
  const correction = useMutation({
    ...inTurn,
    mutationFn: (changes: ReadingCorrection) => correctReading(assetId, changes),
    onSuccess: (corrected) => rememberProduct(assetId, corrected),
  });
  const reading = { ...product.reading, ...(correction.isPending && correction.variables) };
  return { reading, correct: correction.mutate, error: correction.error };
}

export function useLabelText({ photoAssetId, revision }: ReadyProduct) {
  return useQuery({
    queryKey: ['label', photoAssetId, revision],
    queryFn: () => readLabel(photoAssetId),
    staleTime: Infinity,
  });
}

export function useFacts(project: ProjectDetail) {
  return useCopyDesk((desk) => desk.facts[project.id]) ?? project.facts;
}

/** Sends the typed facts, if there are any that the server lacks. */
export function useSaveFacts(projectId: string) {
  const typed = () => useCopyDesk.getState().facts[projectId];
  return useMutation({
    ...inTurn,
    mutationFn: async () => {
      const sent = typed();
      if (!sent) return;
      const facts = await saveFacts(projectId, factsSchema.parse(sent));
      await queryClient.cancelQueries({ queryKey: projectKey(projectId), exact: true });
      queryClient.setQueryData<ProjectDetail>(
        projectKey(projectId),
        (old) => old && { ...old, facts },
      );
      if (typed() === sent) jot('facts', projectId, undefined);
    },
  });
}

interface CopyJobOptions {
  project: ProjectDetail;
  assetId: string;
  /** Set for a job that rewrites one card. */
  regenerate?: CardType;
  onStarted?: () => void;
}

export function useCopyJob({ project, assetId, regenerate, onStarted }: CopyJobOptions) {
  // One may be running from before the seller left the screen.
  const [jobId, setJobId] = useState(
    project.jobs.find(
      (job) => job.tool === 'copy' && job.params.regenerate === regenerate && !isSettled(job),
    )?.id,
  );
  const job = useJob(jobId).data;
  const facts = useSaveFacts(project.id);
  const start = useStartJob({
    onStarted: ({ id }) => {
      setJobId(id);
      onStarted?.();
    },
  });

  // The cards come with the job, a round trip before the project's list has them.
  useEffect(() => {
    if (job?.state !== 'succeeded') return;
    changeResults(job.projectId, (known) =>
      known.some((result) => result.jobId === job.id) ? known : [...job.copyResults, ...known],
    );
    showToast(
      job.params.regenerate ? 'Rewritten' : `${counted(job.copyResults.length, 'card')} written`,
    );
  }, [job]);

  const write = (params: Partial<CopyParams>) => {
    setJobId(undefined);
    start.reset();
    facts.mutate(undefined, {
      onSuccess: () =>
        start.mutate({
          tool: 'copy',
          projectId: project.id,
          inputAssetIds: [assetId],
          params: { ...params, regenerate },
          cost: costs.copy,
        }),
    });
  };

  return {
    write,
    job,
    working: facts.isPending || start.isPending || (jobId !== undefined && !isSettled(job)),
    error: facts.error ?? start.failure,
  };
}
