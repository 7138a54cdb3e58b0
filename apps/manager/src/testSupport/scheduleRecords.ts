export const site = {
  id: 'gym',
  siteId: 'gym',
  name: 'Gym North',
  address: '120 Example Avenue',
  timeZone: 'America/New_York',
  closedDates: [],
  archived: false,
};

export const zones = ['Kitchen', 'Lobby'].map((name) => ({
  id: name.toLowerCase(),
  siteId: site.id,
  name,
  type: 'other',
  tagToken: name.padEnd(22, '0'),
  tokenVersion: 3,
  nfcWrittenAt: null,
  archived: false,
}));

export function buildSchedule(overrides = {}) {
  return {
    id: 'weekdays',
    siteId: site.id,
    zoneIds: ['lobby'],
    daysOfWeek: [1, 2, 3, 4, 5],
    windowStart: '08:00',
    windowEnd: '18:00',
    endsNextDay: false,
    intervalMin: 120,
    graceMin: 10,
    active: true,
    ...overrides,
  };
}
