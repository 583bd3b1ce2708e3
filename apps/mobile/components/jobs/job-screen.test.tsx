import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';

import { awaitJob, useAwaitedJobs } from '@/store/awaited-jobs';
import { fakeServer, renderInApp } from '@/testing/harness';
import { aJob, anAsset, PROJECT_ID, someCredits } from '@/testing/records';
import { route, router } from '@/testing/router';

import { JobAnnouncer } from './job-announcer';
import { JobScreen } from './job-screen';

jest.mock('expo-router', () => require('@/testing/router'));

const job = aJob({ params: { backdrop: 'marble', aspectRatio: '4:5' } });
const jobRoute = `GET /jobs/${job.id}`;
const asset = anAsset();
const succeeded = { ...job, state: 'succeeded', assets: [asset] };
const refunded = { ...job, state: 'refunded', errorMessage: 'The render failed.' };
const viewer = `/view/${asset.id}?projectId=${PROJECT_ID}`;

test('follows a job to its picture, telling the server what it has seen', async () => {
  const states = [job, { ...job, state: 'running' }, succeeded];
  const calls = fakeServer({ [jobRoute]: () => states.shift() });
  route.params = { jobId: job.id };
  renderInApp(<JobScreen />);
  await waitFor(() => expect(router.replace).toHaveBeenCalledWith(viewer));
  const seen = calls.filter((call) => call.route === jobRoute).map(({ params }) => params.seen);
  expect(seen).toEqual([undefined, 'queued', 'running']);
});

test('a failure states the refund and can be tried again', async () => {
  const second = aJob();
  const calls = fakeServer({
    [jobRoute]: refunded,
    'POST /jobs': second,
    'GET /credits': someCredits(),
  });
  route.params = { jobId: job.id };
  renderInApp(<JobScreen />);
  await screen.findByText('Your 1 credit was refunded.');
  expect(screen.getByText('The render failed.')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Try again'));
  await waitFor(() => expect(router.replace).toHaveBeenCalledWith(`/progress/${second.id}`));
  expect(calls.find((call) => call.route === 'POST /jobs').body.params).toEqual(job.params);
});

test('a job that ended while the seller was away gets one notification', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: true });
  fakeServer({ [jobRoute]: succeeded });
  awaitJob(job.id);
  renderInApp(<JobAnnouncer />);
  await waitFor(() => expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1));
  expect(Notifications.scheduleNotificationAsync.mock.calls[0][0].content).toMatchObject({
    title: 'Studio image ready',
    data: { path: viewer },
  });
  expect(useAwaitedJobs.getState().ids).toEqual([]);
});

test('without permission the outcome is a toast, and a deleted job is dropped', async () => {
  fakeServer({ [jobRoute]: refunded });
  awaitJob(job.id);
  awaitJob(aJob().id);
  renderInApp(<JobAnnouncer />);
  await screen.findByText('Studio image failed. Your 1 credit was refunded.');
  await waitFor(() => expect(useAwaitedJobs.getState().ids).toEqual([]));
});
