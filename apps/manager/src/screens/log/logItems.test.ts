import { buildScan } from '../../testSupport/fakeScanServer';
import { buildLogItems } from './logItems';

const rows = {
  scans: [
    buildScan('noon', { scannedAt: new Date('2027-01-09T17:00:00Z') }),
    buildScan('midnight', { scannedAt: new Date('2027-01-09T05:00:00Z') }),
    buildScan('before-midnight', { scannedAt: new Date('2027-01-09T04:59:59.999Z') }),
  ],
  rapidScanIds: [],
};

test("starts a day at midnight in the site's time zone", () => {
  const items = buildLogItems(rows, 'America/New_York');

  expect(items.map((item) => item.localDate ?? item.key)).toEqual([
    '2027-01-09',
    'noon',
    'midnight',
    '2027-01-08',
    'before-midnight',
  ]);
});

test('flags the first and the last row of each day', () => {
  const scanItems = buildLogItems(rows, 'America/New_York').filter((item) => item.type === 'scan');

  expect(scanItems.map(({ isFirst, isLast }) => [isFirst, isLast])).toEqual([
    [true, false],
    [false, true],
    [true, true],
  ]);
});
