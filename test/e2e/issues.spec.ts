import { createCleaner, createSite, createZone } from '../../dev/data/builders';
import {
  expect,
  getButton,
  getVisibleText,
  readStorage,
  test,
  waitUntilStored,
} from '../support/browser/fixtures';
import {
  doubleTapElement,
  dragElement,
  getRenderedScale,
  pinchElement,
} from '../support/browser/gestures';
import { getIssueCards, submitIssue } from '../support/browser/issueScreens';
import { selectFilterOption } from '../support/browser/logScreens';
import { openDrawerEntry, signIn } from '../support/browser/managerApp';
import { createStaffedSite } from '../support/browser/siteFixtures';
import { openCard } from '../support/browser/siteScreens';

async function openIssueWithPhotos(page) {
  const { manager, zone, cleaner } = await createStaffedSite();
  await signIn(page, manager);
  await openDrawerEntry(page, 'Issues');
  await expect(getVisibleText(page, 'No open issues')).toBeVisible();
  await submitIssue(cleaner, zone, { sceneNames: ['leakingSink', 'wetFloor'] });
  await getIssueCards(page).click();
  return { zone, cleaner };
}

test('the photo viewer zooms, pans and swipes by touch', async ({ page }) => {
  await openIssueWithPhotos(page);
  await getButton(page, 'Photo 1 of 2').click();
  const viewer = page.getByTestId('photo-viewer');
  const photo = viewer.getByRole('img', { name: 'Photo 1 of 2' });
  await expect(photo).toBeVisible();

  await test.step('two fingers zoom in', async () => {
    await pinchElement(viewer);
    await expect.poll(() => getRenderedScale(photo)).toBeGreaterThan(2);
  });

  await test.step('one finger pans the zoomed photo', async () => {
    const { x: initialX } = await photo.boundingBox();
    await dragElement(viewer, -150);
    await expect.poll(async () => (await photo.boundingBox()).x).toBeLessThan(initialX - 50);
  });

  await test.step('a double tap zooms out', async () => {
    await doubleTapElement(viewer);
    await expect.poll(() => getRenderedScale(photo)).toBe(1);
  });

  await test.step('a swipe shows the next photo', async () => {
    await dragElement(viewer, -250);
    await expect(viewer.getByRole('img', { name: 'Photo 2 of 2' })).toBeInViewport({ ratio: 0.99 });
  });
});

test('resolving moves an issue to Resolved', async ({ page }) => {
  await openIssueWithPhotos(page);

  await page.getByRole('textbox', { name: 'Resolution note' }).fill('Plumber replaced the trap.');
  await getButton(page, 'Mark as resolved').click();

  await expect(getVisibleText(page, 'Resolved by Alex Kim')).toBeVisible();
  await expect(getVisibleText(page, 'Plumber replaced the trap.')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getVisibleText(page, 'No open issues')).toBeVisible();
  await page.getByRole('radio', { name: 'Resolved' }).click();
  await expect(getIssueCards(page)).toHaveCount(1);
});

test("an issue's photos are not stored on the phone", async ({ page }) => {
  const { zone, cleaner } = await openIssueWithPhotos(page);
  await expect(page.getByRole('button', { name: /^Photo \d of 2$/ })).toHaveCount(2);

  // A later issue in storage shows that the cache was written after the photos had loaded.
  await submitIssue(cleaner, zone, { text: 'Out of soap.' });
  await waitUntilStored(page, 'Out of soap.');

  expect(await readStorage(page)).not.toContain('data:image');
});

test('the site filter narrows the list and the open count', async ({ page }) => {
  const { manager, zone, cleaner } = await createStaffedSite();
  const harbor = await createSite(manager, { name: 'Harbor Offices' });
  await submitIssue(cleaner, zone);
  await submitIssue(await createCleaner(manager, [harbor]), await createZone(manager, harbor));
  await signIn(page, manager);
  await openDrawerEntry(page, 'Issues');
  await expect(page.getByRole('radio', { name: 'Open · 2' })).toBeVisible();

  await selectFilterOption(page, 'All sites', 'Harbor Offices');

  await expect(page.getByRole('radio', { name: 'Open · 1' })).toBeVisible();
  await expect(getIssueCards(page)).toHaveText([/Harbor Offices/]);
});

test("Zone detail leads to that zone's open issues", async ({ page }) => {
  const { manager, site, zone, cleaner } = await createStaffedSite();
  await submitIssue(cleaner, zone);
  await submitIssue(cleaner, await createZone(manager, site, { name: 'Kitchen' }));
  await signIn(page, manager);
  await openCard(page, 'Gym North');
  await openCard(page, 'Lobby');

  await getButton(page, '1 open issue').click();

  await expect(getIssueCards(page)).toHaveText([/^Lobby/]);
});
