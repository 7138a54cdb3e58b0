import { getDeviceTimeZone } from '@tidystamp/client';
import { formatDateTime, formatTime, getLocalDate } from '@tidystamp/domain';
import { Notice, useLanguage } from '@tidystamp/ui';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOldestDataTime } from '../hooks/useConnection';

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation('manager');
  const language = useLanguage();
  const dataTimeMs = useOldestDataTime();

  function formatDataTime(dataTime: Date): string {
    const timeZone = getDeviceTimeZone();
    const isToday = getLocalDate(dataTime, timeZone) === getLocalDate(new Date(), timeZone);
    return (isToday ? formatTime : formatDateTime)(dataTime, timeZone, language);
  }

  const message =
    dataTimeMs === null
      ? t('shell.offline')
      : t('shell.offlineWithData', { time: formatDataTime(new Date(dataTimeMs)) });
  return <Notice variant="banner" tone="due" icon={CloudOff} message={message} />;
}
