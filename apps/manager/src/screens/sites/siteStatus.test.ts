import { getSiteStatus } from './siteStatus';

const today = '2027-01-09';
const counts = {
  localDate: today,
  activeScheduleCount: 1,
  totalCount: 5,
  missedCount: 0,
  openMissedCount: 0,
};

test.each([
  ['slots and no miss', {}, 'on_track'],
  ['an open miss', { openMissedCount: 1 }, 'missed'],
  ['only acknowledged misses', { missedCount: 1 }, 'acknowledged'],
  ['no active schedule', { activeScheduleCount: 0 }, 'unscheduled'],
  ['an open miss of a deleted schedule', { activeScheduleCount: 0, openMissedCount: 1 }, 'missed'],
  ['a day off', { totalCount: 0 }, 'idle'],
  ["yesterday's cached counts", { localDate: '2027-01-08' }, null],
])('the status of a site with %s', (_description, overrides, expectedStatus) => {
  expect(getSiteStatus({ ...counts, ...overrides }, today, [])).toBe(expectedStatus);
});

test('a site without slots on a closed date is closed', () => {
  expect(getSiteStatus({ ...counts, totalCount: 0 }, today, [today])).toBe('closed');
});
