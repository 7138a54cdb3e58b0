import { LANGUAGES } from '@tidystamp/domain';
import { captureScreen } from '../support/browser/captureScreen';
import { getButton, test } from '../support/browser/fixtures';
import { LONG_ZONE_NAME } from '../support/browser/longNames';
import { getManagerTranslator, signIn } from '../support/browser/managerApp';
import { createGym } from '../support/browser/siteFixtures';
import { openCard } from '../support/browser/siteScreens';
import { answerStandIn } from '../support/browser/standInSteps';

const FAILURE_CHOICES = {
  'read-only': 'Read-only tag',
  'too-small': 'Small tag',
  unsupported: 'Bank card',
  'moved-away': 'Move away',
  cancelled: 'Cancel',
};

for (const language of LANGUAGES) {
  const t = getManagerTranslator(language);

  test(`write NFC tag (${language})`, async ({ page }) => {
    const captureState = (state) => captureScreen(page, `manager/write-tag-${state}`, language);
    const { manager, zones } = await createGym({ language, zoneNames: ['Lobby', LONG_ZONE_NAME] });
    await signIn(page, manager);
    await openCard(page, 'Gym North');
    await openCard(page, 'Lobby');
    await getButton(page, t('zones.writeTag')).click();
    await captureState('waiting');

    for (const [state, choice] of Object.entries(FAILURE_CHOICES)) {
      await answerStandIn(page, 'NFC antenna', choice);
      await captureState(state);
      await getButton(page, t('common:actions.retry')).click();
    }

    async function regenerateCodeFirst(route) {
      await manager.callFunction('regenerateZoneCode', { zoneId: zones[0].id });
      await route.continue();
    }
    await page.route(/recordNfcWrite/, regenerateCodeFirst, { times: 1 });
    await answerStandIn(page, 'NFC antenna', 'Blank tag');
    await page.getByText(t('tags.statuses.stale_code.message')).waitFor();
    await captureState('stale-code');
    await getButton(page, t('common:actions.retry')).click();

    await page.route(/recordNfcWrite/, (route) => route.abort(), { times: 1 });
    await answerStandIn(page, 'NFC antenna', 'Blank tag');
    await page.getByText(t('tags.notRecorded')).waitFor();
    await captureState('not-recorded');

    await getButton(page, t('tags.retryRecord')).click();
    await page.getByText(t('tags.nextZoneHint')).waitFor();
    await captureState('written');

    await page.evaluate(() => {
      localStorage.setItem('standIn:nfcAvailability', 'disabled');
      window.dispatchEvent(new Event('standIn:nfcAvailability'));
    });
    await captureState('nfc-off');
  });
}
