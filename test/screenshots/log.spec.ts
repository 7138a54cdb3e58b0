import { LANGUAGES } from '@tidystamp/domain';
import {
  createCleaner,
  createSchedule,
  createSite,
  createZone,
  submitScan,
  submitScanAt,
} from '../../dev/data/builders';
import { captureScreen } from '../support/browser/captureScreen';
import { getButton, getVisibleText, test } from '../support/browser/fixtures';
import {
  getScanRows,
  openLog,
  openMemberScans,
  selectFilterOption,
} from '../support/browser/logScreens';
import { LONG_ZONE_NAME } from '../support/browser/longNames';
import { getManagerTranslator, signIn } from '../support/browser/managerApp';
import { createStaffedSite, getIsoTimeAgo } from '../support/browser/siteFixtures';
import { openCard } from '../support/browser/siteScreens';

/** Two days of scans at "Gym North", among them a rejected scan and a late upload. */
async function createSampleLog(language) {
  const { manager, site, zone: lobby, cleaner: rosa } = await createStaffedSite(language);
  const dan = await createCleaner(manager, [site], { name: 'Dan Weber' });
  const otherSite = await createSite(manager, { name: 'Maple Court' });
  await createCleaner(manager, [otherSite], { name: 'Marcus Bell' });
  const lockerRoom = await createZone(manager, site, { name: 'Locker room', type: 'locker_room' });
  const restroom = await createZone(manager, site, { name: 'Restroom 1', type: 'restroom' });
  const breakRoom = await createZone(manager, site, { name: 'Break room', type: 'break_room' });
  const longNameZone = await createZone(manager, site, { name: LONG_ZONE_NAME, type: 'other' });
  await createSchedule(manager, [lockerRoom], {}, new Date(getIsoTimeAgo(90)));

  const submitPastScan = (cleaner, zone, ageMinutes, overrides) =>
    submitScanAt(cleaner, zone, new Date(getIsoTimeAgo(ageMinutes)), overrides);
  await submitPastScan(rosa, restroom, 1_167);
  await submitPastScan(rosa, lobby, 1_146);
  await submitPastScan(dan, breakRoom, 203);
  await submitPastScan(rosa, restroom, 151, { scannedAt: getIsoTimeAgo(191) });
  await submitPastScan(rosa, lobby, 120, { tokenScanned: 'UnknownLabel0123456789' });
  await manager.callFunction('regenerateZoneCode', { zoneId: restroom.id });
  await submitPastScan(dan, restroom, 89);
  await submitPastScan(dan, lockerRoom, 52, { method: 'nfc' });
  return { manager, rosa, dan, lobby, rapidScanZones: [lobby, breakRoom, longNameZone] };
}

for (const language of LANGUAGES) {
  const t = getManagerTranslator(language);
  const captureState = (page, name) => captureScreen(page, `manager/${name}`, language);

  async function captureSheet(page, rowText, name) {
    await getScanRows(page).filter({ hasText: rowText }).first().click();
    await page.getByRole('dialog').waitFor();
    await page.getByText(t('scans.cleaningLoading')).waitFor({ state: 'detached' });
    await captureState(page, name);
    await getButton(page.getByRole('dialog'), t('common:actions.close')).click();
  }

  test(`log (${language})`, async ({ page, context }) => {
    const { manager, rosa, dan, lobby, rapidScanZones } = await createSampleLog(language);
    await signIn(page, manager);
    await openLog(page, language);
    await getScanRows(page).first().waitFor();

    await submitScan(rosa, lobby, { method: 'nfc' });
    await page.getByTestId('arrival-tint').waitFor();
    await captureState(page, 'log-live');
    await captureSheet(page, 'Locker room', 'scan-sheet-counted');
    await captureSheet(page, t('common:rejectReasons.stale_code'), 'scan-sheet-rejected');

    for (const zone of rapidScanZones) {
      await submitScan(dan, zone, { scannedAt: getIsoTimeAgo(30), sentAt: getIsoTimeAgo(8) });
    }
    await getVisibleText(page, LONG_ZONE_NAME).waitFor();
    await captureSheet(page, LONG_ZONE_NAME, 'scan-sheet-markers');
    await selectFilterOption(page, t('scans.everyone'), 'Dan Weber');
    await getScanRows(page).first().waitFor();
    await captureState(page, 'log-filtered');

    await selectFilterOption(page, 'Dan Weber', 'Marcus Bell');
    await getButton(page, t('common:actions.clearFilters')).waitFor();
    await captureState(page, 'log-no-results');
    await getButton(page, t('common:actions.clearFilters')).click();
    await getButton(page, t('scans.everyone')).click();
    await captureState(page, 'log-member-filter');
    await getButton(page, t('common:actions.close')).click();

    await page.getByRole('tab', { name: t('sites.tabs.zones') }).click();
    await openCard(page, 'Lobby');
    await getScanRows(page).nth(2).scrollIntoViewIfNeeded();
    await captureState(page, 'zone-detail-recent-scans');
    await getButton(page, t('common:actions.back')).click();
    await getButton(page, t('common:actions.back')).click();

    await openMemberScans(page, 'Rosa Ortega', language);
    await getScanRows(page).first().waitFor();
    await captureState(page, 'member-scans-content');

    await page.reload();
    await openLog(page, language);
    await getScanRows(page).first().waitFor();
    await context.setOffline(true);
    await captureState(page, 'log-offline');
  });

  test(`empty log (${language})`, async ({ page }) => {
    await signIn(page, (await createStaffedSite(language)).manager);
    await openLog(page, language);
    await getVisibleText(page, t('scans.emptyMessage')).waitFor();
    await captureState(page, 'log-empty');

    await getButton(page, t('common:actions.back')).click();
    await openMemberScans(page, 'Rosa Ortega', language);
    await getVisibleText(page, t('scans.noMemberScans')).waitFor();
    await captureState(page, 'member-scans-empty');

    await page.reload();
    await openLog(page, language);
    await getButton(page, t('scans.allZones')).click();
    await page.getByRole('radio', { name: 'Lobby' }).waitFor();
    await page.route(/google\.firestore/, () => {});
    await page.getByRole('radio', { name: 'Lobby' }).click();
    await captureState(page, 'log-loading');
  });
}
