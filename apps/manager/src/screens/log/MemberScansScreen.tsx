import { getLocalDate, type Scan } from '@tidystamp/domain';
import { findRapidScanIds } from '@tidystamp/domain/scanMarkers';
import {
  EmptyState,
  RowGroupItem,
  ScrollContent,
  useCurrentTime,
  useTimeFormatters,
} from '@tidystamp/ui';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ManagerScreen } from '../../components/ManagerScreen';
import { PagedList } from '../../components/PagedList';
import { QueryFallback } from '../../components/QueryFallback';
import { useMember } from '../../hooks/resources/useRecords';
import { useMemberScans } from '../../hooks/resources/useScans';
import { useSiteLookup } from '../../hooks/resources/useSiteLookup';
import type { StackScreenProps } from '../../navigation/routeParams';
import { ScanRow } from './ScanRow';
import { useScanSheet } from './useScanSheet';

export function MemberScansScreen({ route }: StackScreenProps<'MemberScans'>): ReactNode {
  const { t } = useTranslation('manager');
  const { formatDayLabel } = useTimeFormatters();
  const { openScanSheet, scanSheet } = useScanSheet();
  const lookUpSite = useSiteLookup();
  const now = useCurrentTime();
  const member = useMember(route.params.memberId).data;
  const pagedQuery = useMemberScans(route.params.memberId);
  const { query } = pagedQuery;
  const scans = query.data;
  const rapidScanIds = useMemo(() => findRapidScanIds(scans ?? []), [scans]);

  function renderScan({ item: scan, index }: { item: Scan; index: number }): ReactElement {
    const { siteName } = lookUpSite(scan.siteId);
    // A scan that belongs to no site is shown in the time zone where the member works.
    const { timeZone } = lookUpSite(scan.siteId ?? member?.siteIds[0] ?? null);
    const today = getLocalDate(now, timeZone);
    const dayLabel = formatDayLabel(getLocalDate(scan.scannedAt, timeZone), today);
    return (
      <RowGroupItem isFirst={index === 0} isLast={scan === scans?.at(-1)}>
        <ScanRow
          scan={scan}
          isRapid={rapidScanIds.has(scan.id)}
          timeZone={timeZone}
          title={scan.zoneName ?? t('scans.unknownZone')}
          subtitle={siteName ? `${siteName} · ${dayLabel}` : dayLabel}
          icon="check"
          onPress={openScanSheet}
        />
      </RowGroupItem>
    );
  }

  function renderBody(): ReactNode {
    if (!scans) return <QueryFallback queries={[query]} variant="rows" count={7} />;
    if (scans.length === 0) {
      return (
        <ScrollContent onRefresh={query.refetch}>
          <EmptyState
            icon={ScanLine}
            title={t('scans.emptyTitle')}
            message={t('scans.noMemberScans')}
          />
        </ScrollContent>
      );
    }
    return (
      <PagedList
        testID="member-scans"
        variant="rows"
        data={scans}
        keyExtractor={(scan) => scan.id}
        renderItem={renderScan}
        pagedQuery={pagedQuery}
      />
    );
  }

  return (
    <ManagerScreen
      title={member ? t('scans.memberScans', { name: member.name }) : t('scans.recentScans')}
      navigationButton="back"
    >
      {renderBody()}
      {scanSheet}
    </ManagerScreen>
  );
}
