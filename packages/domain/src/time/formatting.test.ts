import { formatDateRange, formatDateTime, formatLocalTimeRange } from './formatting';

test.each([
  ['en', 'Jan 8, 2027, 9:41\u00a0PM'],
  ['es', '8 ene 2027, 21:41'],
])("formats a datetime in %s and in the site's time zone", (language, expected) => {
  expect(formatDateTime(new Date('2027-01-09T02:41Z'), 'America/New_York', language)).toBe(
    expected,
  );
});

test.each([
  ['12:00', '14:00', 'full', 'en', '12:00 – 2:00\u00a0PM'],
  ['10:00', '12:30', 'compact', 'en', '10\u00a0AM – 12:30\u00a0PM'],
  ['06:00', '00:00', 'compact', 'en', '6\u00a0AM – 12\u00a0AM'],
  ['08:00', '18:00', 'compact', 'es', '8:00 – 18:00'],
])('formats %s to %s as %s in %s', (startTime, endTime, style, language, expected) => {
  expect(formatLocalTimeRange(startTime, endTime, style, language)).toBe(expected);
});

test.each([
  ['2027-01-02', '2027-01-02', 'en', 'Jan 2, 2027'],
  ['2027-01-02', '2027-01-08', 'en', 'Jan 2 – 8, 2027'],
  ['2027-01-02', '2027-01-08', 'es', '2 – 8 ene 2027'],
  ['2027-01-30', '2027-02-05', 'en', 'Jan 30 – Feb 5, 2027'],
  ['2026-12-30', '2027-01-05', 'es', '30 dic 2026 – 5 ene 2027'],
])('formats the dates %s to %s in %s', (startDate, endDate, language, expected) => {
  expect(formatDateRange({ startDate, endDate }, 'monthDayYear', language)).toBe(expected);
});
