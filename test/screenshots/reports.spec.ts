import { addLocalDays, getLocalDate, LANGUAGES } from '@tidystamp/domain';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createManager, createSite, createZone } from '../../dev/data/builders';
import { seedCompany } from '../../dev/data/seedCompany';
import { PORTS } from '../../dev/environment';
import { pressCalendarDay } from '../support/browser/calendar';
import { captureScreen } from '../support/browser/captureScreen';
import { downloadFile } from '../support/browser/downloadFile';
import { getButton, getVisibleText, test } from '../support/browser/fixtures';
import { LONG_SITE_NAME, LONG_ZONE_NAME } from '../support/browser/longNames';
import { getManagerTranslator, openDrawerEntry, signIn } from '../support/browser/managerApp';
import { openCard, selectMenuEntry } from '../support/browser/siteScreens';

const PRINT_REQUESTS = new RegExp(`:${PORTS.printService}/`);
const COUNT_REQUESTS = /:runAggregationQuery/;

async function saveSharedFile(button, outputPath) {
  const { bytes } = await downloadFile(button);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await writeFile(outputPath, bytes);
}

/** Holds matching requests, and returns a function that fails them and every later one. */
async function blockRequests(page, urlPattern) {
  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  await page.route(urlPattern, (route) => failure.then(() => route.abort()));
  return failRequests;
}

test('sample documents', async ({ page }) => {
  await signIn(page, (await seedCompany({ historyDays: 7 })).manager);
  await openDrawerEntry(page, 'Reports');
  await saveSharedFile(getButton(page, 'Create and share'), 'docs/samples/certificate.pdf');
  await page.getByRole('radio', { name: 'Excel log' }).click();
  await saveSharedFile(getButton(page, 'Create and share'), 'docs/samples/log.xlsx');

  await openDrawerEntry(page, 'Sites');
  await openCard(page, 'Gym North');
  await openCard(page, 'Lobby');
  await saveSharedFile(getButton(page, 'Print / Share PDF'), 'docs/samples/label.pdf');
});

for (const language of LANGUAGES) {
  const t = getManagerTranslator(language);

  async function selectSite(page, siteName) {
    await page.getByRole('button', { name: `${t('shell.site')}: ` }).click();
    await page.getByRole('radio', { name: siteName }).click();
  }

  function waitForChart(page, unit) {
    return page.getByRole('img', { name: t(`reports.preview.units.${unit}`) }).waitFor();
  }

  test(`reports (${language})`, async ({ page }) => {
    const { manager, sites } = await seedCompany({ language });
    const deletedSite = await createSite(manager, { name: LONG_SITE_NAME });
    await manager.callFunction('archiveSite', { siteId: deletedSite.id });
    await signIn(page, manager);
    await openDrawerEntry(page, 'Reports', language);
    await waitForChart(page, 'day');
    await captureScreen(page, 'manager/reports', language);

    const today = getLocalDate(new Date(), sites[0].timeZone);
    await page.getByRole('radio', { name: t('reports.customRange') }).click();
    await pressCalendarDay(page, addLocalDays(today, -20), language);
    await pressCalendarDay(page, today, language);
    await captureScreen(page, 'manager/reports-dates', language);

    await getButton(page, t('reports.calendar.apply')).click();
    await getButton(page, `${t('shell.site')}: Gym North`).click();
    await captureScreen(page, 'manager/reports-sites', language);

    await page.getByRole('radio', { name: t('shell.allSites'), exact: true }).click();
    await waitForChart(page, 'week');
    const failPrintRequests = await blockRequests(page, PRINT_REQUESTS);
    await getButton(page, t('reports.create')).click();
    await getButton(page, t('reports.progress.building')).waitFor();
    await captureScreen(page, 'manager/reports-generating', language);

    failPrintRequests();
    await getVisibleText(page, t('common:failures.unexpected_error')).waitFor();
    await captureScreen(page, 'manager/reports-failed', language);

    await page.getByRole('radio', { name: t('reports.customRange') }).click();
    await pressCalendarDay(page, today, language);
    await pressCalendarDay(page, addLocalDays(today, -240), language);
    await getButton(page, t('reports.calendar.apply')).click();
    await waitForChart(page, 'month');
    await captureScreen(page, 'manager/reports-by-month', language);

    await selectSite(page, LONG_SITE_NAME);
    await getVisibleText(page, t('reports.preview.emptyTitle')).waitFor();
    await captureScreen(page, 'manager/reports-deleted-site', language);

    const failCountRequests = await blockRequests(page, COUNT_REQUESTS);
    await selectSite(page, 'Harbor Offices');
    await captureScreen(page, 'manager/reports-loading', language);

    failCountRequests();
    await getButton(page, t('common:actions.retry')).waitFor();
    await captureScreen(page, 'manager/reports-preview-error', language);

    await page.context().setOffline(true);
    await getVisibleText(page, t('reports.preview.offlineTitle')).waitFor();
    await captureScreen(page, 'manager/reports-offline', language);
  });

  test(`first report and labels (${language})`, async ({ page }) => {
    const manager = await createManager({ language });
    await signIn(page, manager);
    await openDrawerEntry(page, 'Reports', language);
    await getVisibleText(page, t('reports.emptyTitle')).waitFor();
    await captureScreen(page, 'manager/reports-empty', language);

    const site = await createSite(manager);
    const zones = [await createZone(manager, site, { name: LONG_ZONE_NAME })];
    await openDrawerEntry(page, 'Sites', language);
    await openCard(page, site.name);
    await selectMenuEntry(page, t('sites.printAllLabels'), language);
    await getVisibleText(page, t('labels.singleLayout')).waitFor();
    await captureScreen(page, 'manager/print-labels-single', language);

    const zoneNames = ['Break room', 'Front desk', 'Lobby', 'Locker room', 'Restroom 1', 'Studio'];
    for (const name of zoneNames) zones.push(await createZone(manager, site, { name }));
    const zonePicker = page.getByRole('button', { name: t('labels.allZones', { zoneCount: 7 }) });
    await zonePicker.waitFor();
    await captureScreen(page, 'manager/print-labels', language);

    await zonePicker.click();
    await page.getByRole('checkbox', { name: 'Front desk' }).click();
    await captureScreen(page, 'manager/print-labels-zones', language);

    for (const zone of zones) await manager.callFunction('archiveZone', { zoneId: zone.id });
    await getVisibleText(page, t('labels.emptyTitle')).waitFor();
    await captureScreen(page, 'manager/print-labels-empty', language);
  });
}
