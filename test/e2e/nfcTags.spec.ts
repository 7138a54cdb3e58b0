import { expect, getButton, test } from '../support/browser/fixtures';
import { signIn } from '../support/browser/managerApp';
import { createGym } from '../support/browser/siteFixtures';
import { openCard } from '../support/browser/siteScreens';
import { answerStandIn, getStandIn } from '../support/browser/standInSteps';

async function openWriteScreen(page) {
  const { manager, zones } = await createGym({ zoneNames: ['Lobby', 'Kitchen'] });
  await signIn(page, manager);
  await openCard(page, 'Gym North');
  await openCard(page, 'Lobby');
  await getButton(page, 'Write NFC tag').click();
  return zones;
}

async function writeBlankTag(page, zone) {
  await expect(getStandIn(page, 'NFC antenna')).toContainText(`tidystamp://z/${zone.tagToken}`);
  await answerStandIn(page, 'NFC antenna', 'Blank tag');
}

test("acceptance check 3: tags are written in a row, each with its zone's URI", async ({
  page,
}) => {
  const [lobby, kitchen] = await openWriteScreen(page);

  await writeBlankTag(page, lobby);
  await getButton(page, 'Next: Kitchen').click();
  await writeBlankTag(page, kitchen);

  await expect(page.getByText('Every zone at this site has a tag.')).toBeVisible();
  await getButton(page, 'Done').click();
  await expect(page.getByText(/^NFC tag written/)).toBeVisible();
});

test('turning NFC on in the settings starts the write', async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem('standIn:nfcAvailability', 'disabled'));
  await openWriteScreen(page);

  await getButton(page, 'Open NFC settings').click();
  await answerStandIn(page, 'NFC settings', 'Turn on');

  await expect(page.getByText('Hold the phone to the tag')).toBeVisible();
});
