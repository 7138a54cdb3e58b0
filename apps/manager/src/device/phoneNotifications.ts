import { getPermissionsAsync } from 'expo-notifications';
import type { Notifications } from './notifications';

export const phoneNotifications: Notifications = {
  async getPermission() {
    const { granted, canAskAgain } = await getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'requestable' : 'blocked';
  },
};
