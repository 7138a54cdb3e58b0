import { millisecondsInDay } from 'date-fns/constants';
import type { LocalDate } from '../records';

/** Both ends are included. */
export interface LocalDateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

function getUtcMidnightMs(localDate: LocalDate): number {
  return Date.parse(`${localDate}T00:00:00Z`);
}

export function addLocalDays(localDate: LocalDate, dayCount: number): LocalDate {
  const shiftedMs = getUtcMidnightMs(localDate) + dayCount * millisecondsInDay;
  return new Date(shiftedMs).toISOString().slice(0, 10);
}

export function isLocalDate(text: string): boolean {
  if (!/^\d{4}-\d{2}-\d{2}$/.test(text) || Number.isNaN(getUtcMidnightMs(text))) return false;
  // Date.parse rolls February 30 over into March.
  return addLocalDays(text, 0) === text;
}

/** 0 is Sunday. */
export function getDayOfWeek(localDate: LocalDate): number {
  return new Date(getUtcMidnightMs(localDate)).getUTCDay();
}

export function countRangeDays({ startDate, endDate }: LocalDateRange): number {
  return (getUtcMidnightMs(endDate) - getUtcMidnightMs(startDate)) / millisecondsInDay + 1;
}

export function listRangeDates(range: LocalDateRange): LocalDate[] {
  return Array.from({ length: countRangeDays(range) }, (_, dayIndex) =>
    addLocalDays(range.startDate, dayIndex),
  );
}

/** Noon of `localDate` in the device's time zone, for calendars and date-fns. */
export function convertToDeviceDate(localDate: LocalDate): Date {
  const utcDate = new Date(getUtcMidnightMs(localDate));
  return new Date(utcDate.getUTCFullYear(), utcDate.getUTCMonth(), utcDate.getUTCDate(), 12);
}

/** The calendar date that `deviceDate` has in the device's time zone. */
export function convertFromDeviceDate(deviceDate: Date): LocalDate {
  const utcMs = Date.UTC(deviceDate.getFullYear(), deviceDate.getMonth(), deviceDate.getDate());
  return new Date(utcMs).toISOString().slice(0, 10);
}
