import {
  buildCertificateRecords,
  buildReportScan,
  buildReportSlot,
  buildReportZone,
} from '../../../../test/support/reportRecords';
import { summarizeReport } from './reportSummary';

const MORNING = '2027-01-04T10:00Z';

function summarizeRecords(records, now = '2027-01-09T12:00Z') {
  return summarizeReport(buildCertificateRecords(records), new Date(now));
}

test('counts done slots, missed slots and valid scans for each zone, in name order', () => {
  const summary = summarizeRecords({
    zones: [buildReportZone('Room 10'), buildReportZone('Room 2')],
    slots: [
      buildReportSlot(MORNING, 'done', { zoneId: 'Room 2' }),
      buildReportSlot(MORNING, 'missed', { zoneId: 'Room 10' }),
    ],
    scans: [
      buildReportScan(MORNING, { zoneId: 'Room 2' }),
      buildReportScan(MORNING, { zoneId: 'Room 2' }),
      buildReportScan(MORNING, { zoneId: 'Room 10', valid: false }),
    ],
  });

  expect(summary.zones).toEqual([
    { name: 'Room 2', doneCount: 1, missedCount: 0, scanCount: 2 },
    { name: 'Room 10', doneCount: 0, missedCount: 1, scanCount: 0 },
  ]);
});

test('a pending slot counts as neither done nor missed', () => {
  const summary = summarizeRecords(
    { slots: [buildReportSlot(MORNING, 'pending')] },
    '2027-01-04T12:25Z',
  );

  expect(summary).toMatchObject({ doneCount: 0, missedCount: 0, pendingCount: 1 });
});

test('an overdue pending slot counts as missed', () => {
  const summary = summarizeRecords(
    { slots: [buildReportSlot(MORNING, 'pending')] },
    '2027-01-04T12:26Z',
  );

  expect(summary).toMatchObject({ missedCount: 1, pendingCount: 0 });
});

test('lists an archived zone only when it has history, even just a missed slot', () => {
  const summary = summarizeRecords({
    zones: [
      buildReportZone('Attic', { archived: true }),
      buildReportZone('Lobby', { archived: true }),
    ],
    slots: [buildReportSlot(MORNING, 'missed')],
  });

  expect(summary.zones.map((zone) => zone.name)).toEqual(['Lobby']);
});

test('the scans of a renamed zone carry its current name', () => {
  const summary = summarizeRecords({ scans: [buildReportScan(MORNING, { zoneName: 'Hall' })] });

  expect(summary.scans[0].zoneName).toBe('Lobby');
});

test('groups missed slots by date, zone and reason', () => {
  const summary = summarizeRecords({
    zones: [buildReportZone('Lobby'), buildReportZone('Gym')],
    slots: [
      buildReportSlot('2027-01-05T08:00Z', 'missed'),
      buildReportSlot('2027-01-04T14:00Z', 'missed'),
      buildReportSlot('2027-01-04T12:00Z', 'missed', { missReason: 'no_access' }),
      buildReportSlot('2027-01-04T10:00Z', 'missed', { missReason: 'no_access' }),
      buildReportSlot('2027-01-04T16:00Z', 'missed', { zoneId: 'Gym' }),
    ],
  });

  const rows = summary.missedSlotGroups.map((group) => [
    group.localDate,
    group.zoneName,
    group.missReason,
    group.slots.map((slot) => slot.dueStart.getUTCHours()),
  ]);
  expect(rows).toEqual([
    ['2027-01-04', 'Gym', null, [16]],
    ['2027-01-04', 'Lobby', 'no_access', [10, 12]],
    ['2027-01-04', 'Lobby', null, [14]],
    ['2027-01-05', 'Lobby', null, [8]],
  ]);
});
