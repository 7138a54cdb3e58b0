import { getRejectReason } from './scanRules';

const zone = { siteId: 'site', tagToken: 'current', archived: false };
const candidate = {
  method: 'qr',
  tokenScanned: 'current',
  scannedAt: new Date('2027-02-04T12:00:00Z'),
  receivedAt: new Date('2027-02-04T12:00:00Z'),
  zone,
  memberSiteIds: ['site'],
};

test.each([
  ['manual_not_allowed', { method: 'manual', zone: null }],
  ['unknown_code', { zone: null, memberSiteIds: [] }],
  ['stale_code', { tokenScanned: 'previous', zone: { ...zone, archived: true } }],
  ['zone_archived', { zone: { ...zone, archived: true }, memberSiteIds: [] }],
  ['not_assigned', { memberSiteIds: [], scannedAt: new Date(0) }],
])('%s takes precedence over the reasons after it', (expected, overrides) => {
  expect(getRejectReason({ ...candidate, ...overrides })).toBe(expected);
});

test.each([
  ['2027-02-01T11:59:59.999Z', 'clock'],
  ['2027-02-01T12:00:00.000Z', null],
  ['2027-02-04T12:10:00.000Z', null],
  ['2027-02-04T12:10:00.001Z', 'clock'],
])('scannedAt %s gives the reason %s', (scannedAt, expected) => {
  expect(getRejectReason({ ...candidate, scannedAt: new Date(scannedAt) })).toBe(expected);
});
