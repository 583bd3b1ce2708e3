import * as Notifications from 'expo-notifications';

export interface Announcement {
  title: string;
  body: string;
  /** The screen that a tap opens. */
  path: string;
}

const CHANNEL = 'results';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Android 13 shows its prompt only to an app that has a channel. iOS ignores this. */
function openChannel() {
  return Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Finished pictures and films',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export async function askToNotify(): Promise<void> {
  await openChannel();
  await Notifications.requestPermissionsAsync();
}

/** False when the seller has not allowed notifications. */
export async function notify({ title, body, path }: Announcement): Promise<boolean> {
  if (!(await Notifications.getPermissionsAsync()).granted) return false;
  await openChannel();
  await Notifications.scheduleNotificationAsync({
    content: { title, body, data: { path } },
    trigger: { channelId: CHANNEL },
  });
  return true;
}

/** Also reports the tap that started the app. Returns how to stop listening. */
export function onNotificationTap(open: (path: string) => void): () => void {
  const follow = (response: Notifications.NotificationResponse | null) => {
    const path = response?.notification.request.content.data.path;
    if (typeof path !== 'string') return;
    Notifications.clearLastNotificationResponse();
    open(path);
  };
  follow(Notifications.getLastNotificationResponse());
  const listener = Notifications.addNotificationResponseReceivedListener(follow);
  return () => listener.remove();
}
