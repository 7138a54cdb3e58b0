import type {
  NotificationPermission,
  Notifications,
} from '@tidystamp/manager/device/notifications';

export const browserNotifications: Notifications = {
  async getPermission() {
    return (localStorage.getItem('standIn:notificationPermission') ??
      'requestable') as NotificationPermission;
  },
};
