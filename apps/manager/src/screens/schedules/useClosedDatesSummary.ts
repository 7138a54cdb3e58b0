import { getLocalDate, type SiteCalendar } from '@tidystamp/domain';
import { useCurrentTime, useTimeFormatters } from '@tidystamp/ui';

interface ClosedDatesSummary {
  count: number;
  /** "Jan 18 · Feb 15". */
  dates: string;
}

/** The closed dates from the site's today on. */
export function useClosedDatesSummary({ closedDates, timeZone }: SiteCalendar): ClosedDatesSummary {
  const { formatShortDate } = useTimeFormatters();
  const today = getLocalDate(useCurrentTime(), timeZone);
  const labels = closedDates
    .filter((date) => date >= today)
    .sort()
    .map((date) => formatShortDate(date, today));
  return { count: labels.length, dates: labels.join(' · ') };
}
