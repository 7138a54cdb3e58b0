import type {
  NotificationPermission,
  Notifications,
} from '@tidystamp/manager/device/notifications';
import { showStandInDialog } from '../../apps/showStandInDialog';

const PERMISSION_KEY = 'standIn:notificationPermission';
const PUSH_TOKEN_KEY = 'standIn:pushToken';
/** The data of a tapped push that the app has not handled. Set before a load, it is a cold start. */
const TAPPED_PUSH_KEY = 'standIn:tappedPush';
/** A `CustomEvent` of this name, with `{title, body, data}` as its detail, delivers a push. */
const PUSH_EVENT_NAME = 'standIn:push';

let dismissController = new AbortController();

window.addEventListener(PUSH_EVENT_NAME, async (event) => {
  const { title, body, data } = (event as CustomEvent).detail;
  const choice = await showStandInDialog({
    title: 'Push notification',
    message: `${title}\n${body}`,
    choices: ['Open', 'Dismiss'],
    signal: dismissController.signal,
  });
  if (choice !== 'Open') return;
  localStorage.setItem(TAPPED_PUSH_KEY, JSON.stringify(data));
  window.dispatchEvent(new Event(TAPPED_PUSH_KEY));
});

async function showPermissionDialog(title: string): Promise<void> {
  const choice = await showStandInDialog({
    title,
    message: 'Allow Tidystamp to send notifications?',
    choices: ['Allow', "Don't allow"],
  });
  localStorage.setItem(PERMISSION_KEY, choice === 'Allow' ? 'granted' : 'blocked');
}

export const browserNotifications: Notifications = {
  async getPermission() {
    return (localStorage.getItem(PERMISSION_KEY) ?? 'requestable') as NotificationPermission;
  },

  requestPermission: () => showPermissionDialog('Notification permission'),

  openSettings: () => showPermissionDialog('Notification settings'),

  subscribeToPushToken(_channelName, onToken) {
    const pushToken =
      localStorage.getItem(PUSH_TOKEN_KEY) ??
      `android:browser-${Math.random().toString(36).slice(2)}`;
    localStorage.setItem(PUSH_TOKEN_KEY, pushToken);
    onToken(pushToken);
    return () => {};
  },

  subscribeToTaps(onTap) {
    function emitStoredTap(): void {
      const storedData = localStorage.getItem(TAPPED_PUSH_KEY);
      localStorage.removeItem(TAPPED_PUSH_KEY);
      if (storedData) onTap(JSON.parse(storedData));
    }

    emitStoredTap();
    window.addEventListener(TAPPED_PUSH_KEY, emitStoredTap);
    return () => window.removeEventListener(TAPPED_PUSH_KEY, emitStoredTap);
  },

  async dismissAll() {
    dismissController.abort();
    dismissController = new AbortController();
  },
};
