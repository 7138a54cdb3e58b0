import { takeWhile } from 'es-toolkit/array';
import type { Language } from '../records';
import { formatWeekday } from '../time/formatting';

/** 0 is Sunday. */
export const DAYS_OF_WEEK = [0, 1, 2, 3, 4, 5, 6];

const MIN_RANGE_LENGTH = 3;

/** Runs of consecutive days. A run can continue from Saturday into Sunday. */
function listDayRuns(daysOfWeek: readonly number[]): number[][] {
  const isSelected = (day: number): boolean => daysOfWeek.includes(day);
  if (DAYS_OF_WEEK.every(isSelected)) return [DAYS_OF_WEEK];

  const firstDays = DAYS_OF_WEEK.filter((day) => isSelected(day) && !isSelected((day + 6) % 7));
  return firstDays.map((firstDay) =>
    takeWhile(
      DAYS_OF_WEEK.map((offset) => (firstDay + offset) % 7),
      isSelected,
    ),
  );
}

/** "Mon–Fri", "Fri–Sun" or "Mon, Wed, Fri". */
export function formatDaysOfWeek(daysOfWeek: readonly number[], language: Language): string {
  return listDayRuns(daysOfWeek)
    .map((days) => days.map((day) => formatWeekday(day, 'weekdayShort', language)))
    .flatMap((names) => (names.length < MIN_RANGE_LENGTH ? names : `${names[0]}–${names.at(-1)}`))
    .join(', ');
}
