import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import * as SecureStore from 'expo-secure-store';

import { serverAddress } from '@/api/server-address';
import { useServerSetting } from '@/store/server-setting';
import { endSession, useSession } from '@/store/session';
import { fakeServer, refusal, renderInApp, timedOut } from '@/testing/harness';
import { aUser } from '@/testing/records';

import { SignInScreen } from './sign-in-screen';

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  useCameraPermissions: () => [{ granted: true, status: 'granted' }, jest.fn()],
}));

const session = { token: 'fresh', user: aUser() };
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

function open(address = 'http://127.0.0.1:8787') {
  useServerSetting.setState({ address });
  renderInApp(<SignInScreen />);
  act(endSession);
}

test('a slow server gets a retry, with the same credential, kept in the keychain', async () => {
  const calls = fakeServer({ 'POST /auth/session': () => (calls.length > 1 ? session : timedOut) });
  open();
  press('Sign in');
  await screen.findByText('The server is taking too long to answer.');
  press('Retry');
  await waitFor(() => expect(useSession.getState().token).toBe('fresh'));

  expect(calls[1].body).toEqual(calls[0].body);
  expect(SecureStore.getItem('credential')).toBe(calls[0].body.credential);
  expect(SecureStore.getItem('session')).toContain('fresh');
});

test('a recovery code opens the account, and a wrong one says so', async () => {
  fakeServer({
    'POST /auth/recover': ({ body }) =>
      body.recoveryCode === 'RIGHT' ? session : refusal(422, 'wrong', 'That code opens nothing.'),
  });
  open();
  press('Use a recovery code');
  fireEvent.changeText(screen.getByLabelText('Recovery code'), 'WRONG');
  press('Open account');
  await screen.findByText('That code opens nothing.');
  fireEvent.changeText(screen.getByLabelText('Recovery code'), 'RIGHT');
  press('Open account');
  await waitFor(() => expect(useSession.getState().token).toBe('fresh'));
});

test('a build with no server asks for one, and reads the printed code', async () => {
  const data = { standIn: false, films: true, largerModel: false, costs: {} };
  jest.spyOn(axios, 'get').mockResolvedValue({ data });
  open('');
  press('Scan the code');
  fireEvent(screen.UNSAFE_getByType('CameraView'), 'barcodeScanned', {
    data: 'http://192.168.1.20:8787/',
  });
  await screen.findByText('Server: 192.168.1.20:8787');
  expect(serverAddress()).toBe('http://192.168.1.20:8787');
});
