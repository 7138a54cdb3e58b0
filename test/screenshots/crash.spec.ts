import { LANGUAGES } from '@tidystamp/domain';
import { backend } from '../../dev/data/directCalls';
import { captureScreen } from '../support/browser/captureScreen';
import { test } from '../support/browser/fixtures';
import { getManagerTranslator, signIn } from '../support/browser/managerApp';
import { createGym } from '../support/browser/siteFixtures';

for (const language of LANGUAGES) {
  test(`crash (${language})`, async ({ page }) => {
    const { manager, site } = await createGym({ language });
    await signIn(page, manager);
    await backend.database.sites.doc(site.id).update({ timeZone: 'Invalid/Zone' });
    await page.getByText(getManagerTranslator(language)('common:crash.title')).waitFor();
    await captureScreen(page, 'manager/crash', language);
  });
}
