import { MAX_SCAN_AGE_MS } from '@tidystamp/domain';
import { Notice } from '@tidystamp/ui';
import { millisecondsInHour } from 'date-fns/constants';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUploadState } from '../../hooks/useUploads';

const WARNING_AGE_HOURS = 24;

export function DelayedScanWarning({ now }: { now: Date }): ReactNode {
  const { t } = useTranslation('companion');
  const cutoffMs = now.getTime() - WARNING_AGE_HOURS * millisecondsInHour;
  const delayedCount = useUploadState(
    ({ items }) =>
      items.filter(
        (item) => item.kind === 'scan' && item.status === 'waiting' && item.createdAtMs <= cutoffMs,
      ).length,
  );
  if (delayedCount === 0) return null;

  const message = t('today.delayedScans', {
    count: delayedCount,
    warningHours: WARNING_AGE_HOURS,
    limitHours: MAX_SCAN_AGE_MS / millisecondsInHour,
  });
  return <Notice icon={ClockAlert} message={message} />;
}
