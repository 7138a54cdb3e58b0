import { useNavigation } from '@react-navigation/native';
import type { Site } from '@tidystamp/domain';
import { Card, IconTile, RowContent, Text } from '@tidystamp/ui';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/account/useAccount';
import { useOnlineAction } from '../../hooks/useConnection';
import { useClosedDatesSummary } from './useClosedDatesSummary';

/** Renders nothing for a site with no upcoming closed date. */
export function ClosedDatesCard({ site }: { site: Site }): ReactNode {
  const { t } = useTranslation('manager');
  const { count, dates } = useClosedDatesSummary(site);
  const navigation = useNavigation();
  const { isManager } = useAccount();
  const requireOnline = useOnlineAction();
  if (count === 0) return null;

  const editAction = requireOnline(() => navigation.navigate('ClosedDates', { siteId: site.id }));
  return (
    <Card onPress={isManager ? editAction.onPress : undefined}>
      <RowContent
        leading={<IconTile icon={CalendarOff} tone="neutral" />}
        title={t('schedules.closedDates.title')}
        hasChevron={isManager}
      >
        <Text variant="caption" numberOfLines={3}>
          {dates}
        </Text>
      </RowContent>
    </Card>
  );
}
