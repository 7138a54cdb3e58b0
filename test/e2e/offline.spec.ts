import { createManager, createSite } from '../../dev/data/builders';
import {
  expect,
  getButton,
  restartOffline,
  test,
  waitUntilStored,
} from '../support/browser/fixtures';
import { signIn } from '../support/browser/managerApp';

async function restartWithCachedSite(page) {
  const manager = await createManager();
  await createSite(manager, { name: 'Gym North' });
  await signIn(page, manager);
  await waitUntilStored(page, 'Gym North');
  await restartOffline(page);
  return manager;
}

test('an offline cold start shows the cached sites under the banner', async ({ page }) => {
  await restartWithCachedSite(page);

  await expect(page.getByText(/^Offline. Showing data from/)).toBeVisible();
  await expect(page.getByText('Gym North')).toBeVisible();
});

test('a create action is disabled offline, with a toast', async ({ page }) => {
  await restartWithCachedSite(page);

  await getButton(page, 'Add site').click();

  await expect(page.getByText("You're offline.")).toBeVisible();
  await expect(page.getByRole('heading', { name: 'New site' })).toBeHidden();
});

test('the lists become live again after reconnecting', async ({ page, context }) => {
  const manager = await restartWithCachedSite(page);
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await createSite(manager, { name: 'Harbor Offices' });

  await context.setOffline(false);

  await expect(page.getByText('Harbor Offices')).toBeVisible();
  await expect(page.getByText(/^Offline/)).toBeHidden();
});

test('a connection that carries no data counts as offline and keeps the cache', async ({
  page,
}) => {
  const manager = await createManager();
  await createSite(manager, { name: 'Gym North' });
  await signIn(page, manager);
  await waitUntilStored(page, 'Gym North');
  await page.route(/google\.firestore/, (route) => route.abort());

  await page.reload();

  await expect(page.getByText(/^Offline. Showing data from/)).toBeVisible();
  await expect(page.getByText('Gym North')).toBeVisible();
});
