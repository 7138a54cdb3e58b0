export const NOW = new Date('2027-01-09T14:41Z');

export const site = {
  id: 'gym',
  siteId: 'gym',
  name: 'Gym North',
  address: '120 Example Avenue',
  timeZone: 'UTC',
  closedDates: [],
  archived: false,
  createdAt: new Date('2026-06-01T00:00Z'),
};

export const newYorkSite = { ...site, timeZone: 'America/New_York' };

export const zone = {
  id: 'lobby',
  siteId: 'gym',
  name: 'Lobby',
  type: 'lobby',
  tagToken: 'a'.repeat(22),
  tokenVersion: 1,
  nfcWrittenAt: null,
  archived: false,
  lastScanAt: new Date('2027-01-09T11:30Z'),
  lastScanMemberName: 'Rosa Ortega',
};

export const zones = ['Kitchen', 'Lobby'].map((name) => ({
  ...zone,
  id: name.toLowerCase(),
  name,
  tagToken: name.padEnd(22, '0'),
  tokenVersion: 3,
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

/** A pending two-hour slot of `zone` on the date of `NOW`. */
export function buildSlot(startHour, overrides = {}) {
  return {
    id: `slot-${startHour}`,
    siteId: 'gym',
    scheduleId: 'daytime',
    zoneId: 'lobby',
    localDate: '2027-01-09',
    dueStart: new Date(Date.UTC(2027, 0, 9, startHour)),
    dueEnd: new Date(Date.UTC(2027, 0, 9, startHour + 2)),
    graceEnd: new Date(Date.UTC(2027, 0, 9, startHour + 2, 10)),
    status: 'pending',
    scannedAt: null,
    scanMemberName: null,
    acknowledgedBy: null,
    missReason: null,
    ...overrides,
  };
}

export const supervisor = { role: 'supervisor', siteIds: ['gym'] };
