import {
  generateSlotWindows,
  type ScheduleTiming,
  type SiteCalendar,
  type SlotWindow,
} from '../slots/slotWindows';
import { addLocalDays } from '../time/localDates';
import { getLocalDate } from '../time/timeZones';

/**
 * The slots that a schedule's preview shows: those of yesterday's night shift while it is still
 * running, otherwise those of the first day from today that has any.
 */
export function findPreviewWindows(
  timing: ScheduleTiming,
  site: SiteCalendar,
  now: Date,
): SlotWindow[] {
  const today = getLocalDate(now, site.timeZone);
  const previousWindows = generateSlotWindows(timing, site, addLocalDays(today, -1));
  if (previousWindows.some(({ dueEnd }) => dueEnd > now)) return previousWindows;

  // Each closed date postpones a weekly schedule by at most one week.
  const maxDayOffset = 7 * (site.closedDates.length + 1);
  for (let dayOffset = 0; dayOffset <= maxDayOffset; dayOffset += 1) {
    const slotWindows = generateSlotWindows(timing, site, addLocalDays(today, dayOffset));
    if (slotWindows.length > 0) return slotWindows;
  }
  return [];
}
