import { formatInTimeZone } from 'date-fns-tz';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { LocalDate, LocalTime } from '../records';
import { addLocalDays, type LocalDateRange } from './localDates';

// Every conversion is built on the formatted UTC offset. The other date-fns-tz conversions
// (fromZonedTime, toZonedTime, getTimezoneOffset) return wrong values near DST transitions.
function computeUtcOffsetMs(instantMs: number, timeZone: string): number {
  const offset = formatInTimeZone(instantMs, timeZone, 'xxx');
  const offsetMinutes = Number(offset.slice(1, 3)) * 60 + Number(offset.slice(4, 6));
  return (offset.startsWith('-') ? -offsetMinutes : offsetMinutes) * millisecondsInMinute;
}

/** Offsets at UTC midnights, cached because Intl costs milliseconds per value on Hermes. */
const dayStartOffsets = new Map<string, number>();

function getDayStartOffsetMs(dayIndex: number, timeZone: string): number {
  const cacheKey = `${timeZone} ${dayIndex}`;
  let offsetMs = dayStartOffsets.get(cacheKey);
  if (offsetMs === undefined) {
    offsetMs = computeUtcOffsetMs(dayIndex * millisecondsInDay, timeZone);
    dayStartOffsets.set(cacheKey, offsetMs);
  }
  return offsetMs;
}

function getUtcOffsetMs(instantMs: number, timeZone: string): number {
  const dayIndex = Math.floor(instantMs / millisecondsInDay);
  const dayStartOffsetMs = getDayStartOffsetMs(dayIndex, timeZone);
  const hasTransition = dayStartOffsetMs !== getDayStartOffsetMs(dayIndex + 1, timeZone);
  return hasTransition ? computeUtcOffsetMs(instantMs, timeZone) : dayStartOffsetMs;
}

/** Milliseconds since 1970-01-01 00:00 on the wall clock of `timeZone`. */
export function getWallClockMs(instantMs: number, timeZone: string): number {
  return instantMs + getUtcOffsetMs(instantMs, timeZone);
}

function getWallClockIsoString(instant: Date, timeZone: string): string {
  return new Date(getWallClockMs(instant.getTime(), timeZone)).toISOString();
}

export function getLocalDate(instant: Date, timeZone: string): LocalDate {
  return getWallClockIsoString(instant, timeZone).slice(0, 10);
}

export function getLocalTime(instant: Date, timeZone: string): LocalTime {
  return getWallClockIsoString(instant, timeZone).slice(11, 16);
}

/** A wall time in a DST gap moves forward by the gap; an ambiguous one takes the first occurrence. */
export function getInstant(localDate: LocalDate, localTime: LocalTime, timeZone: string): Date {
  const wallClockMs = Date.parse(`${localDate}T${localTime}:00Z`);
  const byPreviousOffset = wallClockMs - getUtcOffsetMs(wallClockMs - millisecondsInDay, timeZone);
  const byNextOffset = wallClockMs - getUtcOffsetMs(wallClockMs + millisecondsInDay, timeZone);
  const exactMatch = [byPreviousOffset, byNextOffset].find(
    (instantMs) => getWallClockMs(instantMs, timeZone) === wallClockMs,
  );
  return new Date(exactMatch ?? byPreviousOffset);
}

export function getDayStart(localDate: LocalDate, timeZone: string): Date {
  return getInstant(localDate, '00:00', timeZone);
}

/** `start` is included and `end` is excluded. */
export interface InstantRange {
  start: Date;
  end: Date;
}

export function getInstantRange(range: LocalDateRange, timeZone: string): InstantRange {
  return {
    start: getDayStart(range.startDate, timeZone),
    end: getDayStart(addLocalDays(range.endDate, 1), timeZone),
  };
}

/** Accepts IANA names only: Node's Intl also takes offsets such as "+05:00", and Hermes's does not. */
export function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return /^[A-Za-z]/.test(timeZone);
  } catch {
    return false;
  }
}
