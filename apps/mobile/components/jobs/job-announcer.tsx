import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { JobDetail } from '#contract';
import { hasStatus } from '@/api/errors';
import { isSettled, useJob } from '@/hooks/use-jobs';
import { stopAwaitingJob, useAwaitedJobs } from '@/store/awaited-jobs';
import { showToast } from '@/store/toast';
import { notify, onNotificationTap } from '@/utils/device/notifications';
import { jobPath, projectPath } from '@/utils/navigation';

import { announcementOf } from './outcome';

/** Follows every job that this device started, on any screen and after a restart. */
export function JobAnnouncer() {
  const ids = useAwaitedJobs((jobs) => jobs.ids);
  useEffect(() => onNotificationTap((path) => router.push(path)), []);
  return ids.map((id) => <AwaitedJob key={id} id={id} />);
}

function AwaitedJob({ id }: { id: string }) {
  const { data: job, error } = useJob(id);
  const pathname = usePathname();
  const deleted = hasStatus(error, 404);

  useEffect(() => {
    if (!deleted && !isSettled(job)) return;
    if (stopAwaitingJob(id) && job && !deleted && !isBeingWatched(job, pathname))
      void announce(job);
  }, [id, job, deleted, pathname]);
  return null;
}

function isBeingWatched(job: JobDetail, pathname: string): boolean {
  const ownScreen = job.tool === 'copy' ? projectPath(job.projectId, 'copy') : jobPath(job.id);
  return AppState.currentState === 'active' && pathname === ownScreen;
}

async function announce(job: JobDetail): Promise<void> {
  const announcement = announcementOf(job);
  if (await notify(announcement)) return;
  const { title, body } = announcement;
  showToast(job.state === 'succeeded' ? title : `${title}. ${body}`);
}
