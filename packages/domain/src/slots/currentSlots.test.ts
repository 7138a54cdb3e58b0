import { selectCurrentSlots } from './currentSlots';

const slots = [
  ['previousDay', 'day', '2027-02-01', '2027-02-01T18:00Z'],
  ['beforeMidnight', 'night', '2027-02-01', '2027-02-01T22:00Z'],
  ['afterMidnight', 'night', '2027-02-01', '2027-02-02T02:00Z'],
  ['currentDay', 'day', '2027-02-02', '2027-02-02T18:00Z'],
  ['nextDay', 'day', '2027-02-03', '2027-02-03T18:00Z'],
].map(([id, scheduleId, localDate, graceEnd]) => ({
  id,
  scheduleId,
  localDate,
  graceEnd: new Date(graceEnd),
}));

function selectSlotIds(now) {
  return selectCurrentSlots(slots, 'UTC', new Date(now)).map((slot) => slot.id);
}

test('includes the whole night shift while it runs after midnight', () => {
  expect(selectSlotIds('2027-02-02T01:00Z')).toEqual([
    'beforeMidnight',
    'afterMidnight',
    'currentDay',
  ]);
});

test('excludes the night shift after it ends', () => {
  expect(selectSlotIds('2027-02-02T03:00Z')).toEqual(['currentDay']);
});
