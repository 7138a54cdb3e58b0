import { EmptyState, ScrollContent } from '@tidystamp/ui';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ManagerScreen } from '../../components/ManagerScreen';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useSite, useZones } from '../../hooks/resources/useRecords';
import { useSchedules } from '../../hooks/resources/useSchedules';
import type { StackScreenProps } from '../../navigation/routeParams';
import { NoZonesState } from './NoZonesState';
import { ScheduleForm } from './ScheduleForm';

export function ScheduleFormScreen({ route }: StackScreenProps<'ScheduleForm'>): ReactNode {
  const { t } = useTranslation('manager');
  const { siteId, scheduleId } = route.params;
  const siteQuery = useSite(siteId);
  const zonesQuery = useZones(siteId);
  const schedulesQuery = useSchedules(siteId);
  const site = siteQuery.data;
  const zones = zonesQuery.data;
  const schedule = schedulesQuery.data?.find(({ id }) => id === scheduleId);
  const title = t(scheduleId ? 'schedules.edit' : 'schedules.form.newTitle');

  if (!site || site.archived || !zones || (scheduleId && !schedulesQuery.data)) {
    const queries = [siteQuery, zonesQuery, schedulesQuery];
    return <UnavailableScreen title={title} navigationButton="close" queries={queries} />;
  }
  if (scheduleId && !schedule) {
    return (
      <ManagerScreen title={title} navigationButton="close">
        <ScrollContent>
          <EmptyState
            icon={CalendarOff}
            tone="neutral"
            title={t('schedules.deletedTitle')}
            message={t('schedules.deletedMessage')}
          />
        </ScrollContent>
      </ManagerScreen>
    );
  }
  if (zones.length === 0) {
    return (
      <ManagerScreen title={title} navigationButton="close">
        <NoZonesState siteId={siteId} />
      </ManagerScreen>
    );
  }
  return <ScheduleForm title={title} site={site} zones={zones} schedule={schedule} />;
}
