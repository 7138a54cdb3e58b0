import { formatTime } from '@tidystamp/domain';
import { Text, useLanguage } from '@tidystamp/ui';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import X from 'lucide-react-native/icons/x';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UploadBadge } from '../../components/UploadBadge';
import { useRefusalMessage } from '../../hooks/useRefusalMessage';
import { useZoneDirectory } from '../../hooks/useZoneDirectory';
import type { UploadItem, ZoneSummary } from '../../services/uploads/uploadItems';
import { ResultSummary } from './ResultSummary';

interface ScanOutcomeProps {
  scan: UploadItem;
  zone: ZoneSummary | null;
  isDuplicate: boolean;
}

/** What is known about a stored scan. It changes when the server's verdict arrives. */
export function ScanOutcome({ scan, zone, isDuplicate }: ScanOutcomeProps): ReactNode {
  const { t } = useTranslation('companion');
  const language = useLanguage();
  const refusalMessage = useRefusalMessage(scan);
  const { defaultTimeZone } = useZoneDirectory();
  const { status } = scan;
  const isRefused = status === 'rejected' || status === 'failed';
  const isUnverified = status === 'waiting' && zone === null;

  function getSummary(): ComponentProps<typeof ResultSummary> {
    if (isRefused) return { icon: X, tone: 'missed', title: t(`uploads.statuses.${status}`) };
    if (isDuplicate) return { icon: CheckCheck, tone: 'primary', title: t('result.duplicate') };
    if (isUnverified) return { icon: CloudUpload, tone: 'primary', title: t('result.saved') };
    const title = zone ? t('result.cleaned', { zone: zone.name }) : t('result.recorded');
    return { icon: Check, tone: 'done', title };
  }

  const timeZone = zone?.timeZone ?? defaultTimeZone;
  const time = formatTime(new Date(scan.createdAtMs), timeZone, language);
  const locationName = isRefused || isDuplicate ? zone?.name : zone?.siteName;

  return (
    <ResultSummary {...getSummary()}>
      <Text variant="large" color="textSecondary" align="center">
        {locationName ? `${locationName} · ${time}` : time}
      </Text>
      {isRefused ? (
        <Text variant="large" align="center">
          {refusalMessage}
        </Text>
      ) : (
        <UploadBadge status={status} label={t(`result.statuses.${status}`)} />
      )}
      {isUnverified && <Text align="center">{t('result.unknownLabel')}</Text>}
    </ResultSummary>
  );
}
