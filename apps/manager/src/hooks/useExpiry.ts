import { getDeviceTimeZone } from '@tidystamp/client';
import { formatLocalDate, getLocalDate } from '@tidystamp/domain';
import { useCurrentTime, useLanguage } from '@tidystamp/ui';

interface Expiry {
  isExpired: boolean;
  /** "Jan 23", in the device's time zone, because a link belongs to no site. */
  date: string;
}

export function useExpiry(expiresAt: Date): Expiry {
  const now = useCurrentTime();
  const language = useLanguage();
  return {
    isExpired: expiresAt <= now,
    date: formatLocalDate(getLocalDate(expiresAt, getDeviceTimeZone()), 'monthDay', language),
  };
}
