import fastCheck from 'fast-check';
import { addLocalDays } from '../time/localDates';
import { getInstant } from '../time/timeZones';
import slotCases from './slotCases.json';
import { generateSlotWindows } from './slotWindows';

const timing = {
  daysOfWeek: [0, 1, 2, 3, 4, 5, 6],
  windowStart: '10:00',
  windowEnd: '12:00',
  endsNextDay: false,
  intervalMin: 120,
  graceMin: 10,
};
const site = { timeZone: 'America/New_York', closedDates: [] };
const MONDAY = '2027-02-01';

// The expected values in slotCases.json come from Python's zoneinfo.
test.each(slotCases)('$name', ({ timeZone, localDate, expectedSlots, ...window }) => {
  const slots = generateSlotWindows({ ...timing, ...window }, { ...site, timeZone }, localDate);

  expect(slots.map((slot) => [slot.dueStart, slot.dueEnd])).toEqual(
    expectedSlots.map((bounds) => bounds.map((bound) => new Date(bound))),
  );
});

test('generates no slot on a day outside daysOfWeek', () => {
  expect(generateSlotWindows({ ...timing, daysOfWeek: [0, 2] }, site, MONDAY)).toEqual([]);
});

test('generates no slot on a closed date', () => {
  expect(generateSlotWindows(timing, { ...site, closedDates: [MONDAY] }, MONDAY)).toEqual([]);
});

test('sets graceEnd to dueEnd plus graceMin', () => {
  const [slot] = generateSlotWindows(timing, site, MONDAY);

  expect(slot.graceEnd).toEqual(new Date('2027-02-01T17:10Z'));
});

test('slots tile their window without a gap or an overlap', () => {
  const localTime = fastCheck
    .integer({ min: 0, max: 1439 })
    .map((minuteOfDay) => new Date(minuteOfDay * 60_000).toISOString().slice(11, 16));
  const windowCase = fastCheck.record({
    windowStart: localTime,
    windowEnd: localTime,
    intervalMin: fastCheck.option(fastCheck.integer({ min: 15, max: 1440 })),
    timeZone: fastCheck.constantFrom('America/New_York', 'Europe/Madrid', 'Australia/Lord_Howe'),
    localDate: fastCheck
      .tuple(
        fastCheck.constantFrom(
          '2027-03-13',
          '2027-03-27',
          '2027-04-03',
          '2027-10-30',
          '2027-11-06',
        ),
        fastCheck.integer({ min: 0, max: 2 }),
      )
      .map(([dayBeforeTransition, dayCount]) => addLocalDays(dayBeforeTransition, dayCount)),
  });

  const property = fastCheck.property(windowCase, ({ timeZone, localDate, ...window }) => {
    const endsNextDay = window.windowEnd <= window.windowStart;
    const start = getInstant(localDate, window.windowStart, timeZone);
    const end = getInstant(
      addLocalDays(localDate, Number(endsNextDay)),
      window.windowEnd,
      timeZone,
    );
    fastCheck.pre(start < end);

    const slots = generateSlotWindows(
      { ...timing, ...window, endsNextDay },
      { ...site, timeZone },
      localDate,
    );

    expect([...slots.map((slot) => slot.dueStart), end]).toEqual([
      start,
      ...slots.map((slot) => slot.dueEnd),
    ]);
    expect(slots.filter((slot) => slot.dueEnd <= slot.dueStart)).toEqual([]);
  });

  fastCheck.assert(property, { seed: 20270201, numRuns: 500 });
});
