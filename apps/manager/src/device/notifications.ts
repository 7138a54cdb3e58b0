/** `blocked` means that only the phone's settings can grant the permission. */
export type NotificationPermission = 'granted' | 'requestable' | 'blocked';

export interface Notifications {
  getPermission: () => Promise<NotificationPermission>;
}
