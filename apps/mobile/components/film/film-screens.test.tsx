import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fakeServer, goOffline, renderInApp } from '@/testing/harness';
import { aJob, anAsset, aProject, PROJECT_ID, someCredits } from '@/testing/records';
import { route, router } from '@/testing/router';

import { GridVideoScreen } from './grid-video-screen';
import { ProVideoScreen } from './pro-video-screen';

jest.mock('expo-router', () => require('@/testing/router'));

const images = [anAsset(), anAsset(), anAsset(), anAsset()];
const onALaterPage = anAsset();

async function open(ui, assets, assetId?) {
  route.params = { projectId: PROJECT_ID, assetId };
  const calls = fakeServer({
    'GET /credits': someCredits(),
    [`GET /projects/${PROJECT_ID}`]: aProject({ assets }),
    [`GET /assets/${onALaterPage.id}`]: onALaterPage,
    'POST /jobs': aJob(),
  });
  renderInApp(ui);
  await screen.findByText('Generate');
  return async () => {
    fireEvent.press(screen.getByText('Generate'));
    await waitFor(() => expect(router.push).toHaveBeenCalled());
    return calls.find((call) => call.route === 'POST /jobs').body;
  };
}

const choose = (place) => fireEvent.press(screen.getByLabelText(new RegExp(`^Picture ${place}:`)));

test('a grid video takes exactly four stills, in the order tapped', async () => {
  const generate = await open(<GridVideoScreen />, [anAsset({ kind: 'video' }), ...images]);
  [3, 1, 4].forEach(choose);
  expect(screen.getByLabelText('Generate')).toBeDisabled();
  [2, 5].forEach(choose);
  expect((await generate()).inputAssetIds).toEqual([2, 0, 3, 1].map((at) => images[at].id));
});

test('a project with too few pictures is told how many more it needs', async () => {
  await open(<GridVideoScreen />, images.slice(0, 1));
  expect(screen.getByText(/needs 2 more pictures/)).toBeOnTheScreen();
});

test('a pro video films the picture it was opened on, however old', async () => {
  const generate = await open(<ProVideoScreen />, images, onALaterPage.id);
  await screen.findByLabelText(/^Picture 6:/);
  fireEvent.press(screen.getByText('Slide'));
  expect(await generate()).toMatchObject({
    inputAssetIds: [onALaterPage.id],
    params: { motion: 'slide', aspectRatio: '9:16' },
  });
  goOffline();
  expect(screen.getByLabelText('Generate')).toBeDisabled();
});
