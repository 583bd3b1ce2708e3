import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { neutralBrand, neutralMood } from '#contract';
import { useBuySheet } from '@/store/buy-sheet';
import { fakeServer, goOffline, layOut, refusal, renderInApp, timedOut } from '@/testing/harness';
import {
  aJob,
  anAsset,
  aProduct,
  aProject,
  aUser,
  PROJECT_ID,
  someCredits,
} from '@/testing/records';
import { route, router } from '@/testing/router';

import { StudioScreen } from './studio-screen';

jest.mock('expo-router', () => require('@/testing/router'));

const project = aProject();
const productRoute = `GET /assets/${project.sourceAssetId}/product`;
const press = (name) => fireEvent.press(screen.getByLabelText(name));

async function open(routes = {}, firstWords = 'Generate') {
  route.params = { projectId: PROJECT_ID };
  const calls = fakeServer({
    [`GET /projects/${PROJECT_ID}`]: project,
    [productRoute]: aProduct(),
    'GET /credits': someCredits(),
    'GET /brand': neutralBrand,
    'POST /jobs': aJob(),
    ...routes,
  });
  renderInApp(<StudioScreen />);
  await screen.findByText(firstWords);
  return () => calls.filter((call) => call.route === 'POST /jobs');
}

test('the preview follows each choice at once, and only Generate orders a job', async () => {
  const orders = await open({
    'POST /previews/studio': { image: 'data:image/webp;base64,', width: 512, height: 640 },
  });
  layOut('preview-stage');
  press('Concept');
  press('Marble');
  press('4:5');
  expect(screen.getByLabelText('Preview: Marble, 4:5')).toBeOnTheScreen();
  await screen.findByTestId('preview-rendered');
  press('Flat lay');
  expect(screen.queryByTestId('preview-rendered')).toBeNull();
  expect(orders()).toEqual([]);

  press('Generate');
  await waitFor(() =>
    expect(router.push).toHaveBeenCalledWith(expect.stringMatching('/progress/')),
  );
  expect(orders()[0].body).toEqual({
    tool: 'studio',
    projectId: PROJECT_ID,
    inputAssetIds: [project.sourceAssetId],
    params: { backdrop: 'marble', aspectRatio: '4:5', angle: 'flatLay' },
  });
});

test.each([
  ['shot in grass', { inGrass: true }, 'Lawn, 1:1'],
  ['wide and cut at the top', { cutEdges: ['top'], height: 800 }, 'Pure white, 16:9'],
  ['tall and cut at the top', { cutEdges: ['top'] }, 'Pure white, 1:1'],
])('a product that is %s opens with the look that suits it', async (_, shape, look) => {
  await open({ [productRoute]: aProduct({ shape }) });
  layOut('preview-stage');
  expect(screen.getByLabelText(`Preview: ${look}`)).toBeOnTheScreen();
});

test('a retry after a lost reply reuses its key, and the next job gets a new one', async () => {
  const replies = [timedOut, aJob(), aJob()];
  const orders = await open({ 'POST /jobs': () => replies.shift() });
  for (const count of [1, 2, 3]) {
    press('Generate');
    await waitFor(() => expect(orders()).toHaveLength(count));
    await waitFor(() => expect(screen.getByLabelText('Generate')).toBeEnabled());
  }
  const [first, retry, next] = orders().map(({ headers }) => headers['Idempotency-Key']);
  expect(retry).toBe(first);
  expect(next).not.toBe(first);
});

test('a short balance opens the buy sheet instead of an error', async () => {
  await open({ 'POST /jobs': refusal(402, 'insufficient_credits', 'Not enough credits.') });
  press('Generate');
  await waitFor(() => expect(useBuySheet.getState()).toEqual({ open: true, needed: 1 }));
  expect(screen.queryByText('Not enough credits.')).toBeNull();
  expect(router.push).not.toHaveBeenCalled();
});

test('the last look keeps its scale and baseline, but not its angle or turn', async () => {
  const placement = { x: 0, y: 0.1, scale: 0.8, rotation: 20 };
  const lastLook = { backdrop: 'wood', aspectRatio: '9:16', angle: 'flatLay', placement };
  const orders = await open({
    'GET /account': { user: aUser(), hasRecoveryCode: false, lastLook },
  });
  fireEvent.press(await screen.findByText('Last look: Oak, 9:16'));
  press('Generate');
  await waitFor(() => expect(orders()).toHaveLength(1));
  expect(orders()[0].body.params).toEqual({
    backdrop: 'wood',
    aspectRatio: '9:16',
    placement: { ...placement, rotation: 0 },
  });
});

test('a brand colour and a linked reference go into the job', async () => {
  const asset = anAsset({ kind: 'reference', mood: neutralMood });
  const orders = await open({
    'GET /brand': { ...neutralBrand, colours: ['#aa3366'] },
    'POST /references': { asset, project },
  });
  fireEvent.press(await screen.findByLabelText('Brand colour #aa3366'));
  press('From a link');
  fireEvent.changeText(screen.getByLabelText('Image link'), 'https://example.com/mood.jpg');
  press('Use image');
  await screen.findByText('Reference applied');
  press('Generate');
  await waitFor(() => expect(orders()).toHaveLength(1));
  expect(orders()[0].body.params).toMatchObject({ colour: '#aa3366', referenceAssetId: asset.id });
});

test('warns of a doubtful or small cut-out, and cannot generate offline', async () => {
  await open({ [productRoute]: aProduct({ shape: { width: 200, height: 300, doubtful: true } }) });
  expect(screen.getByText(/may look soft/)).toBeOnTheScreen();
  expect(screen.getByText(/may have missed a part/)).toBeOnTheScreen();
  goOffline();
  expect(screen.getByLabelText('Generate')).toBeDisabled();
});

test('offers nothing to pay for when the photo has no product', async () => {
  const message = 'No product found in this photo.';
  const found = { state: 'noProduct', photoAssetId: project.sourceAssetId, message };
  await open({ [productRoute]: found }, message);
  expect(screen.queryByText('Generate')).toBeNull();
});
