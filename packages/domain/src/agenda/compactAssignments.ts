import { pick } from 'es-toolkit/object';
import type { AssignedSlot, MemberAssignments } from '../callables';

const SHARED_FIELDS = [
  'siteId',
  'scheduleId',
  'localDate',
  'dueStart',
  'dueEnd',
  'graceEnd',
] as const;

/** The slots of one schedule that differ only in zone and status. */
export interface SlotGroup extends Pick<AssignedSlot, (typeof SHARED_FIELDS)[number]> {
  isDoneByZoneId: Record<string, boolean>;
}

export interface CompactAssignments extends Omit<MemberAssignments, 'slots'> {
  slotGroups: SlotGroup[];
}

/** Shrinks the slots several times over, so that a member of many sites fits the offline cache. */
export function compactAssignments({
  slots,
  ...assignments
}: MemberAssignments): CompactAssignments {
  const groupsByKey = new Map<string, SlotGroup>();
  for (const slot of slots) {
    const sharedFields = pick(slot, SHARED_FIELDS);
    const key = Object.values(sharedFields).join();
    const group: SlotGroup = groupsByKey.get(key) ?? { ...sharedFields, isDoneByZoneId: {} };
    group.isDoneByZoneId[slot.zoneId] = slot.status === 'done';
    groupsByKey.set(key, group);
  }
  return { ...assignments, slotGroups: [...groupsByKey.values()] };
}
