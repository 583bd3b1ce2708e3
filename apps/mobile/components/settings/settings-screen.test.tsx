import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useAdOutbox } from '@/store/ad-outbox';
import { deviceCredential, useSession } from '@/store/session';
import { fakeServer, refusal, renderInApp } from '@/testing/harness';

import { SettingsScreen } from './settings-screen';

jest.mock('expo-router', () => require('@/testing/router'));

const signedOut = () => waitFor(() => expect(useSession.getState().token).toBeNull());

function askToDelete(reply) {
  fakeServer({ 'DELETE /account': reply });
  renderInApp(<SettingsScreen />);
  fireEvent.press(screen.getByText('Delete account'));
  expect(screen.getByLabelText('Delete everything')).toBeDisabled();
  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'delete ');
  fireEvent.press(screen.getByText('Delete everything'));
}

test("deleting the account also forgets this device's credential", async () => {
  const credential = deviceCredential();
  askToDelete('');
  await signedOut();
  expect(deviceCredential()).not.toBe(credential);
});

test('a deletion that fails keeps the only key to the account', async () => {
  const credential = deviceCredential();
  askToDelete(refusal(503, 'busy', 'Try later.'));
  await screen.findByText('Try later.');
  expect(deviceCredential()).toBe(credential);
  expect(useSession.getState().token).not.toBeNull();
});

test('signing out asks first while an ad card is unsent', async () => {
  fakeServer({});
  renderInApp(<SettingsScreen />);
  await act(() => useAdOutbox.setState({ cards: [{ key: 'unsent' }] }));
  fireEvent.press(screen.getByText('Sign out'));
  fireEvent.press(screen.getByText('Sign out anyway'));
  await signedOut();
});
