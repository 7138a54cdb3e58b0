import { sortBy } from 'es-toolkit/array';
import type { LocalDate, MissReason, Scan, Slot, Zone } from '../records';
import { getSlotPhase } from '../slots/slotRules';
import { sortByName } from '../text/names';

// A report holds up to `LIMITS.reportScans` records, so it keeps only these fields of each.
export const REPORT_ZONE_FIELDS = ['id', 'name', 'archived'] as const;
export const REPORT_SCAN_FIELDS = [
  'id',
  'zoneId',
  'zoneName',
  'memberName',
  'method',
  'scannedAt',
  'valid',
] as const;
export const REPORT_SLOT_FIELDS = [
  'zoneId',
  'localDate',
  'dueStart',
  'dueEnd',
  'graceEnd',
  'status',
  'scanId',
  'scannedAt',
  'missReason',
] as const;

export type ReportZone = Pick<Zone, (typeof REPORT_ZONE_FIELDS)[number]>;
export type ReportScan = Pick<Scan, (typeof REPORT_SCAN_FIELDS)[number]>;
export type ReportSlot = Pick<Slot, (typeof REPORT_SLOT_FIELDS)[number]>;

export interface CertificateRecords {
  /** Every zone of the site, archived ones included. */
  zones: ReportZone[];
  /** The slots whose `localDate` is in the range. */
  slots: ReportSlot[];
  /** The scans whose calendar date is in the range, oldest first. */
  scans: ReportScan[];
  /** The scans after the range's last midnight that completed one of `slots`, oldest first. */
  overnightScans: ReportScan[];
}

export interface CleaningCounts {
  doneCount: number;
  missedCount: number;
}

export interface ZoneSummary extends CleaningCounts {
  name: string;
  scanCount: number;
}

/** The missed slots that share a date, a zone and a reason. */
export interface MissedSlotGroup {
  localDate: LocalDate;
  zoneName: string;
  missReason: MissReason | null;
  slots: ReportSlot[];
}

export interface ReportSummary extends CleaningCounts {
  /** Slots that can still be completed, which count as neither done nor missed. */
  pendingCount: number;
  zones: ZoneSummary[];
  missedSlotGroups: MissedSlotGroup[];
  /** The valid scans. These and `overnightScans` carry their zone's current name, as `zones` do. */
  scans: ReportScan[];
  overnightScans: ReportScan[];
}

/** Names by zone id, in name order. */
type ZoneNames = Map<string | null, string>;

function countByZone(records: { zoneId: string | null }[]): Map<string | null, number> {
  const counts = new Map<string | null, number>();
  for (const { zoneId } of records) counts.set(zoneId, (counts.get(zoneId) ?? 0) + 1);
  return counts;
}

function groupMissedSlots(missedSlots: ReportSlot[], zoneNames: ZoneNames): MissedSlotGroup[] {
  const groups = new Map<string, MissedSlotGroup>();
  const sortedSlots = [...missedSlots].sort(
    (first, second) => first.dueStart.getTime() - second.dueStart.getTime(),
  );
  for (const slot of sortedSlots) {
    const { localDate, zoneId, missReason } = slot;
    const groupKey = `${localDate}/${zoneId}/${missReason}`;
    const zoneName = zoneNames.get(zoneId) ?? '';
    const group = groups.get(groupKey) ?? { localDate, zoneName, missReason, slots: [] };
    group.slots.push(slot);
    groups.set(groupKey, group);
  }

  // Comparing indexes avoids a collator call, which is slow on Hermes, for each pair of groups.
  const nameIndexes = new Map([...zoneNames.values()].map((name, index) => [name, index]));
  return sortBy([...groups.values()], ['localDate', (group) => nameIndexes.get(group.zoneName)]);
}

/** An archived zone is listed only when it has a done slot, a missed slot or a valid scan. */
export function summarizeReport(records: CertificateRecords, now: Date): ReportSummary {
  const sortedZones = sortByName(records.zones);
  const zoneNames: ZoneNames = new Map(sortedZones.map((zone) => [zone.id, zone.name]));
  const applyCurrentZoneName = (scan: ReportScan): ReportScan => ({
    ...scan,
    zoneName: zoneNames.get(scan.zoneId) ?? scan.zoneName,
  });

  const validScans = records.scans.filter((scan) => scan.valid);
  const doneSlots = records.slots.filter((slot) => slot.status === 'done');
  const missedSlots = records.slots.filter((slot) => getSlotPhase(slot, now) === 'missed');
  const scanCounts = countByZone(validScans);
  const doneCounts = countByZone(doneSlots);
  const missedCounts = countByZone(missedSlots);
  const hasHistory = ({ id }: ReportZone): boolean =>
    scanCounts.has(id) || doneCounts.has(id) || missedCounts.has(id);

  return {
    doneCount: doneSlots.length,
    missedCount: missedSlots.length,
    pendingCount: records.slots.length - doneSlots.length - missedSlots.length,
    zones: sortedZones
      .filter((zone) => !zone.archived || hasHistory(zone))
      .map(({ id, name }) => ({
        name,
        doneCount: doneCounts.get(id) ?? 0,
        missedCount: missedCounts.get(id) ?? 0,
        scanCount: scanCounts.get(id) ?? 0,
      })),
    missedSlotGroups: groupMissedSlots(missedSlots, zoneNames),
    scans: validScans.map(applyCurrentZoneName),
    overnightScans: records.overnightScans.map(applyCurrentZoneName),
  };
}
