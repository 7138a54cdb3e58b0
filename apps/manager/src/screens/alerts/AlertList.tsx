import type { Site, Slot } from '@tidystamp/domain';
import { SectionTitle, useCurrentTime, useTimeFormatters } from '@tidystamp/ui';
import type { ReactNode } from 'react';
import { PagedList } from '../../components/PagedList';
import type { PagedLiveQuery } from '../../hooks/queries/usePagedLiveQuery';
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
  return (
    <PagedList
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
      pagedQuery={alerts}
    />
  );
}
