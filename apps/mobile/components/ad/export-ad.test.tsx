import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import * as MediaLibrary from 'expo-media-library';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { neutralBrand } from '#contract';
import { useAdOutboxDelivery } from '@/hooks/use-ad-outbox';
import { useAdOutbox } from '@/store/ad-outbox';
import { endSession } from '@/store/session';
import { disk } from '@/testing/file-system';
import { fakeServer, goOffline, refusal, renderInApp } from '@/testing/harness';
import { anAsset, aProject } from '@/testing/records';

import { startingDesign } from './ad-design';
import { exportAd } from './export-ad';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const picture = anAsset();
const draft = { ...startingDesign('Linen tote', neutralBrand), assetId: picture.id };
const exportOne = () => act(() => exportAd({ canvas: {}, picture, draft }));
const waiting = () => [...disk.keys()].filter((uri) => uri.includes('/documents/outbox/'));

function Delivery() {
  useAdOutboxDelivery();
  return null;
}

beforeEach(() => {
  disk.set('file:///tmp/shot.jpg', 'pixels');
  captureRef.mockResolvedValue('/tmp/shot.jpg');
});

test.each([
  ['ios', 1024],
  ['android', 2048],
])('on %s a 2048 px card is asked for as %d', async (platform, side) => {
  const system = jest.replaceProperty(Platform, 'OS', platform);
  expect(PixelRatio.get()).toBe(2);
  renderInApp(null);
  await exportOne();
  system.restore();

  expect(captureRef.mock.lastCall[1]).toMatchObject({ width: side, height: side, format: 'jpg' });
  expect(MediaLibrary.saveToLibraryAsync.mock.lastCall[0]).toMatch(/linen-tote-ad\.jpg$/);
});

test('waits for the network, and repeats an upload under the same key', async () => {
  const replies = [refusal(503, 'busy', 'Busy.'), { asset: picture, project: aProject() }];
  const calls = fakeServer({ 'POST /ad-cards': () => replies.shift() });
  renderInApp(<Delivery />);
  goOffline();
  await exportOne();
  expect(calls).toHaveLength(0);
  expect(waiting()).toHaveLength(1);

  act(() => onlineManager.setOnline(true));
  await waitFor(() => expect(waiting()).toEqual([]), { timeout: 20_000 });
  expect(calls).toHaveLength(2);
  expect(calls[1].headers['Idempotency-Key']).toBe(calls[0].headers['Idempotency-Key']);
});

test('a card whose project is gone leaves the queue, with a word', async () => {
  fakeServer({});
  renderInApp(<Delivery />);
  await exportOne();
  await screen.findByText(/couldn't join its project/);
  await waitFor(() => expect(useAdOutbox.getState().cards).toEqual([]));
});

test('signing out leaves no card for the next seller', async () => {
  renderInApp(null);
  await exportOne();
  act(endSession);
  expect(useAdOutbox.getState().cards).toEqual([]);
  expect(waiting()).toEqual([]);
});
