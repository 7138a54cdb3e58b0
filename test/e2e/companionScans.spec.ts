import { buildTagUri, formatTime } from '@tidystamp/domain';
import { listRecords } from '@tidystamp/functions/database/reads';
import { startOfMinute } from 'date-fns/startOfMinute';
import { subMinutes } from 'date-fns/subMinutes';
import { createCleaner, createManager, createSite, createZone } from '../../dev/data/builders';
import { backend } from '../../dev/data/directCalls';
import { openAccessLink, scanZone, signInCleaner, test } from '../support/browser/companionApp';
import { expect, getButton, restartOffline, waitUntilStored } from '../support/browser/fixtures';
import { openLog } from '../support/browser/logScreens';
import { signIn } from '../support/browser/managerApp';
import { openCard } from '../support/browser/siteScreens';
import { answerStandIn, getStandIn } from '../support/browser/standInSteps';

async function createCompany() {
  const manager = await createManager();
  const site = await createSite(manager);
  const zone = await createZone(manager, site, { name: 'East wing' });
  return { manager, site, zone, cleaner: await createCleaner(manager, [site]) };
}

function listScans(site) {
  return listRecords(backend.database.scans.where('siteId', '==', site.id));
}

test('scans made offline reach the Log with their own times after a restart', async ({
  page,
  companionPage,
}) => {
  const { manager, site, cleaner } = await createCompany();
  const scans = [];
  for (const [name, ageMinutes] of Object.entries({ Lobby: 50, Kitchen: 35, Stairs: 20 })) {
    scans.push({
      zone: await createZone(manager, site, { name }),
      scannedAt: startOfMinute(subMinutes(new Date(), ageMinutes)),
    });
  }
  await signIn(page, manager);
  await openLog(page);
  await signInCleaner(companionPage, cleaner);
  await waitUntilStored(companionPage, 'Stairs');

  await companionPage.context().setOffline(true);
  for (const { zone, scannedAt } of scans) {
    await companionPage.clock.setSystemTime(scannedAt);
    await scanZone(companionPage, zone);
    await getButton(companionPage, 'Done').click();
  }
  await companionPage.clock.setSystemTime(new Date());
  await restartOffline(companionPage);
  await expect(companionPage.getByText('Offline. 3 scans will be sent')).toBeVisible();
  await companionPage.context().setOffline(false);

  await expect(page.getByTestId('scan-row')).toHaveCount(3);
  for (const { zone, scannedAt } of scans) {
    const scanRow = page.getByTestId('scan-row').filter({ hasText: zone.name });
    await expect(scanRow).toContainText(formatTime(scannedAt, site.timeZone, 'en'));
  }
});

test('a zone is named after an offline restart', async ({ page }) => {
  const { zone, cleaner } = await createCompany();
  await signInCleaner(page, cleaner);
  await waitUntilStored(page, zone.name);
  await restartOffline(page);

  await scanZone(page, zone);

  await expect(page.getByText('East wing cleaned')).toBeVisible();
  await expect(page.getByText('Saved on this phone')).toBeVisible();
});

test('a tag written in the manager app reads back as the same URI in the companion', async ({
  page,
  companionPage,
}) => {
  const { manager, site, zone, cleaner } = await createCompany();
  await signIn(page, manager);
  await openCard(page, site.name);
  await openCard(page, zone.name);
  await getButton(page, 'Write NFC tag').click();
  const [writtenUri] = (await getStandIn(page, 'NFC antenna').innerText()).match(/tidystamp:\S+/);
  await answerStandIn(page, 'NFC antenna', 'Blank tag');
  await expect(page.getByText('Tag written')).toBeVisible();

  await signInCleaner(companionPage, cleaner);
  await getButton(companionPage, 'Scan zone').click();
  await getButton(companionPage, 'Tap an NFC tag instead').click();
  await answerStandIn(companionPage, 'NFC reader', `${zone.name} · ${site.name}`);

  await expect(companionPage.getByText('Sent to your manager')).toBeVisible();
  const [{ method, tokenScanned }] = await listScans(site);
  expect([method, buildTagUri(tokenScanned)]).toEqual(['nfc', writtenUri]);
});

test('a scan refused by a revocation uploads after a new link opens in the running app', async ({
  page,
}) => {
  const { manager, site, zone, cleaner } = await createCompany();
  const memberId = cleaner.member.id;
  await signInCleaner(page, cleaner);
  await page.context().setOffline(true);
  await scanZone(page, zone);
  await manager.callFunction('revokeMemberAccess', { memberId });
  await page.context().setOffline(false);
  await expect(page.getByText('Your manager canceled this link.')).toBeVisible();

  await openAccessLink(page, await manager.callFunction('createMemberInvite', { memberId }));

  await expect.poll(() => listScans(site)).toMatchObject([{ memberId, valid: true }]);
});

test("the camera stand-in offers the emulator's labels", async ({ page }) => {
  const { site, zone, cleaner } = await createCompany();
  await signInCleaner(page, cleaner);
  await getButton(page, 'Scan zone').click();

  await getButton(page, `${zone.name} · ${site.name}`).click();

  await expect(page.getByText('Sent to your manager')).toBeVisible();
});
