import {
  createCleaner,
  createSite,
  createSupervisor,
  createZone,
  submitScan,
} from '../../dev/data/builders';
import { expect, getButton, getVisibleText, test } from '../support/browser/fixtures';
import { openDrawerEntry, signIn } from '../support/browser/managerApp';
import { closeSheetWith, openPicker, openSchedulesTab } from '../support/browser/scheduleSteps';
import {
  createGym,
  getInstantToday,
  getPushTokens,
  raiseAlerts,
  runSlotJobAt,
} from '../support/browser/siteFixtures';
import { getCard } from '../support/browser/siteScreens';
import { answerStandIn, tapPush } from '../support/browser/standInSteps';

function getRadio(page, name) {
  return page.getByRole('radio', { name, exact: true });
}

async function pickHour(page, fieldLabel, hour) {
  await openPicker(page, fieldLabel);
  await getRadio(page, `Hour ${hour}`).click();
  await closeSheetWith(page, 'Done');
}

async function openAlerts(page, account) {
  await signIn(page, account);
  await openDrawerEntry(page, 'Alerts');
}

async function raiseAlertsAtTwoSites() {
  const gym = await createGym();
  const { manager } = gym;
  const site = await createSite(manager, { name: 'Harbor Offices', timeZone: gym.site.timeZone });
  await raiseAlerts(gym);
  await raiseAlerts({
    manager,
    site,
    zones: [await createZone(manager, site, { name: 'Kitchen' })],
  });
  return gym;
}

test('acceptance check 7: a cleaning with no scan is missed at 12:26 and its push opens it', async ({
  page,
}) => {
  const gym = await createGym({ localHour: 10 });
  await openSchedulesTab(page, gym);
  await getButton(page, 'Add schedule').click();
  await page.getByRole('checkbox', { name: 'Saturday' }).click();
  await page.getByRole('checkbox', { name: 'Sunday' }).click();
  await pickHour(page, 'From', 10);
  await pickHour(page, 'To', 12);
  await getButton(page, 'Save schedule').click();
  await getButton(page, 'Turn on notifications').click();
  await answerStandIn(page, 'Notification permission', 'Allow');
  await expect(page.getByText('Every day, 10 AM–12 PM, every 2 hours, 1 zone')).toBeVisible();
  await expect.poll(() => getPushTokens(gym.manager)).toHaveLength(1);
  expect(await runSlotJobAt(gym.site, '12:25')).toEqual([]);

  const pushMessages = await runSlotJobAt(gym.site, '12:26');

  expect(pushMessages).toMatchObject([{ tokens: await getPushTokens(gym.manager) }]);
  await tapPush(page, pushMessages[0]);
  await expect(getVisibleText(page, 'Missed cleaning')).toBeVisible();
  await expect(page.getByText('Today · 10:00 AM – 12:00 PM')).toBeVisible();
});

test('acceptance check 8: a late upload of an 11:30 scan clears the alert', async ({ page }) => {
  const gym = await createGym();
  const cleaner = await createCleaner(gym.manager, [gym.site]);
  await raiseAlerts(gym, { windowStart: '10:00', windowEnd: '12:00' });
  await openAlerts(page, gym.manager);
  await getCard(page, 'Expected 10:00 AM – 12:00 PM').click();
  await expect(getVisibleText(page, 'Missed cleaning')).toBeVisible();

  await submitScan(cleaner, gym.zones[0], {
    scannedAt: getInstantToday(gym.site, '11:30').toISOString(),
  });

  await expect(page.getByText('Rosa Ortega scanned at 11:30 AM.')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByText('No open alerts')).toBeVisible();
});

test('the badge counts only the alerts raised since Alerts was last open', async ({ page }) => {
  const gym = await createGym();
  await raiseAlerts(gym, { windowStart: '02:00' });
  await signIn(page, gym.manager);
  await getButton(page, 'Open menu, 4 unread alerts').click();
  await getButton(page, 'Alerts, 4 unread alerts').click();
  await expect(getButton(page, 'Open menu')).toBeVisible();
  await openDrawerEntry(page, 'Sites');

  await raiseAlerts(gym, { windowStart: '10:00', windowEnd: '12:00' });

  await expect(getButton(page, 'Open menu, 1 unread alert')).toBeVisible();
});

test('an acknowledged alert moves to Acknowledged with its reason', async ({ page }) => {
  const { manager } = await raiseAlertsAtTwoSites();
  await openAlerts(page, manager);

  await getButton(page, 'Acknowledge Lobby, 8:00 – 10:00 AM').click();
  await getRadio(page, 'No access').click();
  await closeSheetWith(page, 'Mark as acknowledged');

  await expect(getRadio(page, 'Open · 1')).toBeVisible();
  await getRadio(page, 'Acknowledged').click();
  await expect(page.getByText('Acknowledged · No access')).toBeVisible();
  await expect(getCard(page, 'Kitchen')).toBeHidden();
});

test('Acknowledge all covers unloaded alerts and spares one that arrives meanwhile', async ({
  page,
}) => {
  const gym = await createGym({ zoneNames: [...'ABCDEFGHIJ'] });
  await raiseAlerts(gym, { windowStart: '00:00', windowEnd: '13:00', intervalMin: 15 });
  await openAlerts(page, gym.manager);
  await getButton(page, 'Acknowledge all').click();
  await expect(page.getByText('520 open alerts at all sites')).toBeVisible();
  await raiseAlerts({ ...gym, zones: [await createZone(gym.manager, gym.site)] });

  await closeSheetWith(page, 'Acknowledge 520 alerts');

  await expect(getRadio(page, 'Open · 1')).toBeVisible();
  await expect(getCard(page, 'Lobby')).toBeVisible();
});

test('Acknowledge all stays within the site filter', async ({ page }) => {
  const { manager } = await raiseAlertsAtTwoSites();
  await openAlerts(page, manager);
  await getButton(page, 'All sites').click();
  await getRadio(page, 'Gym North').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await getButton(page, 'Acknowledge all').click();
  await closeSheetWith(page, 'Mark as acknowledged');

  await getButton(page, 'Clear filters').click();
  await expect(getCard(page, 'Kitchen')).toBeVisible();
  await expect(getRadio(page, 'Open · 1')).toBeVisible();
});

test('scrolling loads the alerts beyond the first page', async ({ page }) => {
  const gym = await createGym();
  await raiseAlerts(gym, { windowStart: '01:00', intervalMin: 15 });
  await openAlerts(page, gym.manager);
  await expect(getRadio(page, 'Open · 36')).toBeVisible();
  await page.getByText('Expected 9:45 – 10:00 AM').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3_000);
    expect(await page.getByText('Expected 1:00 – 1:15 AM').count()).toBe(1);
  }).toPass();
});

test("a supervisor's list and badge cover only the assigned site", async ({ page }) => {
  const { manager, site } = await raiseAlertsAtTwoSites();
  await signIn(page, await createSupervisor(manager, [site]));
  await expect(getButton(page, 'Open menu, 1 unread alert')).toBeVisible();

  await openDrawerEntry(page, 'Alerts');

  await expect(getCard(page, 'Lobby')).toBeVisible();
  await expect(getRadio(page, 'Open · 1')).toBeVisible();
});
