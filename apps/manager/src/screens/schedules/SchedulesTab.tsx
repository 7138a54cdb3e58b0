import { useNavigation } from '@react-navigation/native';
import type { Site } from '@tidystamp/domain';
import { EmptyState, FloatingButton, List, ScrollContent, spacing } from '@tidystamp/ui';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../components/QueryFallback';
import { useAccount } from '../../hooks/account/useAccount';
import { useZones } from '../../hooks/resources/useRecords';
import { useSchedules } from '../../hooks/resources/useSchedules';
import { useOnlineAction } from '../../hooks/useConnection';
import { ClosedDatesCard } from './ClosedDatesCard';
import { NoZonesState } from './NoZonesState';
import { ScheduleCard } from './ScheduleCard';

export function SchedulesTab({ site }: { site: Site }): ReactNode {
  const { t } = useTranslation('manager');
  const schedulesQuery = useSchedules(site.id);
  const zonesQuery = useZones(site.id);
  const navigation = useNavigation();
  const { isManager } = useAccount();
  const requireOnline = useOnlineAction();
  const schedules = schedulesQuery.data;
  const zones = zonesQuery.data;
  const addAction = {
    label: t('schedules.addSchedule'),
    icon: Plus,
    ...requireOnline(() => navigation.navigate('ScheduleForm', { siteId: site.id })),
  };

  if (!schedules || !zones)
    return <QueryFallback queries={[schedulesQuery, zonesQuery]} count={2} />;
  if (schedules.length === 0) {
    if (isManager && zones.length === 0) return <NoZonesState siteId={site.id} />;
    return (
      <ScrollContent>
        <EmptyState
          icon={CalendarClock}
          title={t('schedules.emptyTitle')}
          message={t(isManager ? 'schedules.emptyMessage' : 'schedules.emptySupervisorMessage')}
          action={isManager ? addAction : undefined}
        />
      </ScrollContent>
    );
  }
  return (
    <>
      <List
        data={schedules}
        keyExtractor={(schedule) => schedule.id}
        // The key keeps a card's pending request from being recycled into another schedule's card.
        renderItem={({ item }) => <ScheduleCard key={item.id} schedule={item} siteZones={zones} />}
        ListFooterComponent={<ClosedDatesCard site={site} />}
        ListFooterComponentStyle={{ paddingTop: spacing.md }}
        onRefresh={schedulesQuery.refetch}
        hasFloatingButton={isManager}
      />
      {isManager && <FloatingButton {...addAction} />}
    </>
  );
}
