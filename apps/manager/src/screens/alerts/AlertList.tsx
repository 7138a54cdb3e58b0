import type { Site, Slot } from '@tidystamp/domain';
import { List, SectionTitle, useCurrentTime, useTimeFormatters } from '@tidystamp/ui';
import type { ReactNode } from 'react';
import { NextPageFooter } from '../../components/NextPageFooter';
import type { PagedLiveQuery } from '../../hooks/usePagedLiveQuery';
import { useRetryFailedQueries } from '../../hooks/useRefetch';
import { AlertCard } from './AlertCard';
import { buildAlertRows, type Alert } from './alertRows';

interface AlertListProps {
  alerts: PagedLiveQuery<Slot>;
  sites: Site[];
  onAcknowledge: (alert: Alert) => void;
}

export function AlertList({ alerts, sites, onAcknowledge }: AlertListProps): ReactNode {
  const now = useCurrentTime();
  const { formatDayLabel } = useTimeFormatters();
  const retryFailedQueries = useRetryFailedQueries();
  return (
    <List
      data={buildAlertRows(alerts.query.data ?? [], sites, now, formatDayLabel)}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.slot.id)}
      getItemType={(row) => typeof row}
      renderItem={({ item: row }) =>
        typeof row === 'string' ? (
          <SectionTitle title={row} />
        ) : (
          <AlertCard slot={row.slot} site={row.site} onAcknowledge={() => onAcknowledge(row)} />
        )
      }
      onRefresh={alerts.query.refetch}
      onEndReached={alerts.loadNextPage}
      ListFooterComponent={
        alerts.hasNextPage ? (
          <NextPageFooter hasFailed={alerts.query.failureCount > 0} onRetry={retryFailedQueries} />
        ) : null
      }
    />
  );
}
