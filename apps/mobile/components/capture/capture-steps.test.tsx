import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { AppState } from 'react-native';

import { fakeServer, renderRoutes, timedOut } from '@/testing/harness';
import { aPhotoFile, heads, savedCopies } from '@/testing/photos';
import { aProject } from '@/testing/records';

import { CropStep } from './crop-step';
import { NameStep } from './name-step';
import { ShootStep } from './shoot-step';

const photo = aPhotoFile(heads.jpeg, { width: 3000, height: 4000 });
const mockCamera = { permission: null, recheck: jest.fn(), takePictureAsync: async () => photo };

jest.mock('expo-router', () => require('@/testing/router'));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-camera', () => ({
  useCameraPermissions: () => [mockCamera.permission, jest.fn(), mockCamera.recheck],
  CameraView: ({ ref, ...props }) => {
    ref.current = mockCamera;
    return require('react').createElement('CameraView', props);
  },
}));

const button = (name) => screen.getByRole('button', { name });

function open(status = 'granted') {
  mockCamera.permission = { status, granted: status === 'granted' };
  renderRoutes({ '/capture': ShootStep, '/capture/crop': CropStep, '/capture/name': NameStep });
}

test('takes, crops and names a photo; a retried upload keeps its key', async () => {
  const project = aProject();
  const reply = { project, asset: project.sourceAsset };
  const calls = fakeServer({ 'POST /assets': () => (calls.length > 1 ? reply : timedOut) });
  open();
  expect(button('Take photo')).toBeDisabled();
  fireEvent(screen.UNSAFE_getByType('CameraView'), 'cameraReady');
  await waitFor(() => expect(button('Take photo')).toBeEnabled());
  fireEvent.press(button('Take photo'));
  fireEvent.press(await screen.findByText('Square'));
  fireEvent.press(button('Continue'));

  fireEvent.press(button('Create project'));
  expect(screen.getByText('Give the product a name.')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Product name'), '  Linen   tote ');
  fireEvent.press(button('Create project'));
  await screen.findByText('The server is taking too long to answer.');
  fireEvent.press(button('Create project'));
  await waitFor(() => expect(screen.getByLabelText('Product name')).toHaveDisplayValue(''));

  expect(savedCopies.at(-1).crop).toEqual({ originX: 0, originY: 500, width: 3000, height: 3000 });
  expect(calls[1].body.get('name')).toBe('Linen tote');
  expect(calls[1].headers['Idempotency-Key']).toBe(calls[0].headers['Idempotency-Key']);
});

test('going back a step keeps the crop and the name', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce({ assets: [photo] });
  open();
  fireEvent.press(button('Choose from gallery'));
  fireEvent.press(await screen.findByText('Square'));
  fireEvent.press(button('Continue'));
  fireEvent.changeText(screen.getByLabelText('Product name'), 'Linen tote');

  fireEvent.press(button('Back'));
  expect(screen.getByRole('radio', { name: 'Square' })).toBeChecked();
  fireEvent.press(button('Continue'));
  expect(screen.getByLabelText('Product name')).toHaveDisplayValue('Linen tote');
});

test('a denied camera leaves the gallery and a link to settings', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce({ assets: [photo] });
  open('denied');
  expect(screen.queryByLabelText('Take photo')).toBeNull();
  fireEvent.press(button('Open settings'));
  expect(openSettings).toHaveBeenCalled();

  fireEvent.press(button('Choose from gallery'));
  await screen.findByText('Continue');
  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ preferredAssetRepresentationMode: 'compatible' }),
  );
});

test('a pick that Android interrupted carries on', async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValueOnce({ assets: [photo] });
  open();
  expect(await screen.findByText('Whole photo')).toBeOnTheScreen();
});

test('a camera allowed in Settings is noticed on coming back', () => {
  open('denied');
  for (const [, listener] of AppState.addEventListener.mock.calls)
    act(() => void listener('active'));
  expect(mockCamera.recheck).toHaveBeenCalled();
});

test('a camera that will not start leaves the gallery', () => {
  open();
  fireEvent(screen.UNSAFE_getByType('CameraView'), 'mountError');
  expect(screen.getByText('No camera found')).toBeOnTheScreen();
  expect(button('Choose from gallery')).toBeEnabled();
});
