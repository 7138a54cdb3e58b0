import { daysInWeek } from 'date-fns/constants';
import { chunk, groupBy } from 'es-toolkit/array';
import { LIMITS } from '../limits';
import type { LocalDate } from '../records';
import {
  addLocalDays,
  countRangeDays,
  listRangeDates,
  type LocalDateRange,
} from '../time/localDates';

const MAX_CHART_BARS = 14;

export type RangePreset = 'last7Days' | 'thisMonth' | 'lastMonth' | 'longest';
export type ChartUnit = 'day' | 'week' | 'month';

/** The first date of the month that is `monthOffset` months after that of `localDate`. */
export function getMonthStart(localDate: LocalDate, monthOffset = 0): LocalDate {
  const monthIndex = Number(localDate.slice(5, 7)) - 1 + monthOffset;
  return new Date(Date.UTC(Number(localDate.slice(0, 4)), monthIndex)).toISOString().slice(0, 10);
}

/** Every preset but `lastMonth` ends on `today`. */
export function getPresetRange(preset: RangePreset, today: LocalDate): LocalDateRange {
  switch (preset) {
    case 'last7Days':
      return { startDate: addLocalDays(today, 1 - daysInWeek), endDate: today };
    case 'thisMonth':
      return { startDate: getMonthStart(today), endDate: today };
    case 'lastMonth':
      return getPresetRange('thisMonth', addLocalDays(getMonthStart(today), -1));
    case 'longest':
      return { startDate: addLocalDays(today, 1 - LIMITS.reportDays), endDate: today };
  }
}

export function getChartUnit(range: LocalDateRange): ChartUnit {
  const dayCount = countRangeDays(range);
  if (dayCount <= MAX_CHART_BARS) return 'day';
  return dayCount <= MAX_CHART_BARS * daysInWeek ? 'week' : 'month';
}

/** One range for each bar. Weeks count from the first date, and months follow the calendar. */
export function splitChartRange(range: LocalDateRange): LocalDateRange[] {
  const dates = listRangeDates(range);
  const unit = getChartUnit(range);
  const dateGroups =
    unit === 'month'
      ? Object.values(groupBy(dates, (localDate) => getMonthStart(localDate)))
      : chunk(dates, unit === 'week' ? daysInWeek : 1);
  return dateGroups.map((group) => ({
    startDate: group[0] as LocalDate,
    endDate: group[group.length - 1] as LocalDate,
  }));
}
