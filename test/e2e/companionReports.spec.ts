import { listRecords } from '@tidystamp/functions/database/reads';
import sharp from 'sharp';
import { createCleaner, createManager, createSite, createZone } from '../../dev/data/builders';
import { backend } from '../../dev/data/directCalls';
import { drawIssuePhoto } from '../../dev/data/drawIssuePhoto';
import { choosePhotos, signInCleaner, test } from '../support/browser/companionApp';
import { expect, getButton, restartOffline, waitUntilStored } from '../support/browser/fixtures';
import { getRenderedScale, pinchElement } from '../support/browser/gestures';
import { openDrawerEntry, signIn } from '../support/browser/managerApp';

const ISSUE_TEXT = 'The left sink is leaking.';

/** Resolves to the manager of the cleaner who filled in the form. */
async function fillReportForm(page, photos) {
  const manager = await createManager();
  const site = await createSite(manager);
  await createZone(manager, site);
  await signInCleaner(page, await createCleaner(manager, [site]));

  await getButton(page, 'Report a problem').click();
  await getButton(page, 'Zone: Choose').click();
  await page.getByRole('radio', { name: 'Lobby' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByLabel("What's wrong?").fill(ISSUE_TEXT);
  await choosePhotos(page, photos);
  return manager;
}

test("a cleaner's report with two photos is zoomed and resolved by the manager", async ({
  page,
  companionPage,
}) => {
  const photos = [await drawIssuePhoto('leakingSink'), await drawIssuePhoto('wetFloor')];
  const manager = await fillReportForm(companionPage, photos);
  await getButton(companionPage, 'Send report').click();

  await signIn(page, manager);
  await openDrawerEntry(page, 'Issues');
  const issueCard = page.getByRole('button', { name: ISSUE_TEXT });
  await issueCard.click();
  await expect(getButton(page, 'Photo 2 of 2')).toBeVisible();

  await getButton(page, 'Photo 1 of 2').click();
  const viewer = page.getByTestId('photo-viewer');
  const photo = viewer.getByRole('img', { name: 'Photo 1 of 2' });
  await expect(photo).toBeVisible();
  await pinchElement(viewer);
  await expect.poll(() => getRenderedScale(photo)).toBeGreaterThan(1.5);
  await getButton(page, 'Close').click();

  await getButton(page, 'Mark as resolved').click();
  await expect(page.getByText('Resolved by Alex Kim')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(issueCard).toBeHidden();
  await page.getByRole('radio', { name: 'Resolved' }).click();
  await expect(issueCard).toBeVisible();
});

test('a rotated photo queued offline arrives upright and without its location', async ({
  page,
}) => {
  const cameraPhoto = await sharp(await drawIssuePhoto('wetFloor'))
    .resize(3200, 2400)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '38/1 53/1 0/1' } })
    .toBuffer();
  const manager = await fillReportForm(page, [cameraPhoto]);
  await page.context().setOffline(true);
  await getButton(page, 'Send report').click();
  await waitUntilStored(page, 'photoNames');
  await restartOffline(page);

  await page.context().setOffline(false);

  const issuesQuery = backend.database.issues.where('orgId', '==', manager.orgId);
  await expect.poll(() => listRecords(issuesQuery)).toHaveLength(1);
  const [{ id: issueId }] = await listRecords(issuesQuery);
  const { urls } = await manager.callFunction('getIssuePhotoUrls', { issueId });
  const { width, height, exif } = await sharp(
    await (await fetch(urls[0])).arrayBuffer(),
  ).metadata();
  expect({ width, height, exif }).toEqual({ width: 1200, height: 1600, exif: undefined });
});
