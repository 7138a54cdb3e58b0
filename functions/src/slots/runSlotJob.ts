import type { Query } from 'firebase-admin/firestore';
import { queryUnnotifiedSlots, sendMissedAlerts } from '../alerts/sendMissedAlerts';
import type { StoredSchedule } from '../database/serverRecords';
import type { Dependencies, InvocationContext } from '../dependencies';
import { markOverdueSlots, queryOverdueSlots } from './markOverdueSlots';
import { getGenerationCutoff } from './planSlots';
import { runWithLease } from './runWithLease';
import { syncMatchingSchedules } from './syncScheduleSlots';

export const SLOT_JOB_TIMEOUT_SECONDS = 270;

/** Outlasts a run that times out, and expires before the next run starts. */
const SLOT_JOB_LEASE = { id: 'slotJob', durationSeconds: SLOT_JOB_TIMEOUT_SECONDS + 10 };

function queryDueSchedules({ database, now }: InvocationContext): Query<StoredSchedule>[] {
  return [
    database.schedules.where('unappliedChangeAt', '<=', now),
    database.schedules.where('slotsGeneratedUntil', '<=', getGenerationCutoff(now)),
  ];
}

async function hasDueWork(context: InvocationContext): Promise<boolean> {
  const queries = [
    ...queryDueSchedules(context),
    queryOverdueSlots(context),
    queryUnnotifiedSlots(context),
  ];
  const results = await Promise.all(queries.map((query) => query.limit(1).get()));
  return results.some(({ empty }) => !empty);
}

/** Each step selects its work by query, so a run completes whatever an earlier run left. */
export async function runSlotJob(dependencies: Dependencies): Promise<void> {
  const context = { ...dependencies, now: dependencies.getCurrentTime() };
  if (!(await hasDueWork(context))) return;

  await runWithLease(SLOT_JOB_LEASE, context, async () => {
    for (const query of queryDueSchedules(context)) await syncMatchingSchedules(query, context);
    await markOverdueSlots(context);
    await sendMissedAlerts(context);
  });
}
