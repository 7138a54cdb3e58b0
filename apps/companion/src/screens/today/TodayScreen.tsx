import { useNavigation } from '@react-navigation/native';
import { getFirstName } from '@tidystamp/domain';
import { AGENDA_GROUPS } from '@tidystamp/domain/agenda';
import {
  Button,
  Column,
  Screen,
  ScreenHeader,
  spacing,
  useCurrentTime,
  useTimeFormatters,
} from '@tidystamp/ui';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { SectionedList } from '../../components/SectionedList';
import { useAssignmentsQuery } from '../../hooks/useAssignments';
import { useSiteAgenda } from '../../hooks/useSiteAgenda';
import type { StackNavigation } from '../../navigation/routeParams';
import { AgendaRow } from './AgendaRow';
import { DelayedScanWarning } from './DelayedScanWarning';
import { EmptyAgenda } from './EmptyAgenda';
import { SiteCard } from './SiteCard';

export function TodayScreen(): ReactNode {
  const { t } = useTranslation('companion');
  const navigation = useNavigation<StackNavigation>();
  const { formatTimeAgo } = useTimeFormatters();
  const now = useCurrentTime();
  const { data: assignments, dataUpdatedAt, failureCount, refetch } = useAssignmentsQuery();
  const agenda = useSiteAgenda(now);
  const hasRequestFailed = failureCount > 0;

  const title = assignments
    ? t('today.greeting', { name: getFirstName(assignments.member.name) })
    : t('today.title');
  const dataAge =
    assignments && t('today.updated', { timeAgo: formatTimeAgo(new Date(dataUpdatedAt), now) });
  const sections = AGENDA_GROUPS.map((group) => ({
    key: group,
    title: agenda?.totalSlotCount === 0 ? t('today.zones') : t(`today.groups.${group}`),
    items: agenda?.entries.filter((entry) => entry.group === group) ?? [],
  }));

  const reportButton = assignments && assignments.zones.length > 0 && (
    <Button
      variant="text"
      icon={MessageSquareWarning}
      label={t('today.report')}
      accessibilityLabel={t('report.title')}
      onPress={() => navigation.navigate('ReportProblem', {})}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={title} actions={reportButton} />}
      banner={<ConnectionBanner hasRequestFailed={hasRequestFailed} idleMessage={dataAge} />}
    >
      <SectionedList
        sections={sections}
        getItemKey={(entry) => entry.zone.id}
        renderRow={(entry) =>
          agenda && <AgendaRow entry={entry} timeZone={agenda.site.timeZone} now={now} />
        }
        onRefresh={refetch}
        header={
          <Column gap="md" style={{ marginBottom: spacing.md }}>
            <DelayedScanWarning now={now} />
            {agenda && assignments && <SiteCard agenda={agenda} sites={assignments.sites} />}
          </Column>
        }
        emptyState={
          <EmptyAgenda
            assignments={assignments}
            hasRequestFailed={hasRequestFailed}
            onRetry={refetch}
          />
        }
        action={
          <Button
            size="large"
            icon={ScanLine}
            label={t('today.scanZone')}
            onPress={() => navigation.navigate('Scanner')}
          />
        }
      />
    </Screen>
  );
}
