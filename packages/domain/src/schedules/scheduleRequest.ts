import type { CallableRequest } from '../callables';
import type { Schedule } from '../records';

export type ScheduleRequest = CallableRequest<'saveSchedule'>;

/** The request that saves `schedule` unchanged. */
export function buildScheduleRequest(schedule: Schedule): ScheduleRequest {
  const { id, orgId, slotsGeneratedUntil, ...editableFields } = schedule;
  return { scheduleId: id, ...editableFields };
}
