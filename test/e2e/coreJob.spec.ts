import { formatTime } from '@tidystamp/domain';
import { generateEmail, TEST_PASSWORD } from '../../dev/data/builders';
import { getChromiumLaunchOptions } from '../../dev/previews/chromium';
import { openAppLink, test } from '../support/browser/companionApp';
import { downloadFile } from '../support/browser/downloadFile';
import { FAKE_CAMERA_ARGUMENTS, setCameraImage } from '../support/browser/fakeCamera';
import { expect, getButton } from '../support/browser/fixtures';
import { MANAGER_URL, openDrawerEntry } from '../support/browser/managerApp';
import { openCard } from '../support/browser/siteScreens';
import { renderPdfPages } from '../support/pdf';
import { getStandIn } from '../support/browser/standInSteps';

test.use({ launchOptions: getChromiumLaunchOptions(FAKE_CAMERA_ARGUMENTS) });

async function submitForm(page, openButtonName, valuesByLabel, submitButtonName) {
  await getButton(page, openButtonName).click();
  for (const [name, value] of Object.entries(valuesByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(value);
  }
  await getButton(page, submitButtonName).click();
}

async function shareAccessLink(page) {
  await getButton(page, 'Send link by WhatsApp').click();
  const shareSheet = getStandIn(page, 'Share sheet');
  const [inviteUrl] = (await shareSheet.locator('p').innerText()).match(/http\S+/);
  await getButton(shareSheet, 'Close').click();
  return inviteUrl;
}

test("a printed label scanned by the camera appears in the manager's open Log", async ({
  page,
  companionPage,
  timezoneId,
}) => {
  test.slow();

  await test.step('the manager creates an account and a site', async () => {
    await page.goto(MANAGER_URL);
    const account = {
      'Your name': 'Alex Kim',
      'Organization name': 'Brightside Cleaning',
      Email: generateEmail('alex'),
      Password: TEST_PASSWORD,
    };
    await submitForm(page, 'Create account', account, 'Create account');
    await submitForm(page, 'Add site', { 'Site name': 'Gym North' }, 'Save site');
  });

  const inviteUrl = await test.step('the manager invites a cleaner', async () => {
    await openDrawerEntry(page, 'Team');
    await submitForm(
      page,
      'Add member',
      { Name: 'Rosa Ortega', Phone: '(202) 555-0142' },
      'Save member',
    );
    return shareAccessLink(page);
  });

  const labelPdf = await test.step("the manager prints a new zone's label", async () => {
    await getButton(page, 'Back').click();
    await openDrawerEntry(page, 'Sites');
    await openCard(page, 'Gym North');
    await submitForm(page, 'Add zone', { 'Zone name': 'East wing' }, 'Save zone');
    await openCard(page, 'East wing');
    return downloadFile(getButton(page, 'Print / Share PDF'));
  });

  await test.step('the manager opens the Log', async () => {
    await getButton(page, 'Back').click();
    await page.getByRole('tab', { name: 'Log' }).click();
  });

  await test.step('the cleaner signs in through the invite page', async () => {
    await companionPage.goto(inviteUrl);
    const appLink = await companionPage
      .getByRole('link', { name: 'Open the app' })
      .getAttribute('href');
    await openAppLink(companionPage, appLink);
    await expect(companionPage.getByText('East wing')).toBeVisible();
  });

  await setCameraImage(renderPdfPages(labelPdf.bytes)[0]);
  await companionPage.evaluate(() => localStorage.setItem('standIn:cameraSource', 'webcam'));
  // The decoder must work without its CDN.
  await companionPage.route(/^https:/, (route) => route.abort());
  const earliestScanTime = new Date();
  await getButton(companionPage, 'Scan zone').click();

  await expect(companionPage.getByText('East wing cleaned')).toBeVisible();
  const possibleTimes = [earliestScanTime, new Date()].map((time) =>
    formatTime(time, timezoneId, 'en'),
  );
  const scanRow = page.getByTestId('scan-row');
  await expect(scanRow).toContainText('East wing');
  await expect(scanRow).toContainText('Rosa Ortega');
  await expect(scanRow).toContainText(new RegExp(possibleTimes.join('|')));
});
