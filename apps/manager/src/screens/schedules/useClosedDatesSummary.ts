import { formatLocalDate, getLocalDate, type SiteCalendar } from '@tidystamp/domain';
import { useCurrentTime, useLanguage } from '@tidystamp/ui';

interface ClosedDatesSummary {
  count: number;
  /** "Jan 18 · Feb 15". */
  dates: string;
}

/** The closed dates from the site's today on. */
export function useClosedDatesSummary({ closedDates, timeZone }: SiteCalendar): ClosedDatesSummary {
  const language = useLanguage();
  const today = getLocalDate(useCurrentTime(), timeZone);
  const currentYear = today.slice(0, 4);
  const labels = closedDates
    .filter((date) => date >= today)
    .sort()
    .map((date) =>
      formatLocalDate(date, date.startsWith(currentYear) ? 'monthDay' : 'monthDayYear', language),
    );
  return { count: labels.length, dates: labels.join(' · ') };
}
