import { LANGUAGES } from '@tidystamp/domain';
import { createCleaner, createSite, submitScan } from '../../dev/data/builders';
import { captureScreen } from '../support/browser/captureScreen';
import { getButton, getVisibleText, test } from '../support/browser/fixtures';
import { LONG_ZONE_NAME } from '../support/browser/longNames';
import { getManagerTranslator, openDrawerEntry, signIn } from '../support/browser/managerApp';
import { closeSheetWith } from '../support/browser/scheduleSteps';
import { createGym, getInstantToday, raiseAlerts } from '../support/browser/siteFixtures';
import { getCard } from '../support/browser/siteScreens';

for (const language of LANGUAGES) {
  const t = getManagerTranslator(language);

  test(`alerts (${language})`, async ({ page, context }) => {
    const captureState = (name) => captureScreen(page, `manager/${name}`, language);
    const selectRadio = (name) => page.getByRole('radio', { name }).click();
    const getBadgedButton = (label) =>
      getButton(page, t('alerts.labelWithUnread', { label, count: 3 }));
    const gym = await createGym({
      language,
      zoneNames: ['Restroom 1', 'Locker room', LONG_ZONE_NAME],
    });
    const { manager, site, zones } = gym;
    await createSite(manager, { name: 'Harbor Offices' });
    await signIn(page, manager);
    await openDrawerEntry(page, 'Alerts', language);
    await page.getByText(t('alerts.empty.open.title')).waitFor();
    await captureState('alerts-empty');

    await openDrawerEntry(page, 'Sites', language);
    await raiseAlerts({ ...gym, zones: zones.slice(1) });
    await raiseAlerts({ ...gym, zones: [zones[0]] }, { windowStart: '10:00', windowEnd: '12:00' });
    await getBadgedButton(t('shell.openMenu')).waitFor();
    await captureState('menu-button-badge');
    await getBadgedButton(t('shell.openMenu')).click();
    await captureState('drawer');

    await getBadgedButton(t('shell.entries.Alerts')).click();
    await getCard(page, 'Restroom 1').waitFor();
    await captureState('alerts-open');

    await getButton(page, t('alerts.acknowledgeAll')).click();
    await page.getByText(t('alerts.reason')).waitFor();
    await captureState('alerts-acknowledge-all');
    await closeSheetWith(page, t('common:actions.close'));

    await page
      .getByLabel(t('alerts.acknowledgeSlot', { zoneName: 'Restroom 1', window: '' }))
      .click();
    await selectRadio(t('common:missReasons.short_staffed'));
    await captureState('alerts-acknowledge');
    await closeSheetWith(page, t('alerts.submit', { count: 1 }));
    await selectRadio(t('alerts.acknowledgedFilter'));
    await getCard(page, 'Restroom 1').waitFor();
    await captureState('alerts-acknowledged');

    await getCard(page, 'Restroom 1').click();
    await getVisibleText(page, t('alerts.missedCleaning')).waitFor();
    await captureState('zone-detail-from-alert');
    const scannedAt = getInstantToday(site, '11:30').toISOString();
    await submitScan(await createCleaner(manager, [site]), zones[0], { scannedAt });
    await page.getByText(t('alerts.completedLate')).waitFor();
    await captureState('zone-detail-alert-cleared');
    await getButton(page, t('common:actions.back')).click();

    await selectRadio(t('alerts.open'));
    await getButton(page, t('shell.allSites')).click();
    await selectRadio('Harbor Offices');
    await getButton(page, t('common:actions.clearFilters')).waitFor();
    await captureState('alerts-no-results');

    await getButton(page, t('common:actions.clearFilters')).click();
    await manager.callFunction('archiveSite', { siteId: site.id });
    await page
      .getByText(t('alerts.deletedSite', { siteName: site.name }))
      .first()
      .waitFor();
    await captureState('alerts-deleted-site');

    await selectRadio(t('alerts.acknowledgedFilter'));
    await context.setOffline(true);
    await captureState('alerts-offline');
  });
}
