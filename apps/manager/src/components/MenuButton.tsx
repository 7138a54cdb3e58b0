import { DrawerActions, useNavigation } from '@react-navigation/native';
import { IconButton } from '@tidystamp/ui';
import Menu from 'lucide-react-native/icons/menu';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnreadAlertCount } from '../hooks/resources/useAlerts';

export function MenuButton(): ReactNode {
  const { t } = useTranslation('manager');
  const navigation = useNavigation();
  const unreadCount = useUnreadAlertCount();
  const label = t('shell.openMenu');
  return (
    <IconButton
      icon={Menu}
      label={unreadCount > 0 ? t('alerts.labelWithUnread', { label, count: unreadCount }) : label}
      badgeCount={unreadCount}
      onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
    />
  );
}
