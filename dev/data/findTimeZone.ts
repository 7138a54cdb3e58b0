import { getLocalTime } from '@tidystamp/domain';

/** A zone without DST for each whole-hour offset from UTC-11 to UTC+12. */
const FIXED_OFFSET_TIME_ZONES = [
  'Pacific/Pago_Pago',
  'Pacific/Honolulu',
  'Pacific/Gambier',
  'Pacific/Pitcairn',
  'America/Phoenix',
  'America/Guatemala',
  'America/Bogota',
  'America/Puerto_Rico',
  'America/Montevideo',
  'America/Noronha',
  'Atlantic/Cape_Verde',
  'Atlantic/Reykjavik',
  'Africa/Lagos',
  'Africa/Johannesburg',
  'Africa/Nairobi',
  'Asia/Dubai',
  'Asia/Karachi',
  'Asia/Dhaka',
  'Asia/Bangkok',
  'Asia/Singapore',
  'Asia/Tokyo',
  'Australia/Brisbane',
  'Pacific/Noumea',
  'Pacific/Tarawa',
];

/** A time zone in which the current hour is `localHour`, so that a test passes at any time of day. */
export function findTimeZoneAtHour(localHour: number): string {
  const now = new Date();
  const timeZone = FIXED_OFFSET_TIME_ZONES.find(
    (candidate) => parseInt(getLocalTime(now, candidate), 10) === localHour,
  );
  if (!timeZone) throw new Error(`localHour must be an integer between 0 and 23, got ${localHour}`);
  return timeZone;
}
