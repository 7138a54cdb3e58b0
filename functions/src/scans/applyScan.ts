import type { Member, Scan, Zone } from '@tidystamp/domain';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { Database } from '../database/createDatabase';
import { updateOptimistically } from '../database/writes';
import { incrementSiteRevision } from '../sites/incrementSiteRevision';
import { getCompletionChanges } from '../slots/slotCompletion';

async function completeSlots(database: Database, scan: Scan): Promise<void> {
  const slots = await database.slots
    .where('zoneId', '==', scan.zoneId)
    .where('graceEnd', '>=', scan.scannedAt)
    .where('dueStart', '<=', scan.scannedAt)
    .orderBy('graceEnd')
    .orderBy('dueStart')
    .get();
  await updateOptimistically(database, slots.docs, (slot) => getCompletionChanges(slot, scan));
}

/**
 * Idempotently updates the records derived from a valid scan. The scan must be committed first:
 * slot creation queries scans after its own commit, so in a race one of the two sees the other.
 */
export async function applyScan(
  database: Database,
  scan: Scan,
  zoneSnapshot: DocumentSnapshot<Zone>,
  memberSnapshot: DocumentSnapshot<Member>,
): Promise<void> {
  const isLatestScan = ({ lastScanAt }: Zone | Member): boolean =>
    lastScanAt === null || lastScanAt < scan.scannedAt;

  await Promise.all([
    completeSlots(database, scan),
    updateOptimistically(database, [zoneSnapshot], (zone) =>
      isLatestScan(zone)
        ? { lastScanAt: scan.scannedAt, lastScanMemberName: scan.memberName }
        : null,
    ),
    updateOptimistically(database, [memberSnapshot], (member) =>
      isLatestScan(member) ? { lastScanAt: scan.scannedAt } : null,
    ),
  ]);
  const zone = zoneSnapshot.data();
  if (zone) await incrementSiteRevision(database, zone);
}
