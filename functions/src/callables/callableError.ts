import { ERROR_CODES_BY_REASON, LIMITS, type ErrorReason } from '@tidystamp/domain';
import { HttpsError } from 'firebase-functions/https';

const REASONS_BY_LIMIT = {
  sitesPerOrganization: 'site_limit_reached',
  membersPerOrganization: 'member_limit_reached',
  zonesPerSite: 'zone_limit_reached',
  schedulesPerSite: 'schedule_limit_reached',
  slotsPerScheduleDay: 'slot_limit_reached',
  inviteEmailsPerDay: 'email_limit_reached',
} as const;

export function createCallableError(reason: ErrorReason, message: string): HttpsError {
  return new HttpsError(ERROR_CODES_BY_REASON[reason], message, { reason });
}

export function assertWithinLimit(
  limitName: keyof typeof REASONS_BY_LIMIT,
  resultingCount: number,
): void {
  if (resultingCount <= LIMITS[limitName]) return;
  throw createCallableError(
    REASONS_BY_LIMIT[limitName],
    `${limitName} must be at most ${LIMITS[limitName]}, got ${resultingCount}`,
  );
}
