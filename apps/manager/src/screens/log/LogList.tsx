import { useNavigation } from '@react-navigation/native';
import { getInstantRange, getLocalDate, type Site } from '@tidystamp/domain';
import {
  EmptyState,
  List,
  NoResultsState,
  RowGroupItem,
  ScrollContent,
  SectionTitle,
  spacing,
  StatusBadge,
  useCurrentTime,
  useTimeFormatters,
} from '@tidystamp/ui';
import Printer from 'lucide-react-native/icons/printer';
import Radio from 'lucide-react-native/icons/radio';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NextPageFooter } from '../../components/NextPageFooter';
import { QueryFallback } from '../../components/QueryFallback';
import { useZonesIncludingArchived } from '../../hooks/resources/useRecords';
import { useScanLog } from '../../hooks/resources/useScanLog';
import { useIsOffline } from '../../hooks/useConnection';
import type { LogFilter } from './LogFilterBar';
import { buildLogItems, type LogItem } from './logItems';
import { ScanRow } from './ScanRow';
import { useScanSheet } from './useScanSheet';

const PAGE_SIZE = 30;

interface LogListProps {
  site: Site;
  filter: LogFilter;
  onClearFilters: () => void;
}

function ConnectionBadge({
  isLive,
  hasFailed,
}: {
  isLive: boolean;
  hasFailed: boolean;
}): ReactNode {
  const { t } = useTranslation('manager');
  if (useIsOffline()) return null;
  if (hasFailed) return <StatusBadge icon={RefreshCw} tone="due" label={t('scans.reconnecting')} />;
  return isLive && <StatusBadge icon={Radio} tone="done" label={t('scans.live')} />;
}

export function LogList({ site, filter, onClearFilters }: LogListProps): ReactNode {
  const { t } = useTranslation('manager');
  const navigation = useNavigation();
  const { formatDayLabel } = useTimeFormatters();
  const { openScanSheet, scanSheet } = useScanSheet();
  const { id: siteId, timeZone } = site;
  const today = getLocalDate(useCurrentTime(), timeZone);
  const zones = useZonesIncludingArchived(siteId).data;
  const isFiltered = Object.values(filter).some((value) => value !== null);

  const logQuery = useMemo(() => {
    const { zoneId, memberId, dateRange } = filter;
    const scannedAtRange = dateRange && getInstantRange(dateRange, timeZone);
    return { siteId, zoneId, memberId, scannedAtRange, pageSize: PAGE_SIZE };
  }, [siteId, timeZone, filter]);
  const { firstPageQuery, rows, isLive, hasNextPage, hasNextPageFailed, loadNextPage } = useScanLog(
    logQuery,
    { isPersisted: !isFiltered },
  );
  const hasListenerFailed = firstPageQuery.failureReason !== null;
  const items = useMemo(() => rows && buildLogItems(rows, timeZone), [rows, timeZone]);

  function renderItem({ item, index }: { item: LogItem; index: number }): ReactElement {
    if (item.type === 'day') {
      return (
        <View style={{ paddingTop: index === 0 ? 0 : spacing.md, paddingBottom: spacing.md }}>
          <SectionTitle
            title={formatDayLabel(item.localDate, today)}
            trailing={
              index === 0 && <ConnectionBadge isLive={isLive} hasFailed={hasListenerFailed} />
            }
          />
        </View>
      );
    }
    const { scan } = item;
    return (
      <RowGroupItem isFirst={item.isFirst} isLast={item.isLast}>
        <ScanRow
          scan={scan}
          isRapid={item.isRapid}
          timeZone={timeZone}
          title={scan.zoneName ?? t('scans.unknownZone')}
          subtitle={scan.memberName}
          icon={zones?.find((zone) => zone.id === scan.zoneId)?.type ?? 'other'}
          onPress={openScanSheet}
        />
      </RowGroupItem>
    );
  }

  if (!items) return <QueryFallback queries={[firstPageQuery]} variant="rows" count={7} />;
  if (items.length === 0) {
    const printAction = {
      icon: Printer,
      label: t('sites.printAllLabels'),
      variant: 'secondary' as const,
      onPress: () => navigation.navigate('PrintLabels', { siteId }),
    };
    return (
      <ScrollContent onRefresh={firstPageQuery.refetch}>
        {isFiltered ? (
          <NoResultsState onClearFilters={onClearFilters} />
        ) : (
          <EmptyState
            icon={ScanLine}
            title={t('scans.emptyTitle')}
            message={t('scans.emptyMessage')}
            action={zones?.some(({ archived }) => !archived) ? printAction : undefined}
          />
        )}
      </ScrollContent>
    );
  }
  return (
    <>
      <List
        testID="scan-log"
        variant="rows"
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        onRefresh={firstPageQuery.refetch}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        ListFooterComponent={
          hasNextPage ? (
            <NextPageFooter hasFailed={hasNextPageFailed} onRetry={loadNextPage} />
          ) : null
        }
      />
      {scanSheet}
    </>
  );
}
