import { createManager, createSite, TEST_PASSWORD } from '../../dev/data/builders';
import { backend } from '../../dev/data/directCalls';
import { getField, getHeading, signOut, submitSignIn } from '../support/browser/accountSteps';
import { expect, getButton, readStorage, test, waitUntilStored } from '../support/browser/fixtures';
import { openDrawerEntry, signIn } from '../support/browser/managerApp';
import { getPushTokens } from '../support/browser/siteFixtures';
import { getCard } from '../support/browser/siteScreens';
import { grantNotifications } from '../support/browser/standInSteps';

async function readUser({ userId }) {
  return (await backend.database.users.doc(userId).get()).data();
}

async function openSettings(page) {
  const manager = await createManager();
  await createSite(manager, { name: 'Gym North' });
  await signIn(page, manager);
  await openDrawerEntry(page, 'Settings');
  return manager;
}

test('a language applies at once and is stored for later pushes and emails', async ({ page }) => {
  const manager = await openSettings(page);

  await getCard(page, 'Language').click();
  await page.getByRole('radio', { name: 'Español' }).click();

  await expect(getHeading(page, 'Ajustes')).toBeVisible();
  await expect.poll(() => readUser(manager)).toMatchObject({ language: 'es' });
});

test("the owner changes their name and the organization's", async ({ page }) => {
  await openSettings(page);

  await getCard(page, 'Alex Kim').click();
  await getField(page, 'Your name').fill('Alexandra Kim');
  await getField(page, 'Organization name').fill('Sparkle Services');
  await getButton(page, 'Save').click();

  await expect(getCard(page, 'Alexandra Kim')).toContainText('Sparkle Services');
});

test('a changed password signs in', async ({ page }) => {
  const manager = await openSettings(page);
  await getCard(page, 'Change password').click();
  await getField(page, 'Current password').fill(TEST_PASSWORD);
  await getField(page, 'New password').fill('a new password');
  await getButton(page, 'Save password').click();

  await signOut(page);
  await submitSignIn(page, manager.email, { password: 'a new password' });

  await expect(getHeading(page, 'Sites')).toBeVisible();
});

test('an offline sign-out leaves the next user nothing of the account', async ({
  page,
  context,
}) => {
  const nextManager = await createManager({
    name: 'Jo Park',
    organizationName: 'Sparkle Services',
  });
  await grantNotifications(page);
  const manager = await openSettings(page);
  await waitUntilStored(page, 'Gym North');
  await expect.poll(() => getPushTokens(manager)).toEqual([expect.any(String)]);

  await context.setOffline(true);
  await signOut(page);
  await context.setOffline(false);
  await expect.poll(() => getPushTokens(manager)).toEqual([]);
  await submitSignIn(page, nextManager.email);
  await waitUntilStored(page, 'Sparkle Services');

  const accountPattern = new RegExp(
    `Gym North|Brightside|Alex Kim|${manager.userId}|${manager.orgId}`,
  );
  expect(await readStorage(page)).not.toMatch(accountPattern);
  expect(await page.content()).not.toMatch(accountPattern);
});
