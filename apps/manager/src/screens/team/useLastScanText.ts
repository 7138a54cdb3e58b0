import type { Member } from '@tidystamp/domain';
import { useCurrentTime, useTimeFormatters } from '@tidystamp/ui';
import { useTranslation } from 'react-i18next';

export function useLastScanText(): (member: Member) => string {
  const { t } = useTranslation('manager');
  const { formatTimeAgo } = useTimeFormatters();
  const now = useCurrentTime();
  return ({ lastScanAt }) =>
    lastScanAt
      ? t('team.lastScan', { timeAgo: formatTimeAgo(lastScanAt, now) })
      : t('team.noScans');
}
