import { buildTagUri } from '@tidystamp/domain';
import { unzipSync } from 'fflate';
import {
  createCleaner,
  createManager,
  createSite,
  createZone,
  submitScan,
} from '../../dev/data/builders';
import { writeZoneRecords } from '../support/backend/zoneRecords';
import { downloadFile } from '../support/browser/downloadFile';
import { expect, getButton, test } from '../support/browser/fixtures';
import { openDrawerEntry, signIn } from '../support/browser/managerApp';
import { openCard, selectMenuEntry } from '../support/browser/siteScreens';
import { decodeQrCodes, extractPdfText, renderPdfPages } from '../support/pdf';
import { buildReportScan } from '../support/reportRecords';
import { readWorkbookRows } from '../support/reports';

async function createScannedSite() {
  const manager = await createManager();
  const site = await createSite(manager);
  await submitScan(await createCleaner(manager, [site]), await createZone(manager, site));
  return { manager, site };
}

async function openReports(page, account) {
  await signIn(page, account);
  await openDrawerEntry(page, 'Reports');
}

test('an English app shares a Spanish certificate with a readable name', async ({ page }) => {
  await openReports(page, (await createScannedSite()).manager);

  await page.getByRole('radio', { name: 'Español' }).click();
  const { fileName, bytes } = await downloadFile(getButton(page, 'Create and share'));

  expect(fileName).toMatch(/^Certificado de limpieza - Gym North - [\d-]{10} a [\d-]{10}\.pdf$/);
  expect(extractPdfText(bytes)).toMatch(/Por zona[^]*Lobby Rosa Ortega QR/);
});

test('All sites shares one zip with a certificate for each site', async ({ page }) => {
  const { manager } = await createScannedSite();
  await createSite(manager, { name: 'Harbor Offices' });
  await openReports(page, manager);

  await getButton(page, 'Site: Gym North').click();
  await page.getByRole('radio', { name: 'All sites' }).click();
  const { bytes } = await downloadFile(getButton(page, 'Create and share'));

  expect(Object.values(unzipSync(bytes)).map(extractPdfText)).toEqual([
    expect.stringMatching(/Gym North[^]*Rosa Ortega/),
    expect.stringMatching(/Harbor Offices[^]*No cleanings recorded/),
  ]);
});

test("on a phone in New York, a Tokyo site's last month follows Tokyo time", async ({ page }) => {
  const manager = await createManager();
  const zone = await createZone(manager, await createSite(manager, { timeZone: 'Asia/Tokyo' }));
  const instants = [
    '2026-02-28T23:59:59+09:00',
    '2026-03-01T00:00:00+09:00',
    '2026-03-31T23:59:59+09:00',
    '2026-04-01T00:00:00+09:00',
  ];
  await writeZoneRecords(
    'scans',
    zone,
    instants.map((instant) => buildReportScan(instant)),
  );
  // It is still March 31 in New York.
  await page.clock.setSystemTime(new Date('2026-04-01T01:00+09:00'));
  await openReports(page, manager);

  await page.getByRole('radio', { name: 'Last month' }).click();
  await page.getByRole('radio', { name: 'Excel log' }).click();
  const { bytes } = await downloadFile(getButton(page, 'Create and share'));

  expect((await readWorkbookRows(bytes)).map((row) => row.slice(0, 2))).toEqual([
    ['Date', 'Time (Tokyo)'],
    ['2026-03-01', '00:00:00'],
    ['2026-03-31', '23:59:59'],
  ]);
});

test('a connection lost during the read gives an error and no file', async ({ page }) => {
  await openReports(page, (await createScannedSite()).manager);
  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  await page.route(/:runQuery/, (route) => route.abort());

  await getButton(page, 'Create and share').click();

  await expect(page.getByText("We can't reach Tidystamp.")).toBeVisible();
  expect(downloads).toEqual([]);
});

test('Print labels prints only the selected zones', async ({ page }) => {
  const { manager, site } = await createScannedSite();
  const selectedZones = [
    await createZone(manager, site, { name: 'Kitchen' }),
    await createZone(manager, site, { name: 'Studio' }),
  ];
  await signIn(page, manager);
  await openCard(page, 'Gym North');
  await selectMenuEntry(page, 'Print all labels');

  await getButton(page, 'Zones at Gym North: All 3 zones').click();
  await page.getByRole('checkbox', { name: 'Lobby' }).click();
  await getButton(page, 'Done').click();
  const { bytes } = await downloadFile(getButton(page, 'Print / Share 2 labels'));

  expect(renderPdfPages(bytes).flatMap(decodeQrCodes).sort()).toEqual(
    selectedZones.map((zone) => buildTagUri(zone.tagToken)).sort(),
  );
});
