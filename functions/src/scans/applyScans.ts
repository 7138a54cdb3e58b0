import type { Member, Scan, Zone } from '@tidystamp/domain';
import { sortBy, uniqBy } from 'es-toolkit';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { Database } from '../database/createDatabase';
import { querySnapshotsByValues } from '../database/reads';
import { updateOptimistically } from '../database/writes';
import { incrementSiteRevision } from '../sites/incrementSiteRevision';
import { findCompletionChanges } from '../slots/slotCompletion';

async function completeSlots(database: Database, sortedScans: readonly Scan[]): Promise<void> {
  const slotSnapshots = await querySnapshotsByValues(
    database.slots
      .where('graceEnd', '>=', sortedScans.at(0)?.scannedAt)
      .where('dueStart', '<=', sortedScans.at(-1)?.scannedAt)
      .orderBy('graceEnd')
      .orderBy('dueStart'),
    'zoneId',
    sortedScans.map(({ zoneId }) => zoneId),
  );
  await updateOptimistically(database, slotSnapshots, (slot) =>
    findCompletionChanges(slot, sortedScans),
  );
}

function isLatestScan(scan: Scan | undefined, { lastScanAt }: Zone | Member): scan is Scan {
  return scan !== undefined && (lastScanAt === null || lastScanAt < scan.scannedAt);
}

/**
 * Idempotently updates the records derived from one member's scans. The scans must be committed
 * first: slot creation queries scans after its own commit, so in a race one of the two sees the other.
 */
export async function applyScans(
  database: Database,
  scans: readonly Scan[],
  zoneSnapshots: readonly DocumentSnapshot<Zone>[],
  memberSnapshot: DocumentSnapshot<Member>,
): Promise<void> {
  const validScans = sortBy(scans, ['scannedAt', 'id']).filter(({ valid }) => valid);
  const lastScan = validScans.at(-1);
  if (!lastScan) return;

  const lastScansByZoneId = new Map(validScans.map((scan) => [scan.zoneId, scan]));
  const scannedZoneSnapshots = uniqBy(zoneSnapshots, ({ id }) => id).filter(({ id }) =>
    lastScansByZoneId.has(id),
  );
  await Promise.all([
    completeSlots(database, validScans),
    updateOptimistically(database, scannedZoneSnapshots, (zone) => {
      const scan = lastScansByZoneId.get(zone.id);
      return isLatestScan(scan, zone)
        ? { lastScanAt: scan.scannedAt, lastScanMemberName: scan.memberName }
        : null;
    }),
    updateOptimistically(database, [memberSnapshot], (member) =>
      isLatestScan(lastScan, member) ? { lastScanAt: lastScan.scannedAt } : null,
    ),
  ]);

  const zones = scannedZoneSnapshots.flatMap((snapshot) => snapshot.data() ?? []);
  await Promise.all(
    uniqBy(zones, ({ siteId }) => siteId).map((zone) => incrementSiteRevision(database, zone)),
  );
}
