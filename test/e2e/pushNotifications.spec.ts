import { createManager } from '../../dev/data/builders';
import { signOut, submitSignIn } from '../support/browser/accountSteps';
import { expect, getButton, test } from '../support/browser/fixtures';
import { openDrawerEntry, signIn } from '../support/browser/managerApp';
import { createGym, getPushTokens, raiseAlerts } from '../support/browser/siteFixtures';
import { grantNotifications, launchFromPush } from '../support/browser/standInSteps';

async function signOutOffline(page) {
  const manager = await createManager();
  await grantNotifications(page);
  await signIn(page, manager);
  await expect.poll(() => getPushTokens(manager)).toHaveLength(1);
  const pushTokens = await getPushTokens(manager);
  await openDrawerEntry(page, 'Settings');
  await page.context().setOffline(true);
  await signOut(page);
  return { manager, pushTokens };
}

test("a push that launches the app opens its site's alerts", async ({ page }) => {
  const gym = await createGym({ zoneNames: ['Lobby', 'Kitchen'] });
  await raiseAlerts(gym);
  await signIn(page, gym.manager);

  await launchFromPush(page, { type: 'missed', siteId: gym.site.id });

  await expect(page.getByRole('radio', { name: 'Open · 2' })).toBeChecked();
  await expect(getButton(page, 'Gym North')).toBeVisible();
});

test('an offline sign-out removes the token once the connection returns', async ({
  page,
  context,
}) => {
  const { manager } = await signOutOffline(page);

  await context.setOffline(false);

  await expect.poll(() => getPushTokens(manager)).toEqual([]);
});

test('the next user keeps the token when the earlier removal reaches the server late', async ({
  page,
  context,
}) => {
  const { manager, pushTokens } = await signOutOffline(page);
  const nextManager = await createManager();
  await page.route(/unregisterPushToken/, (route) => route.abort());
  await context.setOffline(false);
  await submitSignIn(page, nextManager.email);
  await expect.poll(() => getPushTokens(nextManager)).toEqual(pushTokens);

  await manager.callFunction('unregisterPushToken', { pushToken: pushTokens[0] });

  await expect.poll(() => getPushTokens(nextManager)).toEqual(pushTokens);
  expect(await getPushTokens(manager)).toEqual([]);
});
