import type * as Phone from './notifications';

/** Missing over plain http and in Safari on iPhones. */
const isOffered = 'Notification' in window;

let openPath: ((path: string) => void) | undefined;

export const askToNotify: typeof Phone.askToNotify = async () => {
  if (isOffered) await Notification.requestPermission();
};

export const notify: typeof Phone.notify = async ({ title, body, path }) => {
  if (!isOffered || Notification.permission !== 'granted' || !document.hidden) return false;
  try {
    new Notification(title, { body }).onclick = () => {
      window.focus();
      openPath?.(path);
    };
    return true;
  } catch {
    // Chrome on Android shows notifications only from a service worker.
    return false;
  }
};

export const onNotificationTap: typeof Phone.onNotificationTap = (open) => {
  openPath = open;
  return () => (openPath = undefined);
};
