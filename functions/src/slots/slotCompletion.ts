import { isScanInSlot, type Scan, type Slot } from '@tidystamp/domain';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import type { Database } from '../database/createDatabase';
import { listRecords } from '../database/reads';

/** Equal times are ordered by id, so that the result does not depend on the upload order. */
function precedesCreditedScan(scan: Scan, { scanId, scannedAt }: Slot): boolean {
  if (scanId === null || scannedAt === null) return true;
  const differenceMs = scan.scannedAt.getTime() - scannedAt.getTime();
  return differenceMs === 0 ? scan.id < scanId : differenceMs < 0;
}

/** Credits `slot` to a scan that lies in it. Null when that scan or an earlier one is credited. */
function getCompletionChanges(slot: Slot, scan: Scan): Partial<Slot> | null {
  if (!precedesCreditedScan(scan, slot)) return null;
  return {
    status: 'done',
    scanId: scan.id,
    scannedAt: scan.scannedAt,
    scanMemberName: scan.memberName,
    missedAt: null,
    acknowledgedBy: null,
    missReason: null,
  };
}

/** The valid scans in the time span of one site's slots, oldest first. */
export async function listScansDuringSlots(
  database: Database,
  siteSlots: readonly Slot[],
): Promise<Scan[]> {
  const [firstSlot] = siteSlots;
  if (!firstSlot) return [];
  // Descending order shares the index of the manager app's Log.
  const scans = await listRecords(
    database.scans
      .where('orgId', '==', firstSlot.orgId)
      .where('siteId', '==', firstSlot.siteId)
      .where('scannedAt', '>=', min(siteSlots.map(({ dueStart }) => dueStart)))
      .where('scannedAt', '<=', max(siteSlots.map(({ graceEnd }) => graceEnd)))
      .orderBy('scannedAt', 'desc'),
  );
  return scans.filter(({ valid }) => valid).reverse();
}

/** Credits `slot` to the first scan that lies in it. `scans` must be valid, and oldest first. */
export function findCompletionChanges(slot: Slot, scans: readonly Scan[]): Partial<Slot> | null {
  const firstScan = scans.find(
    ({ zoneId, scannedAt }) => zoneId === slot.zoneId && isScanInSlot(scannedAt, slot),
  );
  return firstScan ? getCompletionChanges(slot, firstScan) : null;
}
