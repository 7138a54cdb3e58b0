import { createManager, createSite, TEST_PASSWORD } from '../../dev/data/builders';
import { backend } from '../../dev/data/directCalls';
import {
  getField,
  getHeading,
  markDeletionStarted,
  submitSignIn,
} from '../support/browser/accountSteps';
import { expect, getButton, readStorage, test } from '../support/browser/fixtures';
import { MANAGER_URL, openDrawerEntry, signIn } from '../support/browser/managerApp';
import { getCard } from '../support/browser/siteScreens';

async function expectAccountDeleted(page, manager, site) {
  await expect(page.getByText('Your account was deleted.')).toBeVisible();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  expect((await backend.database.sites.doc(site.id).get()).exists).toBe(false);
  await expect(backend.auth.getUser(manager.userId)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
  await expect.poll(() => readStorage(page)).not.toContain(manager.userId);
}

test('the owner deletes the organization with its name and the password', async ({ page }) => {
  const manager = await createManager();
  const site = await createSite(manager);
  await signIn(page, manager);
  await openDrawerEntry(page, 'Settings');

  await getCard(page, 'Delete account').click();
  await getField(page, 'Organization name').fill('Brightside Cleaning');
  await getField(page, 'Password').fill(TEST_PASSWORD);
  await getButton(page, 'Delete forever').click();

  await expectAccountDeleted(page, manager, site);
});

test('an interrupted deletion is completed after the next sign-in', async ({ page }) => {
  const manager = await createManager();
  const site = await createSite(manager);
  await markDeletionStarted(manager);
  await page.goto(MANAGER_URL);
  await submitSignIn(page, manager.email);

  await expect(getHeading(page, 'Finish deleting your account')).toBeVisible();
  await getField(page, 'Password').fill(TEST_PASSWORD);
  await getButton(page, 'Delete forever').click();

  await expectAccountDeleted(page, manager, site);
});
