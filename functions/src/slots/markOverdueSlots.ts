import { getOverdueCutoff, type Slot } from '@tidystamp/domain';
import { uniq } from 'es-toolkit';
import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { runIsolatedTasks } from '../concurrency';
import { getSnapshots } from '../database/reads';
import { updateOptimistically } from '../database/writes';
import type { InvocationContext } from '../dependencies';
import { groupById } from '../groupById';
import { incrementSiteRevision } from '../sites/incrementSiteRevision';
import { findCompletionChanges, listScansDuringSlots } from './slotCompletion';

const PAGE_SIZE = 5_000;

export function queryOverdueSlots({ database, now }: InvocationContext): Query<Slot> {
  return database.slots
    .where('status', '==', 'pending')
    .where('graceEnd', '<', getOverdueCutoff(now))
    .orderBy('graceEnd');
}

async function markSiteSlots(
  slotSnapshots: QueryDocumentSnapshot<Slot>[],
  { database, getCurrentTime }: InvocationContext,
): Promise<void> {
  const slots = slotSnapshots.map((snapshot) => snapshot.data());
  const zoneIds = uniq(slots.map(({ zoneId }) => zoneId));
  const [scans, zoneSnapshots] = await Promise.all([
    listScansDuringSlots(database, slots),
    getSnapshots(zoneIds.map((zoneId) => database.zones.doc(zoneId))),
  ]);
  const zoneNamesById = new Map(zoneSnapshots.map((zone) => [zone.id, zone.data()?.name]));

  await updateOptimistically<Slot>(database, slotSnapshots, (slot) => {
    if (slot.status !== 'pending') return null;
    const zoneName = zoneNamesById.get(slot.zoneId) ?? slot.zoneName;
    // The run's start time could precede an `alertsReadAt` that was written during the run.
    const missedAt = getCurrentTime();
    return findCompletionChanges(slot, scans) ?? { status: 'missed', missedAt, zoneName };
  });
  if (slots[0]) await incrementSiteRevision(database, slots[0]);
}

/** Marks each overdue slot done when a stored scan lies in it, and missed otherwise. */
export async function markOverdueSlots(context: InvocationContext): Promise<void> {
  let pageQuery: Query<Slot> | null = queryOverdueSlots(context).limit(PAGE_SIZE);
  while (pageQuery) {
    const slotSnapshots: QueryDocumentSnapshot<Slot>[] = (await pageQuery.get()).docs;
    const snapshotsBySiteId = groupById(slotSnapshots, (snapshot) => snapshot.get('siteId'));
    await runIsolatedTasks('markSiteSlots', snapshotsBySiteId, (_siteId, siteSnapshots) =>
      markSiteSlots(siteSnapshots, context),
    );
    pageQuery =
      slotSnapshots.length === PAGE_SIZE ? pageQuery.startAfter(slotSnapshots.at(-1)) : null;
  }
}
