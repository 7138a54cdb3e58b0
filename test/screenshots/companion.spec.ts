import { buildTagUri, LANGUAGES } from '@tidystamp/domain';
import { addHours } from 'date-fns/addHours';
import { subHours } from 'date-fns/subHours';
import {
  createCleaner,
  createManager,
  createSchedule,
  createSite,
  createZone,
  submitScan,
} from '../../dev/data/builders';
import { drawIssuePhoto } from '../../dev/data/drawIssuePhoto';
import { findTimeZoneAtHour } from '../../dev/data/findTimeZone';
import { captureScreen } from '../support/browser/captureScreen';
import {
  choosePhotos,
  COMPANION_URL,
  getCompanionTranslator,
  openAccessLink,
  presentPayload,
  scanZone,
  signInCleaner,
} from '../support/browser/companionApp';
import { getButton, getVisibleText, test } from '../support/browser/fixtures';
import { LONG_ZONE_NAME } from '../support/browser/longNames';

const ZONE_TYPES_BY_NAME = {
  Lobby: 'lobby',
  'Restroom 1': 'restroom',
  'Locker room': 'locker_room',
  'Break room': 'break_room',
  Kitchen: 'kitchen',
  [LONG_ZONE_NAME]: 'restroom',
};

/** A gym at 14:xx with zones that are due, later, missed and unscheduled. */
async function createCompany(language) {
  const manager = await createManager();
  const timeZone = findTimeZoneAtHour(14);
  const gym = await createSite(manager, { timeZone, address: '120 Example Avenue' });
  const court = await createSite(manager, { timeZone, name: 'Maple Court' });
  const cleaner = await createCleaner(manager, [gym, court], { language });
  const zones = [];
  for (const [name, type] of Object.entries(ZONE_TYPES_BY_NAME)) {
    zones.push(await createZone(manager, gym, { name, type }));
  }
  const entrance = await createZone(manager, court, { name: 'Entrance' });
  await createZone(manager, court, { name: LONG_ZONE_NAME, type: 'restroom' });

  const createdAt = subHours(new Date(), 12);
  for (const [scheduledZones, windowStart, windowEnd] of [
    [zones.slice(0, 3), '12:00', '18:00'],
    [[zones[3]], '18:00', '20:00'],
    [[zones[4]], '08:00', '10:00'],
  ]) {
    await createSchedule(
      manager,
      scheduledZones,
      { windowStart, windowEnd, intervalMin: 120 },
      createdAt,
    );
  }
  for (const zone of [...zones.slice(0, 3), entrance]) {
    await submitScan(cleaner, zone, { scannedAt: subHours(new Date(), 2).toISOString() });
  }
  return { manager, cleaner, zones };
}

for (const language of LANGUAGES) {
  const t = getCompanionTranslator(language);

  const pressButton = (page, textKey) => getButton(page, t(textKey)).click();
  const openTab = (page, area) => page.getByRole('tab', { name: t(`${area}.title`) }).click();

  async function captureState(page, stateName, expectedTextKey) {
    if (expectedTextKey) await getVisibleText(page, t(expectedTextKey)).first().waitFor();
    await captureScreen(page, `companion/${stateName}`, language);
  }

  async function captureResult(page, zone, stateName, expectedTextKey) {
    await scanZone(page, zone, language);
    await captureState(page, `result-${stateName}`, expectedTextKey);
    await pressButton(page, 'common:actions.done');
  }

  test(`companion sign-in and empty states (${language})`, async ({ page }) => {
    const manager = await createManager();
    await page.goto(COMPANION_URL);
    await page.getByRole('radio').nth(LANGUAGES.indexOf(language)).click();
    await captureState(page, 'welcome');
    await pressButton(page, 'signIn.scanLink');
    await captureState(page, 'link-scanner', 'signIn.scannerInstruction');
    await presentPayload(page, `#member=${'A'.repeat(32)}`);
    await captureState(page, 'welcome-failure', 'signIn.failures.invite_not_found');

    const heldRequest = new Promise((resolve) => page.route(/getMemberAssignments/, resolve));
    await openAccessLink(page, await createCleaner(manager, [], { language }));
    await captureState(page, 'today-loading', 'today.scanZone');
    await (await heldRequest).abort();
    await captureState(page, 'today-error', 'today.notLoaded.title');
    await page.unrouteAll();
    await page.reload();
    await captureState(page, 'today-no-sites', 'today.noSites.title');

    for (const permission of ['blocked', 'requestable']) {
      await page.evaluate(
        (value) => localStorage.setItem('standIn:cameraPermission', value),
        permission,
      );
      await pressButton(page, 'today.scanZone');
      await captureState(page, `scanner-${permission}`, `scanner.camera.${permission}.title`);
      await page.reload();
    }

    await openTab(page, 'history');
    await captureState(page, 'history-empty', 'history.emptyTitle');
    await openTab(page, 'settings');
    await captureState(page, 'settings', 'settings.language');
    await openAccessLink(page, await createCleaner(manager, [], { name: 'Dan Weber' }));
    await captureState(page, 'switch-member', 'signIn.switchMessage');
  });

  test(`companion scanning (${language})`, async ({ page, context }) => {
    const { manager, cleaner, zones } = await createCompany(language);
    await signInCleaner(page, cleaner);
    await pressButton(page, 'today.scanZone');
    await captureState(page, 'scanner', 'scanner.instruction');
    await presentPayload(page, 'https://example.com/menu');
    await captureState(page, 'scanner-foreign-code', 'scanner.foreignCode');
    await pressButton(page, 'common:actions.close');

    await captureResult(page, zones[0], 'sent', 'result.statuses.sent');
    await captureResult(page, zones[0], 'duplicate', 'result.duplicate');
    await captureState(page, 'today');
    await manager.callFunction('regenerateZoneCode', { zoneId: zones[1].id });
    await captureResult(page, zones[1], 'rejected', 'uploads.rejections.stale_code');

    await context.setOffline(true);
    await captureResult(page, zones[2], 'saved', 'result.statuses.waiting');
    await captureResult(page, zones[5], 'long-name', 'result.statuses.waiting');
    await captureState(page, 'today-offline');
    await page
      .getByTestId('agenda-row-done')
      .last()
      .evaluate((row) => row.scrollIntoView());
    await captureState(page, 'today-missed', 'today.groups.missed');
    await captureResult(page, { tagToken: 'A'.repeat(22) }, 'unknown-label', 'result.unknownLabel');
    await openTab(page, 'history');
    await captureState(page, 'history-offline', 'history.sendNow');
    await openTab(page, 'settings');
    await pressButton(page, 'settings.signOut');
    await captureState(page, 'settings-sign-out', 'settings.signOutAnyway');
    await pressButton(page, 'common:actions.cancel');

    await openTab(page, 'today');
    await page.getByRole('button', { name: 'Gym North' }).click();
    await captureState(page, 'today-sites', 'today.chooseSite');
    await page.getByRole('radio', { name: 'Maple Court' }).click();
    await page.clock.setSystemTime(addHours(new Date(), 25));
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await page.getByRole('alert').filter({ hasText: '72' }).waitFor();
    await captureState(page, 'today-delayed-scans', 'today.zones');

    await pressButton(page, 'today.scanZone');
    await page.evaluate(() => {
      const { setItem } = Storage.prototype;
      Storage.prototype.setItem = function (key, value) {
        if (key.startsWith('upload:')) throw new DOMException('', 'QuotaExceededError');
        setItem.call(this, key, value);
      };
    });
    await presentPayload(page, buildTagUri(zones[3].tagToken));
    await captureState(page, 'result-not-saved', 'result.notSaved');
  });

  test(`companion scanner on Android (${language})`, async ({ page }) => {
    await page.addInitScript(() => localStorage.setItem('standIn:nfcMode', 'continuous'));
    await signInCleaner(page, (await createCompany(language)).cleaner);
    await pressButton(page, 'today.scanZone');
    await captureState(page, 'scanner-android', 'scanner.nfcReady');

    await page.evaluate(() => localStorage.setItem('standIn:nfcAvailability', 'disabled'));
    await page.reload();
    await pressButton(page, 'today.scanZone');
    await captureState(page, 'scanner-android-nfc-off', 'scanner.turnNfcOn');
  });

  test(`companion reports (${language})`, async ({ page }) => {
    const { manager, cleaner, zones } = await createCompany(language);
    await signInCleaner(page, cleaner);
    await pressButton(page, 'report.title');
    await pressButton(page, 'report.send');
    await captureState(page, 'report-invalid', 'common:validation.required');
    await pressButton(page, 'common:actions.close');

    await scanZone(page, zones[1], language);
    await getVisibleText(page, t('result.statuses.sent')).waitFor();
    await pressButton(page, 'result.reportProblem');
    await pressButton(page, 'report.phrases.broken');
    await choosePhotos(
      page,
      [await drawIssuePhoto('leakingSink'), await drawIssuePhoto('wetFloor')],
      language,
    );
    await captureState(page, 'report');

    await manager.callFunction('saveMember', {
      ...cleaner.member,
      memberId: cleaner.member.id,
      siteIds: [],
    });
    await pressButton(page, 'report.send');
    await pressButton(page, 'common:actions.done');
    await openTab(page, 'history');
    await page.getByText(t('report.queued')).waitFor({ state: 'hidden' });
    await captureState(page, 'history-failed', 'uploads.statuses.failed');
  });
}
