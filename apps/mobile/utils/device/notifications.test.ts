import * as Notifications from 'expo-notifications';

import { askToNotify, notify, onNotificationTap } from './notifications';

const announcement = { title: 'Pro video ready', body: 'Tap to see it.', path: '/view/1' };

test('shows a banner while the app is open', async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.calls[0];
  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

test('never asks by itself, and says when it may not notify', async () => {
  expect(await notify(announcement)).toBe(false);
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('makes the channel before the prompt, as Android 13 needs', async () => {
  await askToNotify();
  expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

test('the tap that started the app opens the result', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: true });
  expect(await notify(announcement)).toBe(true);
  const [request] = Notifications.scheduleNotificationAsync.mock.calls[0];
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: { request } });

  const open = jest.fn();
  onNotificationTap(open);
  expect(open).toHaveBeenCalledWith('/view/1');
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
