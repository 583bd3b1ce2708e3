import type { Job } from '#contract';
import { hasFailed, refundSentence } from '@/components/jobs/outcome';
import { Notice } from '@/components/ui/notice';

export function RefundNotice({ job }: { job: Job | undefined }) {
  if (!job || !hasFailed(job)) return null;
  const cause = job.errorMessage ?? "The text couldn't be written.";
  return <Notice tone="error" message={`${cause} ${refundSentence(job.cost)}`} />;
}
