import { addLocalDays, formatLocalDate, type LocalDate } from '@tidystamp/domain';
import { useTranslation } from 'react-i18next';
import { useLanguage } from './useLanguage';

interface TimeFormatters {
  /** "just now", "52 min ago", "3 h ago" or "2 days ago". */
  formatTimeAgo: (instant: Date, now: Date) => string;
  /** "Today", "Yesterday", "Tomorrow", "Mon, Jan 4", or "Dec 30, 2026" in another year. */
  formatDayLabel: (localDate: LocalDate, today: LocalDate) => string;
  /** "Jan 4", or "Dec 30, 2026" in another year. */
  formatShortDate: (localDate: LocalDate, today: LocalDate) => string;
}

function isSameYear(firstDate: LocalDate, secondDate: LocalDate): boolean {
  return firstDate.slice(0, 4) === secondDate.slice(0, 4);
}

export function useTimeFormatters(): TimeFormatters {
  const { t } = useTranslation('common');
  const language = useLanguage();

  function formatTimeAgo(instant: Date, now: Date): string {
    const minutes = Math.floor((now.getTime() - instant.getTime()) / 60_000);
    const hours = Math.floor(minutes / 60);
    if (minutes < 1) return t('time.justNow');
    if (hours < 1) return t('time.minutesAgo', { minutes });
    if (hours < 24) return t('time.hoursAgo', { hours });
    return t('time.daysAgo', { count: Math.floor(hours / 24) });
  }

  function formatDayLabel(localDate: LocalDate, today: LocalDate): string {
    if (localDate === today) return t('time.today');
    if (localDate === addLocalDays(today, -1)) return t('time.yesterday');
    if (localDate === addLocalDays(today, 1)) return t('time.tomorrow');
    const style = isSameYear(localDate, today) ? 'weekdayShortMonthDay' : 'monthDayYear';
    const label = formatLocalDate(localDate, style, language);
    return label.charAt(0).toUpperCase() + label.slice(1);
  }

  function formatShortDate(localDate: LocalDate, today: LocalDate): string {
    const style = isSameYear(localDate, today) ? 'monthDay' : 'monthDayYear';
    return formatLocalDate(localDate, style, language);
  }

  return { formatTimeAgo, formatDayLabel, formatShortDate };
}
