import { getLocalDate, type Site, type Zone } from '@tidystamp/domain';
import {
  Card,
  Column,
  RowGroup,
  SectionTitle,
  Text,
  useCurrentTime,
  useTimeFormatters,
} from '@tidystamp/ui';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineQueryFallback } from '../../components/QueryFallback';
import { useScanLog } from '../../hooks/resources/useScanLog';
import { ScanRow } from './ScanRow';
import { useScanSheet } from './useScanSheet';

const RECENT_SCAN_COUNT = 5;

export function RecentZoneScans({ site, zone }: { site: Site; zone: Zone }): ReactNode {
  const { t } = useTranslation('manager');
  const { formatDayLabel } = useTimeFormatters();
  const { openScanSheet, scanSheet } = useScanSheet();
  const { timeZone } = site;
  const today = getLocalDate(useCurrentTime(), timeZone);
  const logQuery = useMemo(
    () => ({
      siteId: site.id,
      zoneId: zone.id,
      memberId: null,
      scannedAtRange: null,
      pageSize: RECENT_SCAN_COUNT,
    }),
    [site.id, zone.id],
  );
  const { firstPageQuery } = useScanLog(logQuery, { isPersisted: true });

  function renderBody(): ReactNode {
    const rows = firstPageQuery.data;
    if (!rows) return <InlineQueryFallback queries={[firstPageQuery]} variant="rows" count={2} />;
    if (rows.scans.length === 0) {
      return (
        <Card>
          <Text color="textSecondary">{t('scans.noZoneScans')}</Text>
        </Card>
      );
    }
    return (
      <RowGroup>
        {rows.scans.map((scan) => (
          <ScanRow
            key={scan.id}
            scan={scan}
            isRapid={rows.rapidScanIds.includes(scan.id)}
            timeZone={timeZone}
            title={scan.memberName}
            subtitle={formatDayLabel(getLocalDate(scan.scannedAt, timeZone), today)}
            icon="member"
            onPress={openScanSheet}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <Column gap="md">
      <SectionTitle title={t('scans.recentScans')} />
      {renderBody()}
      {scanSheet}
    </Column>
  );
}
