import { addMinutes } from 'date-fns/addMinutes';
import { min } from 'date-fns/min';
import type { LocalDate, Schedule, Site, Slot } from '../records';
import { addLocalDays, getDayOfWeek } from '../time/localDates';
import { getInstant } from '../time/timeZones';

export type ScheduleTiming = Pick<
  Schedule,
  'daysOfWeek' | 'windowStart' | 'windowEnd' | 'endsNextDay' | 'intervalMin' | 'graceMin'
>;
export type SiteCalendar = Pick<Site, 'timeZone' | 'closedDates'>;
export type SlotWindow = Pick<Slot, 'localDate' | 'dueStart' | 'dueEnd' | 'graceEnd'>;

/** The slots of the window that starts on `localDate`. They step by elapsed minutes across DST. */
export function generateSlotWindows(
  timing: ScheduleTiming,
  site: SiteCalendar,
  localDate: LocalDate,
): SlotWindow[] {
  if (!timing.daysOfWeek.includes(getDayOfWeek(localDate))) return [];
  if (site.closedDates.includes(localDate)) return [];

  const endDate = timing.endsNextDay ? addLocalDays(localDate, 1) : localDate;
  const windowEnd = getInstant(endDate, timing.windowEnd, site.timeZone);
  const { intervalMin, graceMin } = timing;

  const slotWindows: SlotWindow[] = [];
  let dueStart = getInstant(localDate, timing.windowStart, site.timeZone);
  while (dueStart < windowEnd) {
    const dueEnd: Date =
      intervalMin === null ? windowEnd : min([addMinutes(dueStart, intervalMin), windowEnd]);
    slotWindows.push({ localDate, dueStart, dueEnd, graceEnd: addMinutes(dueEnd, graceMin) });
    dueStart = dueEnd;
  }
  return slotWindows;
}
