import type { Job, JobDetail } from '#contract';
import { toolNames } from '@/constants/jobs';
import { creditsText } from '@/utils/format';
import { assetPath, jobPath, projectPath } from '@/utils/navigation';

export function hasFailed({ state }: Job): boolean {
  return state === 'failed' || state === 'refunded';
}

/** Where a settled job is seen. */
export function outcomePath({ id, projectId, tool, state, assets }: JobDetail): string {
  if (state !== 'succeeded') return jobPath(id);
  if (tool === 'copy') return projectPath(projectId, 'copy');
  return assets.length > 0 ? assetPath(assets[0]) : projectPath(projectId);
}

export function refundSentence(cost: number): string {
  return `Your ${creditsText(cost)} ${cost === 1 ? 'was' : 'were'} refunded.`;
}

export function announcementOf(job: JobDetail) {
  const name = toolNames[job.tool];
  const words =
    job.state === 'succeeded'
      ? { title: `${name} ready`, body: 'Tap to see it.' }
      : { title: `${name} failed`, body: refundSentence(job.cost) };
  return { ...words, path: outcomePath(job) };
}
