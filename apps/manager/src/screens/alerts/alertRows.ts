import {
  countRangeDays,
  getLocalDate,
  type LocalDate,
  type Site,
  type Slot,
} from '@tidystamp/domain';
import { groupBy, sortBy } from 'es-toolkit/array';

export interface Alert {
  slot: Slot;
  site: Site;
}

/** A day's heading, or one of the alerts under it. */
export type AlertRow = string | Alert;

/** Groups alerts by day, newest first. "Today" is each site's own today. */
export function buildAlertRows(
  slots: readonly Slot[],
  sites: readonly Site[],
  now: Date,
  formatDayLabel: (localDate: LocalDate, today: LocalDate) => string,
): AlertRow[] {
  const sitesById = new Map(sites.map((site) => [site.id, site]));
  const datedAlerts = slots.flatMap((slot) => {
    const site = sitesById.get(slot.siteId);
    if (!site) return [];
    const dueDate = getLocalDate(slot.dueStart, site.timeZone);
    const today = getLocalDate(now, site.timeZone);
    const ageInDays = countRangeDays({ startDate: dueDate, endDate: today }) - 1;
    return { slot, site, ageInDays, dayLabel: formatDayLabel(dueDate, today) };
  });

  const alertsByDay = groupBy(sortBy(datedAlerts, ['ageInDays']), (alert) => alert.dayLabel);
  return Object.entries(alertsByDay).flatMap(([dayLabel, alerts]) => [dayLabel, ...alerts]);
}
