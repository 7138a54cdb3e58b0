import { useNavigation } from '@react-navigation/native';
import { EmptyState, ScrollContent } from '@tidystamp/ui';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnlineAction } from '../../hooks/useConnection';

export function NoZonesState({ siteId }: { siteId: string }): ReactNode {
  const { t } = useTranslation('manager');
  const navigation = useNavigation();
  const requireOnline = useOnlineAction();
  return (
    <ScrollContent>
      <EmptyState
        icon={DoorOpen}
        title={t('schedules.noZonesTitle')}
        message={t('schedules.noZonesMessage')}
        action={{
          label: t('schedules.addZone'),
          icon: Plus,
          ...requireOnline(() => navigation.navigate('ZoneForm', { siteId })),
        }}
      />
    </ScrollContent>
  );
}
