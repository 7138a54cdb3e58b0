/** `blocked` means that only the phone's settings can grant the permission. */
export type NotificationPermission = 'granted' | 'requestable' | 'blocked';

/**
 * `channelName` labels the notification channel in Android's settings. Each `subscribe` method
 * returns the function that unsubscribes.
 */
export interface Notifications {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: (channelName: string) => Promise<void>;
  openSettings: () => Promise<void>;
  /** Emits the current `<platform>:<token>` and each later one; nothing when the phone has none. */
  subscribeToPushToken: (channelName: string, onToken: (pushToken: string) => void) => () => void;
  /** Emits the data of each tapped push once, including a tap that launched the app. */
  subscribeToTaps: (onTap: (pushData: unknown) => void) => () => void;
  /** Removes the delivered notifications from the phone's notification center. */
  dismissAll: () => Promise<void>;
}
