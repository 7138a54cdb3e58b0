import { countRangeDays, listRangeDates } from '../time/localDates';
import { getChartUnit, getPresetRange, splitChartRange } from './reportRanges';

test.each([
  ['last7Days', '2027-01-03', '2026-12-28', '2027-01-03'],
  ['thisMonth', '2027-01-09', '2027-01-01', '2027-01-09'],
  ['lastMonth', '2027-01-01', '2026-12-01', '2026-12-31'],
  ['lastMonth', '2028-03-31', '2028-02-01', '2028-02-29'],
])('%s on %s is %s to %s', (preset, today, startDate, endDate) => {
  expect(getPresetRange(preset, today)).toEqual({ startDate, endDate });
});

test('the longest range has 366 days', () => {
  expect(countRangeDays(getPresetRange('longest', '2027-01-09'))).toBe(366);
});

describe.each([
  ['2026-01-10', 'day', 1],
  ['2026-01-23', 'day', 14],
  ['2026-01-24', 'week', 3],
  ['2026-04-17', 'week', 14],
  ['2026-04-18', 'month', 4],
  ['2027-01-10', 'month', 13],
])('a chart from 2026-01-10 to %s', (endDate, expectedUnit, expectedBarCount) => {
  const range = { startDate: '2026-01-10', endDate };

  test(`has ${expectedBarCount} bars, by ${expectedUnit}`, () => {
    expect(getChartUnit(range)).toBe(expectedUnit);
    expect(splitChartRange(range)).toHaveLength(expectedBarCount);
  });

  test('covers each date once', () => {
    expect(splitChartRange(range).flatMap(listRangeDates)).toEqual(listRangeDates(range));
  });
});
