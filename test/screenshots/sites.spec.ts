import { LANGUAGES } from '@tidystamp/domain';
import { createManager } from '../../dev/data/builders';
import { captureScreen } from '../support/browser/captureScreen';
import { getButton, test } from '../support/browser/fixtures';
import { getManagerTranslator, signIn } from '../support/browser/managerApp';

for (const language of LANGUAGES) {
  const t = getManagerTranslator(language);

  test(`first site (${language})`, async ({ page }) => {
    await signIn(page, await createManager({ language }));
    await page.getByText(t('sites.emptyTitle')).waitFor();
    await captureScreen(page, 'manager/sites-empty', language);

    await getButton(page, t('sites.addSite')).click();
    await page.getByLabel(t('sites.address')).fill('120 Example Avenue');
    await getButton(page, t('sites.saveSite')).click();
    await captureScreen(page, 'manager/site-form-invalid', language);

    await getButton(page, t('common:actions.close')).click();
    await captureScreen(page, 'manager/site-form-discard', language);

    await getButton(page, t('common:discard.confirm')).click();
    await getButton(page, t('shell.openMenu')).click();
    await captureScreen(page, 'manager/drawer', language);
  });
}
