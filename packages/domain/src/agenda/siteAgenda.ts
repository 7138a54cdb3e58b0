import { groupBy, maxBy, minBy, sortBy } from 'es-toolkit/array';
import type { AssignedSite, AssignedZone } from '../callables';
import type { Slot } from '../records';
import { selectCurrentSlots } from '../slots/currentSlots';
import { isScanInSlot } from '../slots/slotRules';
import type { CompactAssignments, SlotGroup } from './compactAssignments';

/** A scan made on this phone, which the last assignments may not include yet. */
export interface LocalScan {
  zoneId: string;
  scannedAt: Date;
  isWaiting: boolean;
}

interface AgendaSlot extends Pick<
  Slot,
  'scheduleId' | 'zoneId' | 'localDate' | 'dueStart' | 'dueEnd' | 'graceEnd'
> {
  isDone: boolean;
}

export const AGENDA_GROUPS = ['due', 'later', 'done', 'missed', 'unscheduled'] as const;
export type AgendaGroup = (typeof AGENDA_GROUPS)[number];

/** For a zone that is done, `slot` is its next one today. */
type ZoneStatus =
  | { group: 'due' | 'later' | 'missed'; slot: AgendaSlot }
  | { group: 'done' | 'unscheduled'; slot: AgendaSlot | undefined };

export type AgendaEntry = ZoneStatus & {
  zone: AssignedZone;
  lastCleanedAt: Date | null;
  hasWaitingScan: boolean;
};

export interface SiteAgenda {
  site: AssignedSite;
  /** One entry for each zone, by group and then by urgency. */
  entries: AgendaEntry[];
  doneSlotCount: number;
  totalSlotCount: number;
}

function listGroupSlots(
  group: SlotGroup,
  scansByZoneId: Record<string, LocalScan[]>,
): AgendaSlot[] {
  const timing = {
    scheduleId: group.scheduleId,
    localDate: group.localDate,
    dueStart: new Date(group.dueStart),
    dueEnd: new Date(group.dueEnd),
    graceEnd: new Date(group.graceEnd),
  };
  return Object.entries(group.isDoneByZoneId).map(([zoneId, isDoneOnServer]) => {
    const zoneScans = scansByZoneId[zoneId] ?? [];
    const isDone = isDoneOnServer || zoneScans.some((scan) => isScanInSlot(scan.scannedAt, timing));
    return { ...timing, zoneId, isDone };
  });
}

/** A slot is due only while a scan would still complete it. */
function getZoneStatus(slots: AgendaSlot[], now: Date): ZoneStatus {
  const openSlots = slots.filter((slot) => !slot.isDone && now <= slot.graceEnd);
  const dueSlots = openSlots.filter((slot) => slot.dueStart <= now);
  const startedSlots = slots.filter((slot) => slot.isDone || slot.dueStart <= now);
  const dueSlot = minBy(dueSlots, (slot) => slot.dueEnd.getTime());
  const nextSlot = minBy(openSlots, (slot) => slot.dueStart.getTime());
  const latestSlot = maxBy(startedSlots, (slot) => slot.dueStart.getTime());

  if (dueSlot) return { group: 'due', slot: dueSlot };
  if (latestSlot?.isDone) return { group: 'done', slot: nextSlot };
  if (nextSlot) return { group: 'later', slot: nextSlot };
  if (latestSlot) return { group: 'missed', slot: latestSlot };
  return { group: 'unscheduled', slot: undefined };
}

function getLastCleanedAt(zone: AssignedZone, zoneScans: LocalScan[]): Date | null {
  const scanTimes = zoneScans.map((scan) => scan.scannedAt);
  if (zone.lastScanAt !== null) scanTimes.push(new Date(zone.lastScanAt));
  return maxBy(scanTimes, (time) => time.getTime()) ?? null;
}

function getSortTimeMs(entry: AgendaEntry): number {
  if (entry.group === 'due') return entry.slot.dueEnd.getTime();
  return entry.group === 'later' ? entry.slot.dueStart.getTime() : 0;
}

/** What a cleaner has to do at `site` today, with the phone's own scans applied. */
export function buildSiteAgenda(
  site: AssignedSite,
  assignments: CompactAssignments,
  localScans: LocalScan[],
  now: Date,
): SiteAgenda {
  const scansByZoneId = groupBy(localScans, (scan) => scan.zoneId);
  const siteSlots = assignments.slotGroups
    .filter((group) => group.siteId === site.id)
    .flatMap((group) => listGroupSlots(group, scansByZoneId));
  const currentSlots = selectCurrentSlots(siteSlots, site.timeZone, now);
  const slotsByZoneId = groupBy(currentSlots, (slot) => slot.zoneId);

  const entries = assignments.zones
    .filter((zone) => zone.siteId === site.id)
    .map((zone): AgendaEntry => {
      const zoneScans = scansByZoneId[zone.id] ?? [];
      return {
        ...getZoneStatus(slotsByZoneId[zone.id] ?? [], now),
        zone,
        lastCleanedAt: getLastCleanedAt(zone, zoneScans),
        hasWaitingScan: zoneScans.some((scan) => scan.isWaiting),
      };
    });

  return {
    site,
    entries: sortBy(entries, [(entry) => AGENDA_GROUPS.indexOf(entry.group), getSortTimeMs]),
    doneSlotCount: currentSlots.filter((slot) => slot.isDone).length,
    totalSlotCount: currentSlots.length,
  };
}
