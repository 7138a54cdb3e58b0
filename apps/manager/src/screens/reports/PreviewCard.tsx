import type { UseQueryResult } from '@tanstack/react-query';
import { formatDateRange, getCompletionPercent, type LocalDateRange } from '@tidystamp/domain';
import { getChartUnit } from '@tidystamp/domain/reports';
import {
  Button,
  Card,
  Column,
  FailureNotice,
  IconTile,
  Row,
  RowContent,
  StatusBadge,
  Text,
  useLanguage,
} from '@tidystamp/ui';
import { sumBy } from 'es-toolkit/math';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRetryFailedQueries } from '../../hooks/queries/useRetryFailedQueries';
import { useIsOffline } from '../../hooks/useConnection';
import type { ChartBar } from '../../services/reportPreview';
import { CompletionChart } from './CompletionChart';
import { PreviewSkeleton } from './PreviewSkeleton';

interface PreviewCardProps {
  query: UseQueryResult<ChartBar[]>;
  range: LocalDateRange;
}

export function PreviewCard({ query, range }: PreviewCardProps): ReactNode {
  return (
    <Card>
      {query.data ? (
        <PreviewContent bars={query.data} range={range} />
      ) : (
        <PreviewFallback failure={query.failureReason} />
      )}
    </Card>
  );
}

function PreviewFallback({ failure }: { failure: Error | null }): ReactNode {
  const { t } = useTranslation(['manager', 'common']);
  const isOffline = useIsOffline();
  const retryFailedQueries = useRetryFailedQueries();

  if (isOffline) {
    return (
      <RowContent
        leading={<IconTile icon={CloudOff} tone="due" />}
        title={t('reports.preview.offlineTitle')}
        subtitle={t('shell.notCachedMessage')}
      />
    );
  }
  if (!failure) return <PreviewSkeleton />;
  return (
    <>
      <FailureNotice error={failure} />
      <Button
        variant="secondary"
        icon={RefreshCw}
        label={t('common:actions.retry')}
        onPress={retryFailedQueries}
      />
    </>
  );
}

function PreviewContent({ bars, range }: { bars: ChartBar[]; range: LocalDateRange }): ReactNode {
  const { t } = useTranslation('manager');
  const rangeText = formatDateRange(range, 'monthDay', useLanguage());
  const doneCount = sumBy(bars, (bar) => bar.doneCount);
  const missedCount = sumBy(bars, (bar) => bar.missedCount);
  const totalCount = doneCount + missedCount;

  if (totalCount === 0) {
    return (
      <RowContent
        leading={<IconTile icon={CalendarOff} tone="neutral" />}
        title={t('reports.preview.emptyTitle')}
        subtitle={t('reports.preview.emptyMessage', { range: rangeText })}
      />
    );
  }
  return (
    <>
      <Column>
        <Row wrap gap="sm" justify="space-between">
          <Text variant="display">{`${getCompletionPercent(doneCount, totalCount)}%`}</Text>
          {missedCount > 0 ? (
            <StatusBadge
              tone="missed"
              icon={CircleX}
              label={t('reports.preview.missed', { count: missedCount })}
            />
          ) : (
            <StatusBadge tone="done" icon={CircleCheck} label={t('reports.preview.noneMissed')} />
          )}
        </Row>
        <Text variant="caption">
          {t('reports.preview.summary', { doneCount, totalCount, range: rangeText })}
        </Text>
      </Column>
      <CompletionChart bars={bars} unit={getChartUnit(range)} />
    </>
  );
}
