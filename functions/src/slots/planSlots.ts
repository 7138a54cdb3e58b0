import {
  addLocalDays,
  generateSlotWindows,
  getDayStart,
  getLocalDate,
  listRangeDates,
  type Schedule,
  type Site,
  type Slot,
  type SlotWindow,
  type Zone,
} from '@tidystamp/domain';
import { addHours } from 'date-fns/addHours';
import { max } from 'date-fns/max';
import type { StoredSchedule } from '../database/serverRecords';
import { computeSha256 } from '../tokens';

const SLOT_ID_LENGTH = 32;

interface SlotPlan {
  slots: Slot[];
  slotsGeneratedUntil: Date | null;
}

/** A schedule needs more slots once `slotsGeneratedUntil` is at or before this instant. */
export function getGenerationCutoff(now: Date): Date {
  return addHours(now, 24);
}

function buildSlot(schedule: Schedule, zone: Zone, slotWindow: SlotWindow): Slot {
  const { localDate, dueStart, dueEnd, graceEnd } = slotWindow;
  const slotKey = JSON.stringify([schedule.id, zone.id, localDate, dueStart, dueEnd, graceEnd]);
  return {
    ...slotWindow,
    id: computeSha256(slotKey).slice(0, SLOT_ID_LENGTH),
    orgId: schedule.orgId,
    siteId: schedule.siteId,
    scheduleId: schedule.id,
    zoneId: zone.id,
    zoneName: zone.name,
    status: 'pending',
    scanId: null,
    scannedAt: null,
    scanMemberName: null,
    missedAt: null,
    notifiedAt: null,
    acknowledgedBy: null,
    missReason: null,
  };
}

/** The slots that `schedule` defines from `startTime` through the end of tomorrow. */
export function planSlots(
  schedule: StoredSchedule,
  site: Site,
  zones: readonly Zone[],
  { startTime, now }: { startTime: Date; now: Date },
): SlotPlan {
  if (!schedule.active) return { slots: [], slotsGeneratedUntil: null };

  const { timeZone } = site;
  // A change also applies to the previous day's window, which may run past midnight.
  const startDate = addLocalDays(
    getLocalDate(startTime, timeZone),
    schedule.unappliedChangeAt ? -1 : 0,
  );
  const tomorrowStart = getDayStart(addLocalDays(getLocalDate(now, timeZone), 1), timeZone);
  // The cutoff can lie beyond a 23-hour tomorrow, and the schedule stays due until it is covered.
  const endDate = getLocalDate(max([tomorrowStart, getGenerationCutoff(now)]), timeZone);

  return {
    slots: listRangeDates({ startDate, endDate })
      .flatMap((localDate) => generateSlotWindows(schedule, site, localDate))
      .filter(({ dueEnd }) => dueEnd > startTime)
      .flatMap((slotWindow) => zones.map((zone) => buildSlot(schedule, zone, slotWindow))),
    slotsGeneratedUntil: getDayStart(addLocalDays(endDate, 1), timeZone),
  };
}
