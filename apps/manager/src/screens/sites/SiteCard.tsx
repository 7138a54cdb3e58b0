import { useNavigation } from '@react-navigation/native';
import { formatLocalDate, type LocalDate, type Site } from '@tidystamp/domain';
import {
  Card,
  createStylesHook,
  IconTile,
  ProgressBar,
  radii,
  StatusBadge,
  useLanguage,
  type Tone,
} from '@tidystamp/ui';
import type { LucideIcon } from 'lucide-react-native';
import Building2 from 'lucide-react-native/icons/building-2';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardHeader } from '../../components/CardHeader';
import { useSiteCounts } from '../../hooks/resources/useSiteCounts';
import { useIsOffline } from '../../hooks/useConnection';
import type { SiteCounts } from '../../services/siteCounts';
import { getSiteStatus, type SiteStatus } from './siteStatus';

const STATUS_STYLES: Record<SiteStatus, { icon: LucideIcon; tone: Tone }> = {
  missed: { icon: CircleX, tone: 'missed' },
  acknowledged: { icon: CheckCheck, tone: 'neutral' },
  unscheduled: { icon: CalendarOff, tone: 'neutral' },
  closed: { icon: CalendarOff, tone: 'neutral' },
  idle: { icon: Calendar, tone: 'neutral' },
  on_track: { icon: CircleCheck, tone: 'done' },
};

interface SiteCardProps {
  site: Site;
  today: LocalDate;
}

export const SiteCard = memo(function SiteCard({ site, today }: SiteCardProps): ReactNode {
  const { t } = useTranslation(['manager', 'common']);
  const styles = useStyles();
  const language = useLanguage();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { data: counts, failureReason } = useSiteCounts(site);

  function formatCounts({ zoneCount, validScanCount: count, localDate }: SiteCounts): string {
    const scanText =
      localDate < today
        ? t('sites.scansOnDate', { count, date: formatLocalDate(localDate, 'monthDay', language) })
        : t('sites.scansToday', { count });
    return `${t('sites.zoneCount', { count: zoneCount })} · ${scanText}`;
  }

  function renderBadge(siteCounts: SiteCounts): ReactNode {
    const status = getSiteStatus(siteCounts, today, site.closedDates);
    const count = status === 'missed' ? siteCounts.openMissedCount : siteCounts.missedCount;
    return (
      status && (
        <StatusBadge label={t(`sites.statuses.${status}`, { count })} {...STATUS_STYLES[status]} />
      )
    );
  }

  function renderProgress({ doneCount, missedCount, totalCount }: SiteCounts): ReactNode {
    const progress = { doneCount, missedCount, totalCount };
    return totalCount > 0 && <ProgressBar {...progress} label={t('sites.progress', progress)} />;
  }

  const isUnavailable = isOffline || Boolean(failureReason);
  const fallbackText = t(isUnavailable ? 'sites.countsUnavailable' : 'common:states.loading');
  return (
    <Card onPress={() => navigation.navigate('SiteDetail', { siteId: site.id })}>
      <CardHeader
        leading={<IconTile icon={Building2} />}
        title={site.name}
        subtitle={counts ? formatCounts(counts) : fallbackText}
        badge={counts && renderBadge(counts)}
      />
      {counts && renderProgress(counts)}
      {!counts && !isUnavailable && <View style={styles.progressPlaceholder} />}
    </Card>
  );
});

const useStyles = createStylesHook((palette) => ({
  progressPlaceholder: {
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: palette.neutralTint,
  },
}));
