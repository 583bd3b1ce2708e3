import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as MediaLibrary from 'expo-media-library';
import { AccessibilityInfo, ScrollView } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useAdOutbox } from '@/store/ad-outbox';
import { disk } from '@/testing/file-system';
import { fakeServer, renderInApp } from '@/testing/harness';
import { aJob, anAsset, aProduct, aProject, PROJECT_ID, someCredits } from '@/testing/records';
import { route } from '@/testing/router';

import { AdScreen } from './ad-screen';

jest.mock('expo-router', () => require('@/testing/router'));
jest.mock('react-native-view-shot', () => ({ captureRef: async () => '/tmp/shot.jpg' }));

const setKeyboard = (height) =>
  useKeyboardState.mockImplementation((select) => select({ isVisible: height > 0, height }));

async function open(params = { backdrop: 'marble' }) {
  const job = aJob({ tool: 'studio', state: 'succeeded', params });
  const project = aProject({ assets: [anAsset({ jobId: job.id })], jobs: [job] });
  route.params = { projectId: PROJECT_ID };
  disk.set('file:///tmp/shot.jpg', 'pixels');
  fakeServer({
    'GET /credits': someCredits(),
    [`GET /projects/${PROJECT_ID}`]: project,
    [`GET /assets/${project.sourceAssetId}/product`]: aProduct(),
  });
  renderInApp(<AdScreen />);
  fireEvent(await screen.findByLabelText('The picture under the card'), 'load');
}

beforeEach(() => setKeyboard(0));

test('a product set low in the frame gets its words above it', async () => {
  await open({ backdrop: 'marble', placement: { x: 0, y: 0.2, scale: 1, rotation: 0 } });
  fireEvent.press(screen.getByText('Style'));
  await waitFor(() =>
    expect(screen.getByLabelText('Down')).toHaveAccessibilityValue({ text: '0%' }),
  );
  fireEvent.press(screen.getByText('Lettering'));
  fireEvent.press(screen.getByText('Export'));

  await screen.findByText('Saved');
  expect(useAdOutbox.getState().cards[0].draft.layout).toMatchObject({ shape: 'lettering', y: 0 });
});

test('a refused library is spoken, and sharing is offered', async () => {
  MediaLibrary.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await open();
  fireEvent.press(screen.getByText('Export'));

  await screen.findByText('Share instead');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Saving to your library is not allowed.',
  );
});

test('the keyboard brings the field being typed in to the top of the list', async () => {
  await open();
  fireEvent(screen.getByTestId('ad-cta'), 'layout', { nativeEvent: { layout: { y: 200 } } });
  fireEvent(screen.getByLabelText('Call to action'), 'focus');
  setKeyboard(336);
  fireEvent.changeText(screen.getByLabelText('Call to action'), 'Buy');

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 200, animated: false });
});
