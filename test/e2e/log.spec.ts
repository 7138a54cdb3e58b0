import { formatTime, getLocalDate } from '@tidystamp/domain';
import { subHours } from 'date-fns/subHours';
import { orderBy, range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { buildScan } from '../../apps/manager/src/testSupport/fakeScanServer';
import { createCleaner, createSchedule, createZone, submitScan } from '../../dev/data/builders';
import { writeScans } from '../../dev/data/writeHistory';
import { pressCalendarDay } from '../support/browser/calendar';
import {
  expect,
  getButton,
  getVisibleText,
  restartOffline,
  test,
  waitUntilStored,
} from '../support/browser/fixtures';
import {
  getScanRows,
  openLog,
  openMemberScans,
  selectFilterOption,
} from '../support/browser/logScreens';
import { signIn } from '../support/browser/managerApp';
import { createStaffedSite, getIsoTimeAgo } from '../support/browser/siteFixtures';
import { expectListTitles, listRowTitles } from '../support/browser/virtualLists';

const DAY_MINUTES = 24 * 60;

async function openEmptyLog(page) {
  const fixture = await createStaffedSite();
  await signIn(page, fixture.manager);
  await openLog(page);
  await expect(getVisibleText(page, 'No scans yet')).toBeVisible();
  return fixture;
}

function buildStoredScan(zone, member, scannedAt, receivedAt) {
  const { orgId, siteId, id: zoneId, name: zoneName } = zone;
  const references = { orgId, siteId, zoneId, zoneName, memberId: member.id };
  return buildScan(randomUUID(), { ...references, scannedAt, receivedAt });
}

/** Scans with unique titles. Every seven share a timestamp, so ties cross the page boundaries. */
function buildTiedScans({ zone, cleaner }, namePrefix, scanCount, receivedAt) {
  const now = new Date();
  return range(scanCount).map((index) => {
    const scannedAt = subHours(now, 1 + 3 * Math.floor(index / 7));
    const scan = buildStoredScan(zone, cleaner.member, scannedAt, receivedAt ?? scannedAt);
    return { ...scan, zoneName: `${namePrefix} ${index}` };
  });
}

function listExpectedTitles(scans) {
  return orderBy(scans, ['scannedAt', 'id'], ['desc', 'desc']).map((scan) => scan.zoneName);
}

function scrollLogToTop(page) {
  return page.getByTestId('scan-log').evaluate((element) => (element.scrollTop = 0));
}

async function selectDate(page, localDate) {
  await getButton(page, 'Any date').click();
  await pressCalendarDay(page, localDate);
  await getButton(page, 'Apply').click();
}

test('acceptance check 4: an NFC scan appears in the open Log without a refresh', async ({
  page,
}) => {
  const { site, zone, cleaner } = await openEmptyLog(page);
  const scannedAt = new Date();

  await submitScan(cleaner, zone, { method: 'nfc', scannedAt: scannedAt.toISOString() });

  const expectedText = `LobbyRosa Ortega${formatTime(scannedAt, site.timeZone, 'en')}NFC`;
  await expect(getScanRows(page)).toHaveText([expectedText]);
});

test('acceptance check 6: a replayed clientScanId gives one row', async ({ page }) => {
  const { manager, site, zone, cleaner } = await openEmptyLog(page);
  const kitchen = await createZone(manager, site, { name: 'Kitchen' });
  const clientScanId = randomUUID();

  await submitScan(cleaner, zone, { clientScanId });
  await submitScan(cleaner, zone, { clientScanId });
  // The later scan shows that the Log has received everything before it.
  await submitScan(cleaner, kitchen);

  await expect.poll(() => listRowTitles(getScanRows(page))).toEqual(['Kitchen', 'Lobby']);
});

test('paging loses and repeats no row while live and late scans arrive', async ({ page }) => {
  const fixture = await createStaffedSite();
  const scans = buildTiedScans(fixture, 'Room', 125);
  await writeScans(scans);
  await signIn(page, fixture.manager);
  await openLog(page);
  await expectListTitles(getScanRows(page), listExpectedTitles(scans), { rowLimit: 40 });

  for (const [zoneName, ageMinutes] of [
    ['Live', 0],
    ['Late, loaded', 15 * 60],
    ['Late, not loaded', 2 * DAY_MINUTES],
  ]) {
    const zone = await createZone(fixture.manager, fixture.site, { name: zoneName });
    const scannedAt = getIsoTimeAgo(ageMinutes);
    await submitScan(fixture.cleaner, zone, { scannedAt });
    scans.push({ zoneName, scannedAt: new Date(scannedAt) });
  }

  await scrollLogToTop(page);
  await expectListTitles(getScanRows(page), listExpectedTitles(scans));
});

test("a burst over the listener's limit, received while offline, appears whole", async ({
  page,
  context,
}) => {
  const fixture = await openEmptyLog(page);
  const scans = buildTiedScans(fixture, 'Queued', 60, new Date());
  await context.setOffline(true);
  await expect(page.getByText(/^Offline/).filter({ visible: true })).toBeVisible();

  await writeScans(scans);
  await context.setOffline(false);

  await expectListTitles(getScanRows(page), listExpectedTitles(scans));
});

test('zone, member and date filters combine and stay live', async ({ page }) => {
  const { manager, site, zone: lobby, cleaner: rosa } = await createStaffedSite();
  const kitchen = await createZone(manager, site, { name: 'Kitchen' });
  const dan = await createCleaner(manager, [site], { name: 'Dan Weber' });
  async function submitScansWithOneMatch() {
    await submitScan(dan, lobby);
    await submitScan(rosa, kitchen);
    await submitScan(rosa, lobby, { scannedAt: getIsoTimeAgo(DAY_MINUTES) });
    await submitScan(rosa, lobby, { method: 'nfc' });
  }
  await submitScansWithOneMatch();
  await signIn(page, manager);
  await openLog(page);

  await selectFilterOption(page, 'All zones', 'Lobby');
  await expect(getScanRows(page)).toHaveCount(3);
  await selectFilterOption(page, 'Everyone', 'Rosa Ortega');
  await expect(getScanRows(page)).toHaveCount(2);
  await selectDate(page, getLocalDate(new Date(), site.timeZone));
  await expect(getScanRows(page)).toHaveText([/NFC/]);

  await submitScansWithOneMatch();
  await expect(getScanRows(page)).toHaveText([/NFC/, /NFC/]);
});

test('a Log filtered to one zone marks earlier rapid scans', async ({ page }) => {
  const { manager, site, zone: lobby, cleaner } = await createStaffedSite();
  const kitchen = await createZone(manager, site, { name: 'Kitchen' });
  const sauna = await createZone(manager, site, { name: 'Sauna' });
  const scannedAt = subHours(new Date(), 48);
  const rapidScans = [lobby, kitchen, sauna].map((zone) =>
    buildStoredScan(zone, cleaner.member, scannedAt, scannedAt),
  );
  // The newer scans keep the rapid ones out of the listener.
  await writeScans([...rapidScans, ...buildTiedScans({ zone: kitchen, cleaner }, 'Kitchen', 25)]);
  await signIn(page, manager);
  await openLog(page);

  await selectFilterOption(page, 'All zones', 'Lobby');

  await expect(getScanRows(page)).toHaveText([/3\+ zones in 30 seconds/]);
});

test('the scan sheet names the cleaning that the scan completed', async ({ page }) => {
  const { manager, zone, cleaner } = await openEmptyLog(page);
  await createSchedule(manager, [zone], { intervalMin: null });
  await submitScan(cleaner, zone);

  await getScanRows(page).click();

  await expect(page.getByRole('dialog')).toContainText('Completed the 8:00 AM – 6:00 PM cleaning.');
});

test('an offline restart shows the cached Log, which completes on reconnecting', async ({
  page,
  context,
}) => {
  const { manager, site, zone, cleaner } = await createStaffedSite();
  await submitScan(cleaner, zone);
  await signIn(page, manager);
  await openLog(page);
  await waitUntilStored(page, 'scanLog');
  await restartOffline(page);
  await submitScan(cleaner, await createZone(manager, site, { name: 'Kitchen' }));

  await openLog(page);
  await expect(getScanRows(page)).toHaveText([/^Lobby/]);

  await context.setOffline(false);
  await expect.poll(() => listRowTitles(getScanRows(page))).toEqual(['Kitchen', 'Lobby']);
});

test("a member's scans include a code that belongs to no site", async ({ page }) => {
  const { manager, zone, cleaner } = await createStaffedSite();
  await submitScan(cleaner, zone, { tokenScanned: 'UnknownLabel0123456789' });
  await signIn(page, manager);

  await openMemberScans(page, 'Rosa Ortega');

  await expect(getScanRows(page)).toHaveText([/Not counted: unknown label/]);
});
