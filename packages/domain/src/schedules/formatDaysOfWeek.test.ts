import { formatDaysOfWeek } from './formatDaysOfWeek';

test.each([
  [[1, 2, 3, 4, 5], 'Mon–Fri'],
  [[5, 1, 3], 'Mon, Wed, Fri'],
  [[0, 6], 'Sat, Sun'],
  [[0, 5, 6], 'Fri–Sun'],
  [[1, 2, 3, 5], 'Mon–Wed, Fri'],
  [[0, 1, 2, 3, 4, 5, 6], 'Sun–Sat'],
])('formats %j as %s', (daysOfWeek, expectedText) => {
  expect(formatDaysOfWeek(daysOfWeek, 'en')).toBe(expectedText);
});
