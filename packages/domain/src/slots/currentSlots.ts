import type { Slot } from '../records';
import { getLocalDate } from '../time/timeZones';
import { isSlotOverdue } from './slotRules';

/**
 * The slots that "today" shows: those dated today, and every slot of an earlier window that is
 * still running, so that a night shift stays in view after midnight.
 */
export function selectCurrentSlots<
  Item extends Pick<Slot, 'scheduleId' | 'localDate' | 'graceEnd'>,
>(slots: readonly Item[], timeZone: string, now: Date): Item[] {
  const today = getLocalDate(now, timeZone);
  const getWindowKey = (slot: Item): string => `${slot.scheduleId} ${slot.localDate}`;
  const runningWindowKeys = new Set(
    slots.filter((slot) => slot.localDate < today && !isSlotOverdue(slot, now)).map(getWindowKey),
  );
  return slots.filter(
    (slot) => slot.localDate === today || runningWindowKeys.has(getWindowKey(slot)),
  );
}
