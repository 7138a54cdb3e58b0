import { MAX_CLOCK_LEAD_MS, type Slot } from '@tidystamp/domain';
import { min } from 'date-fns/min';
import { chunk } from 'es-toolkit';
import type { DocumentSnapshot, Query, WriteBatch } from 'firebase-admin/firestore';
import { runIsolatedTasks } from '../concurrency';
import type { Database } from '../database/createDatabase';
import { getOwnedRecords, getRecord, getSnapshots } from '../database/reads';
import type { StoredSchedule } from '../database/serverRecords';
import { catchWriteConflict, updateOptimistically, WRITE_BATCH_SIZE } from '../database/writes';
import type { InvocationContext } from '../dependencies';
import { incrementSiteRevision } from '../sites/incrementSiteRevision';
import { diffSlots } from './diffSlots';
import { getGenerationCutoff, planSlots } from './planSlots';
import { findCompletionChanges, listScansDuringSlots } from './slotCompletion';

const MAX_ATTEMPT_COUNT = 20;

type SlotWrite = (batch: WriteBatch) => void;

/** Every batch has a precondition on the schedule. Resolves with false after a conflict. */
async function commitSlotWrites(
  database: Database,
  scheduleSnapshot: DocumentSnapshot<StoredSchedule>,
  slotWrites: SlotWrite[],
): Promise<boolean> {
  const { ref, id, updateTime: lastUpdateTime } = scheduleSnapshot;
  for (const batchWrites of chunk(slotWrites, WRITE_BATCH_SIZE)) {
    // Rewriting `id` changes nothing, so the schedule keeps its update time.
    const batch = database.firestore.batch().update(ref, { id }, { lastUpdateTime });
    for (const addWrite of batchWrites) addWrite(batch);
    if (!(await catchWriteConflict(batch.commit()))) return false;
  }
  return true;
}

async function creditExistingScans(database: Database, slots: readonly Slot[]): Promise<void> {
  const scans = await listScansDuringSlots(database, slots);
  const references = slots
    .filter((slot) => findCompletionChanges(slot, scans))
    .map(({ id }) => database.slots.doc(id));
  await updateOptimistically(database, await getSnapshots(references), (slot) =>
    findCompletionChanges(slot, scans),
  );
}

/** Resolves with false when a concurrent write invalidated what it read. */
async function attemptSync(
  scheduleId: string,
  attemptIndex: number,
  { database, now, getCurrentTime }: InvocationContext,
): Promise<boolean> {
  // The schedule is read first: a later change to its site or zones also updates the schedule.
  const scheduleSnapshot = await database.schedules.doc(scheduleId).get();
  const schedule = scheduleSnapshot.data();
  const startTime = schedule?.unappliedChangeAt ?? schedule?.slotsGeneratedUntil;
  if (!schedule || !startTime || startTime > getGenerationCutoff(now)) return true;

  const [site, zones] = await Promise.all([
    getRecord(database.sites.doc(schedule.siteId)),
    getOwnedRecords(database.zones, schedule.zoneIds, schedule.orgId),
  ]);
  const plan = planSlots(schedule, site, zones, { startTime, now });
  const slotQuery = database.slots
    .where('scheduleId', '==', scheduleId)
    .where('dueEnd', '>', min([startTime, ...plan.slots.map(({ dueStart }) => dueStart)]));
  // A new day of an unchanged schedule has no slots to query. If an interrupted call did leave
  // some, creating them again fails with ALREADY_EXISTS, and the next attempt queries.
  const expectsStoredSlots = schedule.unappliedChangeAt !== null || attemptIndex > 0;
  const slotSnapshots = expectsStoredSlots ? (await slotQuery.get()).docs : [];
  const storedSlots = slotSnapshots.map((snapshot) => snapshot.data());
  const { obsoleteSlotIds, newSlots } = diffSlots(
    storedSlots,
    plan.slots,
    schedule.unappliedChangeAt,
  );

  const slotWrites: SlotWrite[] = [];
  for (const { ref, updateTime } of slotSnapshots.filter(({ id }) => obsoleteSlotIds.has(id))) {
    slotWrites.push((batch) => batch.delete(ref, { lastUpdateTime: updateTime }));
  }
  for (const slot of newSlots) {
    slotWrites.push((batch) => batch.create(database.slots.doc(slot.id), slot));
  }
  if (!(await commitSlotWrites(database, scheduleSnapshot, slotWrites))) return false;

  const canHaveScans = startTime.getTime() <= getCurrentTime().getTime() + MAX_CLOCK_LEAD_MS;
  if (canHaveScans) await creditExistingScans(database, plan.slots);
  if (slotWrites.length > 0) await incrementSiteRevision(database, site);
  const writeResult = await catchWriteConflict(
    scheduleSnapshot.ref.update(
      { slotsGeneratedUntil: plan.slotsGeneratedUntil, unappliedChangeAt: null },
      { lastUpdateTime: scheduleSnapshot.updateTime },
    ),
  );
  return writeResult !== null;
}

/**
 * Applies a schedule's latest change to its slots and extends them through tomorrow. The schedule
 * is marked as synchronized last, so the slot job completes an interrupted call.
 */
export async function syncScheduleSlots(
  scheduleId: string,
  context: InvocationContext,
): Promise<void> {
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
    if (await attemptSync(scheduleId, attemptIndex, context)) return;
  }
  throw new Error(`scheduleId ${scheduleId} had a write conflict in ${MAX_ATTEMPT_COUNT} attempts`);
}

/** A schedule that fails is logged and stops no other. */
export async function syncMatchingSchedules(
  query: Query<StoredSchedule>,
  context: InvocationContext,
): Promise<void> {
  const { docs } = await query.select().get();
  const snapshotsById = new Map(docs.map((snapshot) => [snapshot.id, snapshot]));
  await runIsolatedTasks('syncScheduleSlots', snapshotsById, (scheduleId) =>
    syncScheduleSlots(scheduleId, context),
  );
}
