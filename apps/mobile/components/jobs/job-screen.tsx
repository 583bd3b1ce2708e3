import { useIsFocused } from '@react-navigation/native';
import { router, useLocalSearchParams } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect } from 'react';

import { campaignCost, jobRequestSchema, type JobDetail } from '#contract';
import { CostFooter } from '@/components/layout/cost-footer';
import { Footer } from '@/components/layout/footer';
import { Screen } from '@/components/layout/screen';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { QueryState } from '@/components/ui/states';
import { jobStateBadges, toolNames } from '@/constants/jobs';
import { useJob, useStartJob } from '@/hooks/use-jobs';
import { askToNotify } from '@/utils/device/notifications';
import { jobPath, projectPath } from '@/utils/navigation';

import { hasFailed, outcomePath, refundSentence } from './outcome';
import { ProductInTheWorks } from './product-in-the-works';

export function JobScreen() {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  const query = useJob(jobId);
  const job = query.data;

  const inFront = useIsFocused();
  const result = job?.state === 'succeeded' && outcomePath(job);
  useEffect(() => {
    if (result && inFront) router.replace(result);
  }, [result, inFront]);

  const footer = job && (hasFailed(job) ? <RetryFooter job={job} /> : <WaitFooter job={job} />);
  return (
    <Screen title="Job" script="status" footer={footer}>
      <QueryState query={query}>{(known) => <Progress job={known} />}</QueryState>
      {job && <ErrorNotice error={query.error} />}
    </Screen>
  );
}

function Progress({ job }: { job: JobDetail }) {
  const failed = hasFailed(job);
  const name = toolNames[job.tool].toLowerCase();
  const underWay = job.state === 'queued' ? 'Waiting for its turn' : `Making your ${name}`;

  return (
    <>
      <ProductInTheWorks
        projectId={job.projectId}
        working={!failed}
        badge={<Badge {...jobStateBadges[job.state]} />}
        title={failed ? `We couldn't make your ${name}` : underWay}
        message={failed ? job.errorMessage : 'You can leave; it will be in your project.'}
      />
      {failed && <Notice tone="success" message={refundSentence(job.cost)} />}
    </>
  );
}

function WaitFooter({ job }: { job: JobDetail }) {
  const leave = () => {
    void askToNotify();
    router.dismissTo(projectPath(job.projectId));
  };
  return (
    <Footer>
      <Button kind="secondary" icon={Bell} label="Notify me when it's ready" onPress={leave} />
    </Footer>
  );
}

/** A campaign's film has no request of its own; Pro video films the same frame. */
function RetryFooter({ job }: { job: JobDetail }) {
  const start = useStartJob({ onStarted: ({ id }) => router.replace(jobPath(id)) });
  const request = jobRequestSchema.safeParse(job).data;
  if (!request) {
    const filmIt = () => router.replace(projectPath(job.projectId, 'pro-video'));
    return (
      <Footer>
        <Button label="Open Pro video" onPress={filmIt} />
      </Footer>
    );
  }
  const cost =
    request.tool === 'campaign'
      ? campaignCost(request.params.poses, Boolean(request.params.film))
      : job.cost;
  return (
    <CostFooter
      cost={cost}
      label="Try again"
      icon={RotateCw}
      busy={start.isPending}
      error={start.failure}
      onPress={() => start.mutate({ ...request, cost })}
    />
  );
}
