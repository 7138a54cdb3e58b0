import { authenticateManager } from '../callables/authentication';
import { defineCallable } from '../callables/defineCallable';
import { findOwnedRecord } from '../database/reads';
import { changeSchedules } from './changeSchedules';

/** Pauses first, so that an interrupted deletion leaves no pending slot without a schedule. */
export const deleteSchedule = defineCallable(
  'deleteSchedule',
  authenticateManager,
  async ({ scheduleId }, context) => {
    const { database, caller } = context;
    const scheduleReference = database.schedules.doc(scheduleId);

    await changeSchedules(context, async (transaction) => {
      const schedule = await findOwnedRecord(scheduleReference, caller.orgId, transaction);
      return schedule ? [{ ...schedule, active: false }] : [];
    });

    await database.firestore.runTransaction(async (transaction) => {
      const schedule = await findOwnedRecord(scheduleReference, caller.orgId, transaction);
      const isSavedAfterPause = schedule?.active || schedule?.unappliedChangeAt;
      if (!isSavedAfterPause) transaction.delete(scheduleReference);
    });
  },
);
