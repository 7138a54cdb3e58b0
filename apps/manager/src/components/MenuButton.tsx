import { DrawerActions, useNavigation } from '@react-navigation/native';
import { IconButton } from '@tidystamp/ui';
import Menu from 'lucide-react-native/icons/menu';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function MenuButton(): ReactNode {
  const { t } = useTranslation('manager');
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Menu}
      label={t('shell.openMenu')}
      onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
    />
  );
}
