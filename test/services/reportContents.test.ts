import { getLocalDate } from '@tidystamp/domain';
import { getPresetRange } from '@tidystamp/domain/reports';
import { unzipSync } from 'fflate';
import { REPORT_PAGE_SIZE } from '../../apps/manager/src/services/reportReads';
import {
  createCleaner,
  createSite,
  createSupervisor,
  createZone,
  submitScan,
} from '../../dev/data/builders';
import { createReportFixture } from '../support/backend/reportFixtures';
import { signInClient } from '../support/backend/serviceClients';
import { writeZoneRecords } from '../support/backend/zoneRecords';
import { extractPdfText } from '../support/pdf';
import { buildReportScan, buildReportSlot } from '../support/reportRecords';
import { readWorkbookRows } from '../support/reports';

const TIME_IN_RANGE = '2026-03-09T12:00-04:00';

function getCurrentWeek(site) {
  return getPresetRange('last7Days', getLocalDate(new Date(), site.timeZone));
}

test('a manual scan does not appear in the certificate', async () => {
  const { manager, site, zone, generateFile } = await createReportFixture();
  await submitScan(await createCleaner(manager, [site]), zone);
  await submitScan(await createCleaner(manager, [site], { name: 'Dan Weber' }), zone, {
    method: 'manual',
  });

  const { bytes } = await generateFile({ format: 'pdf', range: getCurrentWeek(site) });

  expect(extractPdfText(bytes)).toContain('Lobby Rosa Ortega QR');
  expect(extractPdfText(bytes)).not.toContain('Dan Weber');
});

test('a week with 3 scans exports a header row and 3 data rows', async () => {
  const { manager, site, zone, generateFile } = await createReportFixture();
  const cleaner = await createCleaner(manager, [site]);
  for (const method of ['qr', 'nfc', 'manual']) await submitScan(cleaner, zone, { method });

  const { bytes } = await generateFile({ format: 'xlsx', range: getCurrentWeek(site) });

  expect((await readWorkbookRows(bytes)).map((row) => row.slice(4))).toEqual([
    ['Method', 'Valid'],
    ['QR', 'Yes'],
    ['NFC', 'Yes'],
    ['manual', 'No'],
  ]);
});

test('a deleted site keeps the history of its archived zones and disabled members', async () => {
  const { manager, site, zone, generateFile } = await createReportFixture();
  const cleaner = await createCleaner(manager, [site]);
  await submitScan(cleaner, zone);
  await manager.callFunction('setMemberDisabled', { memberId: cleaner.member.id, disabled: true });
  await manager.callFunction('archiveSite', { siteId: site.id });

  const { bytes } = await generateFile({ format: 'pdf', range: getCurrentWeek(site) });

  expect(extractPdfText(bytes)).toContain('Lobby 0 0 1');
  expect(extractPdfText(bytes)).toContain('Lobby Rosa Ortega QR');
});

describe('across a DST change, only the scans from 00:00:00 to 23:59:59 site time', () => {
  let fixture;

  beforeAll(async () => {
    fixture = await createReportFixture();
    const instants = [
      '2026-03-04T23:59:59-05:00',
      '2026-03-05T00:00:00-05:00',
      '2026-03-11T23:59:59-04:00',
      '2026-03-12T00:00:00-04:00',
    ];
    await writeZoneRecords(
      'scans',
      fixture.zone,
      instants.map((instant) => buildReportScan(instant)),
    );
  });

  test('are in the workbook', async () => {
    const [, ...rows] = await readWorkbookRows(
      (await fixture.generateFile({ format: 'xlsx' })).bytes,
    );

    expect(rows.map((row) => row.slice(0, 2))).toEqual([
      ['2026-03-05', '00:00:00'],
      ['2026-03-11', '23:59:59'],
    ]);
  });

  test("are in the certificate's scan count and list", async () => {
    const text = extractPdfText((await fixture.generateFile({ format: 'pdf' })).bytes);

    expect(text).toContain('Lobby 0 0 2');
    expect(text.match(/Mar \d+ \d+:\d+ [AP]M/g)).toEqual(['Mar 5 12:00 AM', 'Mar 11 11:59 PM']);
  });
});

test('scans with equal timestamps across page boundaries each appear once', async () => {
  const { zone, generateFile } = await createReportFixture();
  const memberNames = Array.from({ length: REPORT_PAGE_SIZE + 5 }, (_, index) => `Member ${index}`);
  await writeZoneRecords(
    'scans',
    zone,
    memberNames.map((memberName) => buildReportScan(TIME_IN_RANGE, { memberName })),
  );

  const [, ...rows] = await readWorkbookRows((await generateFile({ format: 'xlsx' })).bytes);

  expect(rows.map((row) => row[3]).sort()).toEqual(memberNames.sort());
});

describe('night shifts at both ends of the range', () => {
  let text;

  beforeAll(async () => {
    const { zone, generateFile } = await createReportFixture();
    const firstScan = buildReportScan('2026-03-05T00:30-05:00', { memberName: 'First night' });
    const lastScan = buildReportScan('2026-03-12T00:30-04:00', { memberName: 'Last night' });
    const repeatedScan = buildReportScan('2026-03-12T00:40-04:00', { memberName: 'Repeated' });
    const buildDoneSlot = (dueStart, { id, scannedAt }) =>
      buildReportSlot(dueStart, 'done', { scanId: id, scannedAt });
    await writeZoneRecords('scans', zone, [firstScan, lastScan, repeatedScan]);
    await writeZoneRecords('slots', zone, [
      buildDoneSlot('2026-03-04T23:00-05:00', firstScan),
      buildDoneSlot('2026-03-11T23:00-04:00', lastScan),
    ]);
    text = extractPdfText((await generateFile({ format: 'pdf' })).bytes);
  });

  test('count on the day they start, and their scans by calendar date', () => {
    expect(text).toContain('Lobby 1 0 1 100%');
  });

  test('list the scan that completed the last night apart', () => {
    expect(text.match(/First night|Last night|Repeated|After midnight/g)).toEqual([
      'First night',
      'After midnight',
      'Last night',
    ]);
  });
});

test('several sites make one zip, with distinct files for equal site names', async () => {
  const { manager, site, generateFile } = await createReportFixture();
  const secondSite = await createSite(manager, { name: site.name, timeZone: 'Europe/Madrid' });
  await writeZoneRecords('scans', await createZone(manager, secondSite), [
    buildReportScan(TIME_IN_RANGE),
  ]);

  const archive = await generateFile({ format: 'xlsx', sites: [site, secondSite] });

  const entries = unzipSync(archive.bytes);
  const workbooks = await Promise.all(Object.values(entries).map(readWorkbookRows));
  expect(archive.fileName).toBe('Cleaning logs - 2026-03-05 to 2026-03-11.zip');
  expect(Object.keys(entries)).toEqual([
    'Cleaning log - Gym North - 2026-03-05 to 2026-03-11.xlsx',
    'Cleaning log - Gym North - 2026-03-05 to 2026-03-11 (2).xlsx',
  ]);
  expect(workbooks.map((rows) => rows.map((row) => row[1]))).toEqual([
    ['Time (New York)'],
    ['Time (Madrid)', '17:00:00'],
  ]);
});

test('a supervisor gets the certificate of an assigned site', async () => {
  const { manager, site, generateFile } = await createReportFixture();
  const app = await signInClient(await createSupervisor(manager, [site]));

  const { bytes } = await generateFile({ format: 'pdf' }, { app });

  expect(extractPdfText(bytes)).toContain('Brightside Cleaning');
});

test('a supervisor is refused the report of another site', async () => {
  const { manager, generateFile } = await createReportFixture();
  const assignedSite = await createSite(manager, { name: 'Harbor Offices' });
  const app = await signInClient(await createSupervisor(manager, [assignedSite]));

  await expect(generateFile({ format: 'xlsx' }, { app })).rejects.toMatchObject({
    code: 'permission-denied',
  });
});
