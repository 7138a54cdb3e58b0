import { findPreviewWindows } from './previewWindows';

const FRIDAY = '2027-01-08';
const dayShift = {
  daysOfWeek: [1, 2, 3, 4, 5],
  windowStart: '08:00',
  windowEnd: '18:00',
  endsNextDay: false,
  intervalMin: 120,
  graceMin: 10,
};
const nightShift = { ...dayShift, windowStart: '22:00', windowEnd: '04:00', endsNextDay: true };

function findPreviewDate(timing, now, closedDates = []) {
  const site = { timeZone: 'America/New_York', closedDates };
  return findPreviewWindows(timing, site, new Date(now))[0]?.localDate;
}

test("shows the site's today, also when UTC is a day ahead", () => {
  expect(findPreviewDate(dayShift, '2027-01-08T22:00-05:00')).toBe(FRIDAY);
});

test('shows the next scheduled day on a day off', () => {
  expect(findPreviewDate(dayShift, '2027-01-09T12:00-05:00')).toBe('2027-01-11');
});

test('skips closed dates in consecutive weeks', () => {
  const weeklyShift = { ...dayShift, daysOfWeek: [5] };
  const closedDates = ['2027-01-15', '2027-01-22'];

  expect(findPreviewDate(weeklyShift, '2027-01-09T12:00-05:00', closedDates)).toBe('2027-01-29');
});

test("shows yesterday's night shift while it is running", () => {
  expect(findPreviewDate(nightShift, '2027-01-09T03:59-05:00')).toBe(FRIDAY);
});

test("leaves yesterday's night shift once it has ended", () => {
  expect(findPreviewDate(nightShift, '2027-01-09T04:00-05:00')).toBe('2027-01-11');
});

test('is empty when no day is selected', () => {
  expect(findPreviewDate({ ...dayShift, daysOfWeek: [] }, '2027-01-08T12:00Z')).toBeUndefined();
});
