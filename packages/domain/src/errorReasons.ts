/** The `HttpsError` code of each `details.reason` that a callable can fail with. */
export const ERROR_CODES_BY_REASON = {
  invalid_request: 'invalid-argument',
  photo_too_large: 'invalid-argument',
  photo_not_jpeg: 'invalid-argument',

  not_signed_in: 'unauthenticated',

  role_not_allowed: 'permission-denied',
  session_revoked: 'permission-denied',
  member_disabled: 'permission-denied',
  member_mismatch: 'permission-denied',
  site_not_assigned: 'permission-denied',
  invite_revoked: 'permission-denied',
  invite_email_mismatch: 'permission-denied',

  /** Also the answer for another organization's record, whose existence stays hidden. */
  record_not_found: 'not-found',
  invite_not_found: 'not-found',

  zone_name_taken: 'already-exists',
  already_in_organization: 'already-exists',

  record_archived: 'failed-precondition',
  token_version_changed: 'failed-precondition',
  invite_expired: 'failed-precondition',
  invite_already_used: 'failed-precondition',
  member_has_no_email: 'failed-precondition',
  recent_sign_in_required: 'failed-precondition',
  organization_deleting: 'failed-precondition',

  site_limit_reached: 'resource-exhausted',
  member_limit_reached: 'resource-exhausted',
  zone_limit_reached: 'resource-exhausted',
  schedule_limit_reached: 'resource-exhausted',
  slot_limit_reached: 'resource-exhausted',
  email_limit_reached: 'resource-exhausted',

  email_not_sent: 'unavailable',
  media_unavailable: 'unavailable',
} as const;

export type ErrorReason = keyof typeof ERROR_CODES_BY_REASON;

/** Every failure that the apps translate: the server's reasons and those detected on the phone. */
export type FailureReason =
  | ErrorReason
  | 'network_unavailable'
  | 'wrong_credentials'
  | 'email_in_use'
  | 'weak_password'
  | 'too_many_attempts'
  | 'unexpected_error';

const REASONS_BY_SDK_CODE: Record<string, FailureReason> = {
  'auth/email-already-in-use': 'email_in_use',
  'auth/invalid-credential': 'wrong_credentials',
  'auth/user-not-found': 'wrong_credentials',
  'auth/wrong-password': 'wrong_credentials',
  'auth/weak-password': 'weak_password',
  'auth/password-does-not-meet-requirements': 'weak_password',
  'auth/too-many-requests': 'too_many_attempts',
  'auth/network-request-failed': 'network_unavailable',
  'auth/timeout': 'network_unavailable',
  // The Functions SDK reports an unreachable server as `internal`.
  'functions/internal': 'network_unavailable',
  'functions/deadline-exceeded': 'network_unavailable',
  'functions/unavailable': 'network_unavailable',
  'deadline-exceeded': 'network_unavailable',
  unavailable: 'network_unavailable',
  'permission-denied': 'role_not_allowed',
};

interface SdkError {
  code?: string;
  details?: { reason?: string };
}

/** Classifies an error thrown by a callable, Firebase Auth or Firestore. */
export function getFailureReason(error: unknown): FailureReason {
  const { code = '', details } = (error ?? {}) as SdkError;
  const serverReason = details?.reason ?? '';
  if (serverReason in ERROR_CODES_BY_REASON) return serverReason as ErrorReason;
  return REASONS_BY_SDK_CODE[code] ?? 'unexpected_error';
}
