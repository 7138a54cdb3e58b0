import { addMinutes } from 'date-fns/addMinutes';
import { compactAssignments } from './compactAssignments';
import { buildSiteAgenda } from './siteAgenda';

const SITE = { id: 'gym', name: 'Gym North', timeZone: 'UTC' };

function parseTime(time, date = '2027-03-01') {
  return new Date(`${date}T${time}Z`);
}

function buildZone(id, overrides) {
  return { id, siteId: 'gym', lastScanAt: null, ...overrides };
}

/** Two hours long, with 10 minutes of grace. */
function buildSlot(startTime, overrides) {
  const dueStart = parseTime(startTime, overrides?.localDate);
  return {
    siteId: 'gym',
    scheduleId: 'daily',
    zoneId: 'lobby',
    localDate: '2027-03-01',
    status: 'pending',
    dueStart: dueStart.toISOString(),
    dueEnd: addMinutes(dueStart, 120).toISOString(),
    graceEnd: addMinutes(dueStart, 130).toISOString(),
    ...overrides,
  };
}

function buildAgenda({ zones = [buildZone('lobby')], slots = [], localScans = [] }, now) {
  return buildSiteAgenda(SITE, compactAssignments({ zones, slots }), localScans, now);
}

test.each([
  ['09:59', 'later'],
  ['10:00', 'due'],
  ['12:10', 'due'],
  ['12:11', 'missed'],
])('at %s a zone with a pending slot from 10:00 is %s', (time, group) => {
  const { entries } = buildAgenda({ slots: [buildSlot('10:00')] }, parseTime(time));

  expect(entries).toMatchObject([{ group }]);
});

test.each([
  ['11:59', 'done'],
  ['12:00', 'due'],
])('at %s a cleaned zone with another slot from 12:00 is %s', (time, group) => {
  const slots = [buildSlot('10:00', { status: 'done' }), buildSlot('12:00')];

  const { entries } = buildAgenda({ slots }, parseTime(time));

  expect(entries).toMatchObject([{ group, slot: { dueStart: parseTime('12:00') } }]);
});

test('a waiting scan completes only the slot that contains it', () => {
  const slots = [buildSlot('08:00'), buildSlot('10:00')];
  const localScans = [{ zoneId: 'lobby', scannedAt: parseTime('10:30'), isWaiting: true }];

  expect(buildAgenda({ slots, localScans }, parseTime('10:31'))).toMatchObject({
    entries: [{ group: 'done', hasWaitingScan: true }],
    doneSlotCount: 1,
    totalSlotCount: 2,
  });
});

test("a zone without slots has the later of the server's and the phone's last cleaning", () => {
  const zones = [buildZone('lobby', { lastScanAt: '2027-03-01T09:00:00Z' })];
  const localScans = [{ zoneId: 'lobby', scannedAt: parseTime('08:00'), isWaiting: false }];

  const { entries } = buildAgenda({ zones, localScans }, parseTime('10:00'));

  expect(entries).toMatchObject([{ group: 'unscheduled', lastCleanedAt: parseTime('09:00') }]);
});

test('zones that share a window keep their own status', () => {
  const zones = [buildZone('kitchen'), buildZone('lobby')];
  const slots = [buildSlot('10:00', { zoneId: 'kitchen' }), buildSlot('10:00', { status: 'done' })];

  const { entries } = buildAgenda({ zones, slots }, parseTime('10:30'));

  expect(entries.map(({ zone, group }) => `${zone.id} ${group}`)).toEqual([
    'kitchen due',
    'lobby done',
  ]);
});

test('the zone that is due soonest comes first', () => {
  const zones = ['attic', 'kitchen', 'lobby'].map((id) => buildZone(id));
  const slots = [buildSlot('10:00', { zoneId: 'kitchen' }), buildSlot('09:00')];

  const { entries } = buildAgenda({ zones, slots }, parseTime('10:30'));

  expect(entries.map(({ zone }) => zone.id)).toEqual(['lobby', 'kitchen', 'attic']);
});

test("a phone that stayed offline overnight moves on to the next day's slots", () => {
  const slots = [
    buildSlot('10:00', { status: 'done' }),
    buildSlot('10:00', { localDate: '2027-03-02' }),
  ];

  expect(buildAgenda({ slots }, parseTime('10:30', '2027-03-02'))).toMatchObject({
    entries: [{ group: 'due' }],
    totalSlotCount: 1,
  });
});
