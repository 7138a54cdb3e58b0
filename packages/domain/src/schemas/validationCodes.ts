import { LIMITS } from '../limits';

/**
 * Schemas fail with one of these codes as the message. Forms translate the code; the server
 * answers with the parameter's name, this description and the value.
 */
export const VALIDATION_DESCRIPTIONS = {
  required: 'is required',
  id_invalid: 'must be 1 to 64 letters, digits, "-" or "_", starting with a letter or digit',
  name_too_long: `must have at most ${LIMITS.nameLength} characters`,
  address_too_long: `must have at most ${LIMITS.addressLength} characters`,
  note_too_long: `must have at most ${LIMITS.noteLength} characters`,
  email_invalid: 'must be an email address',
  phone_invalid: 'must be a phone number of 7 to 15 digits',
  contact_required: 'is required when email is absent',
  password_too_short: `must have at least ${LIMITS.minPasswordLength} characters`,
  time_zone_invalid: 'must be an IANA time zone',
  date_invalid: 'must be a date formatted as YYYY-MM-DD',
  time_invalid: 'must be a time formatted as HH:mm',
  datetime_invalid: 'must be an ISO 8601 datetime with a UTC offset',
  too_many_closed_dates: `must have at most ${LIMITS.closedDatesPerSite} items`,
  zones_required: 'must have at least 1 item',
  days_required: 'must have at least 1 item',
  window_end_before_start: 'must be later than windowStart unless endsNextDay is true',
  window_too_long: 'must not be later than windowStart when endsNextDay is true',
  interval_out_of_range: `must be an integer between ${LIMITS.minIntervalMinutes} and ${LIMITS.maxIntervalMinutes}`,
  grace_out_of_range: `must be an integer between 0 and ${LIMITS.maxGraceMinutes}`,
  grace_exceeds_interval: 'must be at most intervalMin',
  too_many_photos: `must have at most ${LIMITS.photosPerIssue} items`,
} as const;

export type ValidationCode = keyof typeof VALIDATION_DESCRIPTIONS;

export function isValidationCode(message: string): message is ValidationCode {
  return message in VALIDATION_DESCRIPTIONS;
}
