import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as MediaLibrary from 'expo-media-library';
import * as Sharing from 'expo-sharing';

import { fakeServer, renderInApp } from '@/testing/harness';
import { anAsset, aProject, PROJECT_ID } from '@/testing/records';
import { route, router } from '@/testing/router';

import { ViewerScreen } from './viewer-screen';

jest.mock('expo-router', () => require('@/testing/router'));

const image = anAsset();
const film = anAsset({ kind: 'video', durationSec: 5, fileName: 'linen-tote.mp4' });
const project = aProject({ assets: [image, film] });

async function open(asset) {
  route.params = { projectId: PROJECT_ID, assetId: asset.id };
  fakeServer({
    [`GET /projects/${PROJECT_ID}`]: project,
    [`GET /assets/${asset.id}`]: asset,
    [`DELETE /assets/${asset.id}`]: '',
  });
  renderInApp(<ViewerScreen />);
  await screen.findByText('Save');
}

test('offers to share when saving is denied', async () => {
  MediaLibrary.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await open(image);
  fireEvent.press(screen.getByText('Save'));
  fireEvent.press(await screen.findByText('Share instead'));
  await waitFor(() => expect(Sharing.shareAsync).toHaveBeenCalled());
  expect(Sharing.shareAsync.mock.calls[0][0]).toMatch(/linen-tote\.jpg$/);
});

test('plays a film, and says so when it will not play', async () => {
  await open(film);
  const player = screen.getByLabelText('Film player');
  expect(player.props).toMatchObject({ source: { uri: film.mediaUrl }, shouldPlay: true });
  fireEvent(player, 'error', 'AVPlayerItem failed');
  expect(screen.getByText('The film would not play.')).toBeOnTheScreen();
});

test('deletes a result after a question', async () => {
  await open(image);
  fireEvent.press(screen.getByLabelText('Delete image'));
  fireEvent.press(screen.getByText('Delete'));
  await waitFor(() => expect(router.back).toHaveBeenCalled());
});

test('the source photo cannot be deleted by itself', async () => {
  await open(project.sourceAsset);
  expect(screen.queryByLabelText(/^Delete/)).toBeNull();
});
