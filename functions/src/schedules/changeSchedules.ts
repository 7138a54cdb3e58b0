import type { Schedule, User } from '@tidystamp/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { CallContext } from '../callables/defineCallable';
import { runManagerTransaction } from '../callables/runManagerTransaction';
import type { Database } from '../database/createDatabase';
import { listRecords } from '../database/reads';
import { syncMatchingSchedules, syncScheduleSlots } from '../slots/syncScheduleSlots';

export function listSiteSchedules(
  database: Database,
  siteId: string,
  transaction: Transaction,
): Promise<Schedule[]> {
  return listRecords(database.schedules.where('siteId', '==', siteId), transaction);
}

/**
 * Runs a change that affects slots. `applyChange` returns the affected schedules in their new
 * state; they are written in its transaction, and then their slots are updated from now on.
 */
export async function changeSchedules(
  context: CallContext<User>,
  applyChange: (transaction: Transaction) => Promise<Omit<Schedule, 'slotsGeneratedUntil'>[]>,
): Promise<void> {
  const { database, caller, now } = context;
  // During an outage of the slot job, past slots must be created before their definition changes.
  await syncMatchingSchedules(
    database.schedules.where('orgId', '==', caller.orgId).where('slotsGeneratedUntil', '<', now),
    context,
  );

  const changedSchedules = await runManagerTransaction(context, async (transaction) => {
    const schedules = await applyChange(transaction);
    for (const schedule of schedules) {
      transaction.set(database.schedules.doc(schedule.id), {
        ...schedule,
        slotsGeneratedUntil: null,
        unappliedChangeAt: now,
      });
    }
    return schedules;
  });
  for (const { id } of changedSchedules) await syncScheduleSlots(id, context);
}
