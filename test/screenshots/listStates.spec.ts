import { LANGUAGES } from '@tidystamp/domain';
import { captureScreen } from '../support/browser/captureScreen';
import { getButton, test } from '../support/browser/fixtures';
import {
  failNewListeners,
  getManagerTranslator,
  openDrawerEntry,
  signIn,
} from '../support/browser/managerApp';
import { createGym } from '../support/browser/siteFixtures';
import { openCard } from '../support/browser/siteScreens';

for (const language of LANGUAGES) {
  const t = getManagerTranslator(language);

  async function openSite(page) {
    const { manager } = await createGym({ language });
    await signIn(page, manager);
    await openCard(page, 'Gym North');
    return manager;
  }

  async function captureLists(page, stateName, stateIndicator) {
    await page.getByRole('tab', { name: t('sites.tabs.log') }).click();
    await stateIndicator.waitFor();
    await captureScreen(page, `manager/log-${stateName}`, language);
    await getButton(page, t('common:actions.back')).click();

    for (const entryName of ['Alerts', 'Issues']) {
      await openDrawerEntry(page, entryName, language);
      await stateIndicator.waitFor();
      await captureScreen(page, `manager/${entryName.toLowerCase()}-${stateName}`, language);
    }
  }

  test(`lists that failed to load (${language})`, async ({ page }) => {
    await failNewListeners(page, await openSite(page));

    await captureLists(
      page,
      'error',
      page.getByRole('heading', { name: t('common:states.errorTitle') }),
    );
  });

  test(`lists that are not cached while offline (${language})`, async ({ page, context }) => {
    await openSite(page);
    await context.setOffline(true);

    await captureLists(
      page,
      'not-cached',
      page.getByRole('heading', { name: t('shell.notCachedTitle') }),
    );
  });
}
