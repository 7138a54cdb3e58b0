import { LANGUAGES } from '@tidystamp/domain';
import { subHours } from 'date-fns/subHours';
import {
  createCleaner,
  createManager,
  createSchedule,
  createSite,
  createSupervisor,
  createZone,
  submitScan,
} from '../../dev/data/builders';
import { findTimeZoneAtHour } from '../../dev/data/findTimeZone';
import { seedCompany } from '../../dev/data/seedCompany';
import { captureScreen } from '../support/browser/captureScreen';
import { expect, getButton, getVisibleText, test } from '../support/browser/fixtures';
import { LONG_SITE_NAME, LONG_ZONE_NAME } from '../support/browser/longNames';
import { failNewListeners, getManagerTranslator, signIn } from '../support/browser/managerApp';
import { confirmDialog, getCard, openCard, selectMenuEntry } from '../support/browser/siteScreens';

for (const language of LANGUAGES) {
  const t = getManagerTranslator(language);
  const captureState = (page, name) => captureScreen(page, `manager/${name}`, language);
  const pressButton = (page, key, options) => getButton(page, t(key, options)).click();
  const waitUntilLoaded = async (page) => {
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await expect(getVisibleText(page, t('common:states.loading'))).toHaveCount(0);
  };

  test(`first site (${language})`, async ({ page }) => {
    await signIn(page, await createManager({ language }));
    await page.getByText(t('sites.emptyTitle')).waitFor();
    await captureState(page, 'sites-empty');

    await pressButton(page, 'sites.addSite');
    await page.getByLabel(t('sites.address')).fill('120 Example Avenue');
    await pressButton(page, 'sites.saveSite');
    await captureState(page, 'site-form-invalid');
    await pressButton(page, 'common:actions.close');
    await captureState(page, 'site-form-discard');
    await confirmDialog(page, t('common:discard.cancel'));
    await page.getByRole('button', { name: t('sites.timeZone') }).click();
    await page.getByRole('dialog').getByRole('textbox').fill('mexico');
    await captureState(page, 'site-form-time-zones');
    await page.getByRole('radio', { name: /^(Mexico City|Ciudad de México)/ }).click();
    await page.getByLabel(t('sites.name')).fill('Gym North');
    await pressButton(page, 'sites.saveSite');
    await getVisibleText(page, t('sites.statuses.unscheduled')).waitFor();
    await captureState(page, 'sites-unscheduled');

    await openCard(page, 'Gym North');
    await page.getByText(t('setup.title')).waitFor();
    await captureState(page, 'zones-checklist-new');
    await pressButton(page, 'setup.steps.zones');
    await captureState(page, 'zone-list-form-empty');
    await page.getByLabel(t('zones.list.label')).fill('1. Lobby\n2. lobby\n3. Baño 1\n4. Kitchen');
    await pressButton(page, 'zones.list.submit', { count: 4 });
    await captureState(page, 'zone-list-form-duplicate');
    await pressButton(page, 'zones.list.removeInvalid', { count: 1 });
    await captureState(page, 'zone-list-form-preview');
    await getCard(page, 'Lobby').click();
    await captureState(page, 'zone-list-form-types');
    await page.getByRole('radio', { name: t('common:zoneTypes.lobby') }).click();
    await pressButton(page, 'zones.list.submit', { count: 3 });
    await getVisibleText(page, t('setup.progress', { doneCount: 1, totalCount: 5 })).waitFor();
    await captureState(page, 'zones-checklist-started');

    await pressButton(page, 'zones.addZone');
    await page.getByLabel(t('zones.name')).fill('kitchen');
    await pressButton(page, 'zones.saveZone');
    await page.getByText(t('common:failures.zone_name_taken')).waitFor();
    await captureState(page, 'zone-form-name-taken');
  });

  test(`sites and zones (${language})`, async ({ page, context }) => {
    const { manager } = await seedCompany({
      language,
      historyDays: 1,
      timeZone: findTimeZoneAtHour(14),
    });
    await signIn(page, manager);
    await getCard(page, 'Gym North').getByRole('img').waitFor();
    await waitUntilLoaded(page);
    await captureState(page, 'sites-content');

    await pressButton(page, 'sites.search');
    await page.getByRole('textbox').fill('harb');
    await captureState(page, 'sites-search');
    await page.getByRole('textbox').fill('airport');
    await captureState(page, 'sites-no-results');
    await pressButton(page, 'common:actions.clearFilters');

    await openCard(page, 'Gym North');
    await getCard(page, 'Lobby').getByRole('img').waitFor();
    await captureState(page, 'zones-content');
    await pressButton(page, 'common:actions.more');
    await captureState(page, 'site-menu');
    await page.getByRole('button', { name: t('sites.editSite') }).click();
    await captureState(page, 'site-form-edit');
    await pressButton(page, 'sites.deleteSite');
    await captureState(page, 'site-form-delete');
    await confirmDialog(page, t('common:actions.cancel'));
    await pressButton(page, 'common:actions.close');

    await openCard(page, 'Restroom 1');
    await waitUntilLoaded(page);
    await captureState(page, 'zone-detail-today');
    await pressButton(page, 'common:actions.back');
    await openCard(page, 'Lobby');
    await waitUntilLoaded(page);
    await getButton(page, t('zones.printLabel')).evaluate((button) =>
      button.scrollIntoView({ block: 'center' }),
    );
    await captureState(page, 'zone-detail-label');
    await pressButton(page, 'zones.regenerate');
    await captureState(page, 'zone-detail-regenerate');
    await confirmDialog(page, t('common:actions.cancel'));
    await selectMenuEntry(page, t('zones.editZone'), language);
    await captureState(page, 'zone-form-edit');
    await pressButton(page, 'zones.archiveZone');
    await captureState(page, 'zone-form-archive');
    await confirmDialog(page, t('common:actions.cancel'));
    await pressButton(page, 'common:actions.close');

    await context.setOffline(true);
    await pressButton(page, 'common:actions.back');
    await captureState(page, 'zones-offline');
    await pressButton(page, 'common:actions.back');
    await captureState(page, 'sites-offline');
    await openCard(page, 'Harbor Offices');
    await captureState(page, 'zones-not-cached');
  });

  test(`long names and removed records (${language})`, async ({ page }) => {
    const manager = await createManager({ language });
    const site = await createSite(manager, {
      name: LONG_SITE_NAME,
      timeZone: findTimeZoneAtHour(14),
    });
    const zone = await createZone(manager, site, { name: LONG_ZONE_NAME, type: 'restroom' });
    const cleaner = await createCleaner(manager, [site]);
    await createSchedule(manager, [zone], { intervalMin: 30 }, subHours(new Date(), 8));
    for (const ageHours of [6, 5.5, 5, 4.5, 4, 3, 2.5, 2, 1]) {
      await submitScan(cleaner, zone, { scannedAt: subHours(new Date(), ageHours).toISOString() });
    }
    await signIn(page, manager);
    await getCard(page, LONG_SITE_NAME).getByRole('img').waitFor();
    await captureState(page, 'sites-long-name');
    await openCard(page, LONG_SITE_NAME);
    await waitUntilLoaded(page);
    await captureState(page, 'zones-long-name');
    await openCard(page, LONG_ZONE_NAME);
    await captureState(page, 'zone-detail-long-name');

    await manager.callFunction('archiveZone', { zoneId: zone.id });
    await page.getByText(t('zones.archivedNotice')).waitFor();
    await captureState(page, 'zone-detail-archived');
    await pressButton(page, 'common:actions.back');
    await pressButton(page, 'setup.dismiss');
    await captureState(page, 'zones-empty');
    await manager.callFunction('archiveSite', { siteId: site.id });
    await page.getByText(t('sites.unavailableTitle')).waitFor();
    await captureState(page, 'site-detail-removed');
  });

  test(`supervisor, loading and error (${language})`, async ({ page }) => {
    const manager = await createManager();
    const site = await createSite(manager);
    const supervisor = await createSupervisor(manager, [], { language });
    await signIn(page, supervisor);
    await page.getByText(t('sites.unassignedTitle')).waitFor();
    await captureState(page, 'sites-unassigned');

    await page.route(/runAggregationQuery/, () => {});
    await manager.callFunction('updateSupervisorSites', {
      userId: supervisor.userId,
      siteIds: [site.id],
    });
    await getCard(page, 'Gym North').waitFor();
    await captureState(page, 'sites-loading');

    await page.route(/runAggregationQuery/, (route) => route.abort());
    await page.reload();
    await page.getByText(t('sites.summary.failed')).waitFor();
    await captureState(page, 'sites-error');

    await failNewListeners(page, manager);
    await openCard(page, 'Gym North');
    await page.getByText(t('common:states.errorTitle')).waitFor();
    await captureState(page, 'zones-error');

    await page.route(
      /Listen\/channel/,
      (route) => route.request().method() === 'GET' && route.continue(),
    );
    await pressButton(page, 'common:actions.retry');
    await page.getByRole('progressbar').waitFor();
    await captureState(page, 'zones-loading');
  });
}
