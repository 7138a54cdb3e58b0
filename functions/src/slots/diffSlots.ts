import type { Slot } from '@tidystamp/domain';
import { partition } from 'es-toolkit';
import { groupById } from '../groupById';

interface SlotDiff {
  obsoleteSlotIds: Set<string>;
  newSlots: Slot[];
}

/**
 * A change at `changedAt` removes only pending slots that have not ended. A planned slot is new
 * unless it overlaps a kept slot of its zone, which includes an identical one.
 */
export function diffSlots(
  storedSlots: readonly Slot[],
  plannedSlots: readonly Slot[],
  changedAt: Date | null,
): SlotDiff {
  const plannedIds = new Set(plannedSlots.map(({ id }) => id));
  const [obsoleteSlots, keptSlots] = partition(storedSlots, ({ id, status, dueEnd }) =>
    Boolean(changedAt && status === 'pending' && dueEnd > changedAt && !plannedIds.has(id)),
  );

  const keptSlotsByZoneId = groupById(keptSlots, ({ zoneId }) => zoneId);
  const overlapsKeptSlot = (slot: Slot): boolean =>
    (keptSlotsByZoneId.get(slot.zoneId) ?? []).some(
      ({ dueStart, dueEnd }) => dueStart < slot.dueEnd && slot.dueStart < dueEnd,
    );

  return {
    obsoleteSlotIds: new Set(obsoleteSlots.map(({ id }) => id)),
    newSlots: plannedSlots.filter((slot) => !overlapsKeptSlot(slot)),
  };
}
