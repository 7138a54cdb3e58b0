import { getFirstName, type Site } from '@tidystamp/domain';
import { createStylesHook, radii, Row, spacing, Text, useTimeFormatters } from '@tidystamp/ui';
import { maxBy } from 'es-toolkit/array';
import { upperFirst } from 'es-toolkit/string';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLatestReceivedScans } from '../../hooks/resources/useScans';

export function LatestScanLine({ sites, now }: { sites: Site[]; now: Date }): ReactNode {
  const { t } = useTranslation('manager');
  const styles = useStyles();
  const { formatTimeAgo } = useTimeFormatters();
  const scans = useLatestReceivedScans().data ?? [];
  const siteNames = new Map<string | null, string>(sites.map(({ id, name }) => [id, name]));
  const scan = maxBy(
    scans.filter(({ valid, siteId }) => valid && siteNames.has(siteId)),
    ({ scannedAt }) => scannedAt.getTime(),
  );
  if (!scan) return null;

  return (
    <Row gap="sm" style={styles.line}>
      <View style={styles.dot} />
      <Text variant="caption" color="onBrandSecondary" numberOfLines={2}>
        {t('sites.summary.latestScan', {
          timeAgo: upperFirst(formatTimeAgo(scan.scannedAt, now)),
          zone: scan.zoneName,
          site: siteNames.get(scan.siteId),
          member: getFirstName(scan.memberName),
        })}
      </Text>
    </Row>
  );
}

const useStyles = createStylesHook((palette) => ({
  line: { paddingTop: spacing.md, borderTopWidth: 1, borderColor: palette.brandTrack },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: palette.accent },
}));
