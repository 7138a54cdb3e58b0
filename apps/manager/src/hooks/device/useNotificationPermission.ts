import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import { useConfirmation } from '@tidystamp/ui';
import { useTranslation } from 'react-i18next';
import type { NotificationPermission } from '../../device/notifications';
import { useAccount } from '../account/useAccount';
import { useDependencies } from '../useDependencies';

const PROMPT_SHOWN_KEY = 'notificationPromptShown';

interface NotificationPermissionControl {
  permission: NotificationPermission | undefined;
  /** Shows the system's prompt, or opens the phone's settings when only they can grant it. */
  enableNotifications: () => Promise<void>;
}

/** The permission is read again whenever the app returns to the foreground. */
export function useNotificationPermission(): NotificationPermissionControl {
  const { t } = useTranslation('manager');
  const { notifications } = useDependencies().deviceAdapters;
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.getPermission(),
    networkMode: 'always',
    meta: { persistence: 'none' },
  });

  async function enableNotifications(): Promise<void> {
    if (permission === 'blocked') await notifications.openSettings();
    else await notifications.requestPermission(t('alerts.channelName'));
    await refetch();
  }

  return { permission, enableNotifications };
}

/** Returns a function that gives the reason and then asks for the permission, once per phone. */
export function useNotificationPrompt(): () => Promise<void> {
  const { t } = useTranslation('manager');
  const { user } = useAccount();
  const requestConfirmation = useConfirmation();
  const { permission, enableNotifications } = useNotificationPermission();

  return async () => {
    if (permission !== 'requestable' || !user.pushEnabled) return;
    if (await AsyncStorage.getItem(PROMPT_SHOWN_KEY)) return;
    await AsyncStorage.setItem(PROMPT_SHOWN_KEY, 'true');

    const isAccepted = await requestConfirmation({
      title: t('alerts.permission.title'),
      message: t('alerts.permission.message'),
      confirmLabel: t('alerts.permission.enable'),
      cancelLabel: t('alerts.permission.decline'),
    });
    if (isAccepted) await enableNotifications();
  };
}
