import { getInstantRange, getLocalDate, getLocalTime, isTimeZone } from './timeZones';

test.each([
  ['America/New_York', '2027-03-13'],
  ['America/New_York', '2027-11-06'],
  ['Europe/Madrid', '2027-03-27'],
  ['Europe/Madrid', '2027-10-30'],
  ['America/Santiago', '2027-09-04'],
  ['Asia/Kathmandu', '2027-03-13'],
])('the wall clock of %s agrees with Intl for three days from %s', (timeZone, startDate) => {
  const formatter = new Intl.DateTimeFormat('sv', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const instants = Array.from(
    { length: 144 },
    (_, index) => new Date(Date.parse(startDate) + index * 1_800_000),
  );

  const wallClocks = instants.map(
    (instant) => `${getLocalDate(instant, timeZone)} ${getLocalTime(instant, timeZone)}`,
  );

  expect(wallClocks).toEqual(instants.map((instant) => formatter.format(instant)));
});

test('the day on which DST starts lasts 23 hours', () => {
  const range = { startDate: '2027-03-14', endDate: '2027-03-14' };

  expect(getInstantRange(range, 'America/New_York')).toEqual({
    start: new Date('2027-03-14T05:00Z'),
    end: new Date('2027-03-15T04:00Z'),
  });
});

test.each([
  ['America/Mexico_City', true],
  ['UTC', true],
  ['Mars/Olympus', false],
  ['+05:00', false],
])('isTimeZone(%s) is %s', (timeZone, expected) => {
  expect(isTimeZone(timeZone)).toBe(expected);
});
