import { getCompletionPercent, getLocalDate, type Site } from '@tidystamp/domain';
import {
  Card,
  Column,
  createStylesHook,
  radii,
  Row,
  spacing,
  Text,
  useTimeFormatters,
} from '@tidystamp/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '../../hooks/account/useAccount';
import { useSummaryCounts } from '../../hooks/resources/useSiteCounts';
import { useIsOffline } from '../../hooks/useConnection';
import { LatestScanLine } from './LatestScanLine';
import { ProgressRing } from './ProgressRing';

export function SummaryCard({ sites, now }: { sites: Site[]; now: Date }): ReactNode {
  const { t } = useTranslation(['manager', 'common']);
  const styles = useStyles();
  const { formatDayLabel } = useTimeFormatters();
  const { isManager } = useAccount();
  const isOffline = useIsOffline();
  const { data: counts, dataUpdatedAt, failureReason } = useSummaryCounts(sites);

  /** "Today", unless a site's midnight has passed since cached counts were fetched. */
  function getDayLabel(): string {
    for (const { timeZone } of counts ? sites : []) {
      const countedDate = getLocalDate(new Date(dataUpdatedAt), timeZone);
      const today = getLocalDate(now, timeZone);
      if (countedDate < today) return formatDayLabel(countedDate, today);
    }
    return t('common:time.today');
  }

  function renderCounts(): ReactNode {
    if (!counts && (isOffline || failureReason)) {
      return (
        <Text variant="medium" color="onBrand">
          {t(isOffline ? 'sites.summary.notCached' : 'sites.summary.failed')}
        </Text>
      );
    }
    if (!counts) {
      return (
        <View
          accessible
          role="progressbar"
          aria-label={t('common:states.loading')}
          style={styles.placeholder}
        />
      );
    }
    const { doneCount, totalCount } = counts;
    if (totalCount === 0) {
      return (
        <Text variant="title" color="onBrand">
          {t('sites.summary.nothingScheduled')}
        </Text>
      );
    }
    return (
      <>
        <Text variant="display" color="onBrand">
          {t('sites.summary.progress', { doneCount, totalCount })}
        </Text>
        <Text variant="caption" color="onBrandSecondary">
          {t('sites.summary.caption', { count: totalCount })}
        </Text>
      </>
    );
  }

  return (
    <Card style={styles.card}>
      <Row accessible gap="md">
        <Column grow>
          <Text variant="caption" color="onBrandSecondary">
            {t(isManager ? 'sites.summary.scope' : 'sites.summary.supervisorScope', {
              day: getDayLabel(),
            })}
          </Text>
          {renderCounts()}
        </Column>
        {counts?.totalCount !== 0 && (
          <ProgressRing
            percent={counts ? getCompletionPercent(counts.doneCount, counts.totalCount) : null}
          />
        )}
      </Row>
      <LatestScanLine sites={sites} now={now} />
    </Card>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: { marginBottom: spacing.md, padding: 18, backgroundColor: palette.brand },
  placeholder: {
    width: '70%',
    height: 44,
    marginTop: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: palette.brandTrack,
  },
}));
