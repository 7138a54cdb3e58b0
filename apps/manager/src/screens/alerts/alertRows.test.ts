import { buildAlertRows } from './alertRows';

const sites = [
  { id: 'newYork', timeZone: 'America/New_York' },
  { id: 'tokyo', timeZone: 'Asia/Tokyo' },
];
/** 15:00 on January 8 in New York, and 05:00 on January 9 in Tokyo. */
const now = new Date('2027-01-08T20:00Z');

function buildSlot(id, siteId, dueStart) {
  return { id, siteId, dueStart: new Date(dueStart) };
}

function listRowNames(slots) {
  const formatDayLabel = (localDate, today) => (localDate === today ? 'Today' : localDate);
  return buildAlertRows(slots, sites, now, formatDayLabel).map((row) => row.slot?.id ?? row);
}

test("groups each site's own today under one heading, above earlier days", () => {
  const slots = [
    buildSlot('tokyoToday', 'tokyo', '2027-01-09T02:00+09:00'),
    buildSlot('tokyoYesterday', 'tokyo', '2027-01-08T23:00+09:00'),
    buildSlot('newYorkToday', 'newYork', '2027-01-08T08:00-05:00'),
  ];

  expect(listRowNames(slots)).toEqual([
    'Today',
    'tokyoToday',
    'newYorkToday',
    '2027-01-08',
    'tokyoYesterday',
  ]);
});

test("omits an alert whose site is outside the user's scope", () => {
  expect(listRowNames([buildSlot('foreign', 'unassigned', now)])).toEqual([]);
});
