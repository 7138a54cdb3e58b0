import { getCompletionPercent, getSlotPhase, isScanInSlot } from './slotRules';

const slot = {
  status: 'pending',
  dueStart: new Date('2027-02-01T10:00:00Z'),
  graceEnd: new Date('2027-02-01T12:10:00Z'),
};

test.each([
  ['09:59:59.999', false],
  ['10:00:00.000', true],
  ['12:10:00.000', true],
  ['12:10:00.001', false],
])('isScanInSlot at %s is %s', (time, expected) => {
  expect(isScanInSlot(new Date(`2027-02-01T${time}Z`), slot)).toBe(expected);
});

test.each([
  ['09:59:59.999', 'upcoming'],
  ['10:00:00.000', 'due'],
  ['12:25:00.000', 'due'],
  ['12:25:00.001', 'missed'],
])('a pending slot at %s is %s', (time, expected) => {
  expect(getSlotPhase(slot, new Date(`2027-02-01T${time}Z`))).toBe(expected);
});

test('a done slot stays done after the overdue cutoff', () => {
  expect(getSlotPhase({ ...slot, status: 'done' }, new Date('2027-02-02T00:00Z'))).toBe('done');
});

test('the completion percent is below 100 when one slot in 1,000 is missing', () => {
  expect(getCompletionPercent(999, 1000)).toBe(99);
});

test('the completion percent is null without slots', () => {
  expect(getCompletionPercent(0, 0)).toBeNull();
});
