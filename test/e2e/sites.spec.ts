import { addDays } from 'date-fns/addDays';
import { subHours } from 'date-fns/subHours';
import {
  createCleaner,
  createManager,
  createSchedule,
  createSite,
  createZone,
  runSlotJobNow,
  submitScan,
} from '../../dev/data/builders';
import { backend } from '../../dev/data/directCalls';
import { findTimeZoneAtHour } from '../../dev/data/findTimeZone';
import { downloadFile } from '../support/browser/downloadFile';
import {
  expect,
  getButton,
  getVisibleText,
  restartOffline,
  test,
  waitUntilStored,
} from '../support/browser/fixtures';
import { signIn } from '../support/browser/managerApp';
import { createGym, createStaffedSite } from '../support/browser/siteFixtures';
import { confirmDialog, getCard, openCard, selectMenuEntry } from '../support/browser/siteScreens';
import { decodeQrCodes, extractPdfText, renderPdfPages } from '../support/pdf';

test('acceptance check 1: the first site replaces the prompt and has 0 zones', async ({ page }) => {
  await signIn(page, await createManager());
  await expect(page.getByText('Create your first site')).toBeVisible();

  await getButton(page, 'Add site').click();
  await page.getByLabel('Site name').fill('Gym North');
  await getButton(page, 'Save site').click();

  await expect(getCard(page, 'Gym North')).toContainText('0 zones');
});

test("acceptance check 2: the label PDF has the zone's name and a code of its tag URI", async ({
  page,
}) => {
  const { manager, zone } = await createStaffedSite();
  await signIn(page, manager);
  await openCard(page, 'Gym North');
  await openCard(page, 'Lobby');

  const { bytes } = await downloadFile(getButton(page, 'Print / Share PDF'));

  expect(renderPdfPages(bytes).flatMap(decodeQrCodes)).toEqual([`tidystamp://z/${zone.tagToken}`]);
  expect(extractPdfText(bytes)).toContain('Lobby');
});

test('acceptance check 9: after Regenerate code, the old token is stale_code', async ({ page }) => {
  const { manager, zone, cleaner } = await createStaffedSite();
  await signIn(page, manager);
  await openCard(page, 'Gym North');
  await openCard(page, 'Lobby');
  await getButton(page, 'Regenerate code').click();
  await confirmDialog(page, 'Regenerate code');
  await expect(page.getByText('New code ready.')).toBeVisible();

  const verdict = await submitScan(cleaner, zone);

  expect(verdict).toEqual({ valid: false, rejectReason: 'stale_code' });
  await expect(getVisibleText(page, 'Not counted: old label')).toBeVisible();
});

test('Sites follows each change made on another phone', async ({ page }) => {
  const { manager, site, zone, cleaner } = await createStaffedSite();
  const card = getCard(page, 'Gym North');
  await signIn(page, manager);
  await expect(card).toContainText('No schedule');

  const kitchen = await createZone(manager, site, { name: 'Kitchen' });
  await expect(card).toContainText('2 zones');

  await createSchedule(manager, [zone], { intervalMin: null });
  await expect(card).toContainText('On track');

  await submitScan(cleaner, zone);
  await expect(card).toContainText('1 scan today');
  await expect(getVisibleText(page, '1 of 1')).toBeVisible();
  await expect(page.getByText('Lobby, Gym North, by Rosa')).toBeVisible();

  await createSchedule(manager, [kitchen], { windowEnd: '10:00' }, subHours(new Date(), 8));
  await runSlotJobNow();
  await expect(card).toContainText('1 missed');

  const { docs } = await backend.database.slots.where('zoneId', '==', kitchen.id).get();
  await manager.callFunction('acknowledgeAlerts', { slotIds: docs.map(({ id }) => id) });
  await expect(card).toContainText('1 acknowledged');
});

test('Sites and Zones both keep a night shift in view after midnight', async ({ page }) => {
  const { manager, site, zones } = await createGym({ localHour: 1 });
  const nightShift = {
    windowStart: '22:00',
    windowEnd: '06:00',
    endsNextDay: true,
    intervalMin: null,
  };
  await createSchedule(manager, zones, nightShift, subHours(new Date(), 6));
  await submitScan(await createCleaner(manager, [site]), zones[0]);
  const daySite = await createSite(manager, { name: 'Harbor', timeZone: findTimeZoneAtHour(3) });
  await createSchedule(manager, [await createZone(manager, daySite, { name: 'Kitchen' })]);

  await signIn(page, manager);

  await expect(getVisibleText(page, '1 of 7')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Scheduled cleanings: 2. Done: 1.' })).toBeVisible();
  await openCard(page, 'Gym North');
  await expect(page.getByRole('img', { name: '1 done, 1 later' })).toBeVisible();
});

test("offline the morning after, Sites shows yesterday's counts as yesterday's", async ({
  page,
}) => {
  const { manager, zone, cleaner } = await createStaffedSite();
  await createSchedule(manager, [zone], { intervalMin: null });
  await submitScan(cleaner, zone);
  await signIn(page, manager);
  await waitUntilStored(page, 'validScanCount');
  await waitUntilStored(page, 'summary');

  await page.clock.setSystemTime(addDays(new Date(), 1));
  await restartOffline(page);

  await expect(getVisibleText(page, 'Yesterday, all sites')).toBeVisible();
  await expect(getCard(page, 'Gym North')).toContainText('1 zone · 1 scan on');
});

test('archiving a zone from its form returns to a site without it', async ({ page }) => {
  await signIn(page, (await createStaffedSite()).manager);
  await openCard(page, 'Gym North');
  await openCard(page, 'Lobby');
  await selectMenuEntry(page, 'Edit zone');
  await page.getByLabel('Zone name').fill('Unsaved name');

  await getButton(page, 'Archive zone').click();
  await confirmDialog(page, 'Archive zone');

  await expect(getButton(page, 'Add zone')).toBeVisible();
  await expect(getCard(page, 'Lobby')).toBeHidden();
});

test('deleting a site returns to Sites without it', async ({ page }) => {
  await signIn(page, (await createStaffedSite()).manager);
  await openCard(page, 'Gym North');

  await selectMenuEntry(page, 'Delete site');
  await confirmDialog(page, 'Delete site');

  await expect(getVisibleText(page, 'Create your first site')).toBeVisible();
});
