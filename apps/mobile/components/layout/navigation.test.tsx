import * as ImagePicker from 'expo-image-picker';
import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';

import { endSession } from '@/store/session';
import { fakeServer, signIn } from '@/testing/harness';
import { aPhotoFile, heads } from '@/testing/photos';
import { aProduct, aProject, PROJECT_ID, someCredits } from '@/testing/records';

jest.mock('expo-camera', () => ({ useCameraPermissions: () => [{ status: 'denied' }] }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('@/api/server-address', () => ({
  serverAddress: () => 'http://shop',
  serverUrl: String,
}));

// The router's test kit swaps in a stand-in for Reanimated that lacks what the app uses.
jest.dontMock('react-native-reanimated');

const project = aProject();
const tap = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
/** What Android's Back button and the swipe on iOS both do. */
const systemBack = () => act(() => router.back());

/** The whole app, with its real routes and navigators. */
function launch() {
  fakeServer({
    'GET /credits': someCredits(),
    'GET /projects': { projects: [project], nextCursor: null },
    'POST /assets': { project, asset: project.sourceAsset },
    [`GET /projects/${PROJECT_ID}`]: project,
    [`GET /assets/${project.sourceAssetId}/product`]: aProduct(),
  });
  signIn();
  renderRouter('./app');
}

test('Back steps through Capture, and from the new project goes Home', async () => {
  const photo = aPhotoFile(heads.jpeg, { width: 3000, height: 4000 });
  ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce({ assets: [photo] });
  launch();
  await tap('New product');
  await tap('Choose from gallery');
  await tap('Continue');
  systemBack();
  expect(screen).toHavePathname('/capture/crop');

  await tap('Continue');
  fireEvent.changeText(screen.getByLabelText('Product name'), 'Linen tote');
  await tap('Create project');
  await waitFor(() => expect(screen).toHavePathname(`/product/${PROJECT_ID}`));
  systemBack();
  expect(screen).toHavePathname('/');
  expect(router.canGoBack()).toBe(false);
});

test('Back asks before an unsaved ad is lost', async () => {
  launch();
  await tap(/^Linen tote,/);
  await tap(/^Ad creative,/);
  fireEvent.changeText(await screen.findByLabelText('Badge'), '-30%');
  systemBack();
  await tap('Keep editing');
  expect(screen.getByLabelText('Badge')).toHaveDisplayValue('-30%');

  systemBack();
  await tap('Discard');
  expect(screen).toHavePathname(`/product/${PROJECT_ID}`);
});

test('the drawer leads to its screens, and a session that ends leads to Sign-in', async () => {
  launch();
  await tap('Open menu');
  await tap('Credits');
  expect(await screen.findByText('History')).toBeOnTheScreen();

  act(endSession);
  expect(screen).toHavePathname('/sign-in');
  act(signIn);
  await waitFor(() => expect(screen).toHavePathname('/'));
});
