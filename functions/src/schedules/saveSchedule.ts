import {
  generateSlotWindows,
  getDayOfWeek,
  type ScheduleTiming,
  type Zone,
} from '@tidystamp/domain';
import { uniq } from 'es-toolkit';
import { authenticateManager } from '../callables/authentication';
import { assertWithinLimit, createCallableError } from '../callables/callableError';
import { defineCallable } from '../callables/defineCallable';
import {
  countRecords,
  findOwnedRecord,
  getOwnedRecords,
  getUnarchivedRecord,
} from '../database/reads';
import { changeSchedules } from './changeSchedules';

/** Counts in UTC, where every date has the same length. */
function countWindowSlots(timing: ScheduleTiming): number {
  const localDate = '2000-01-01';
  return generateSlotWindows(
    { ...timing, daysOfWeek: [getDayOfWeek(localDate)] },
    { timeZone: 'UTC', closedDates: [] },
    localDate,
  ).length;
}

/** Drops archived zones, which a form that was opened earlier may still list. */
function selectActiveZoneIds(zones: readonly Zone[], siteId: string): string[] {
  const foreignZone = zones.find((zone) => zone.siteId !== siteId);
  if (foreignZone) {
    throw createCallableError(
      'invalid_request',
      `zoneIds must belong to siteId ${siteId}, got ${foreignZone.id}`,
    );
  }
  const activeZones = zones.filter(({ archived }) => !archived);
  if (activeZones.length === 0) {
    throw createCallableError('record_archived', 'Every zone in zoneIds is archived');
  }
  return activeZones.map(({ id }) => id);
}

export const saveSchedule = defineCallable(
  'saveSchedule',
  authenticateManager,
  ({ scheduleId, ...request }, context) =>
    changeSchedules(context, async (transaction) => {
      const { database, caller } = context;
      const { orgId } = caller;
      const { siteId } = request;
      await getUnarchivedRecord(database.sites.doc(siteId), orgId, transaction);
      const zones = await getOwnedRecords(database.zones, request.zoneIds, orgId, transaction);

      const scheduleReference = database.schedules.doc(scheduleId);
      const storedSchedule = await findOwnedRecord(scheduleReference, orgId, transaction);
      if (storedSchedule?.siteId !== siteId) {
        const scheduleCount = await countRecords(database.schedules.where('siteId', '==', siteId));
        assertWithinLimit('schedulesPerSite', scheduleCount + 1);
      }

      const schedule = {
        ...request,
        id: scheduleId,
        orgId,
        zoneIds: selectActiveZoneIds(zones, siteId),
        daysOfWeek: uniq(request.daysOfWeek).sort(),
        endsNextDay: request.endsNextDay ?? false,
      };
      assertWithinLimit(
        'slotsPerScheduleDay',
        countWindowSlots(schedule) * schedule.zoneIds.length,
      );
      return [schedule];
    }),
);
