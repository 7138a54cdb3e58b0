import { noop } from 'es-toolkit/function';
import {
  addNotificationResponseReceivedListener,
  addPushTokenListener,
  AndroidImportance,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getDevicePushTokenAsync,
  getLastNotificationResponse,
  getNotificationChannelAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type DevicePushToken,
  type NotificationResponse,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { Notifications } from './notifications';

/** Also the `defaultChannel` in app.config.js. */
const CHANNEL_ID = 'alerts';

// Without a handler, a push that arrives while the app is in the foreground is not shown.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android 13 shows the permission prompt only for an app that has a channel. */
async function createChannel(channelName: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: channelName,
    importance: AndroidImportance.HIGH,
  });
}

async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  return (await getNotificationChannelAsync(CHANNEL_ID))?.importance === AndroidImportance.NONE;
}

/**
 * On Android `content.data` is the FCM message's `data`. On iOS it is the APNs payload's `body`
 * object, and keys beside `aps` appear only in the trigger's `payload`.
 */
function getPushData({ notification }: NotificationResponse): unknown {
  const { content, trigger } = notification.request;
  const apnsPayload = trigger && 'payload' in trigger ? trigger.payload : undefined;
  return { ...apnsPayload, ...content.data };
}

export const phoneNotifications: Notifications = {
  async getPermission() {
    const { granted, canAskAgain } = await getPermissionsAsync();
    if (granted) return (await isChannelBlocked()) ? 'blocked' : 'granted';
    return canAskAgain ? 'requestable' : 'blocked';
  },

  async requestPermission(channelName) {
    await createChannel(channelName);
    await requestPermissionsAsync();
  },

  openSettings: () => Linking.openSettings(),

  subscribeToPushToken(channelName, onToken) {
    const emitToken = ({ type, data }: DevicePushToken): void => onToken(`${type}:${data}`);
    const subscription = addPushTokenListener(emitToken);
    // The request rejects offline and in a build without google-services.json. The server sends
    // alerts by email to a user who has no token.
    createChannel(channelName).then(getDevicePushTokenAsync).then(emitToken, noop);
    return () => subscription.remove();
  },

  subscribeToTaps(onTap) {
    function emitTap(response: NotificationResponse): void {
      clearLastNotificationResponse();
      onTap(getPushData(response));
    }

    const subscription = addNotificationResponseReceivedListener(emitTap);
    const launchResponse = getLastNotificationResponse();
    if (launchResponse) emitTap(launchResponse);
    return () => subscription.remove();
  },

  dismissAll: dismissAllNotificationsAsync,
};
