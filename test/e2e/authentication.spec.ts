import { createManager, createSite, generateEmail, TEST_PASSWORD } from '../../dev/data/builders';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../../dev/environment';
import {
  createAuthAccount,
  getField,
  getHeading,
  submitSignIn,
} from '../support/browser/accountSteps';
import {
  expect,
  getButton,
  getVisibleText,
  readStorage,
  test,
  waitUntilStored,
} from '../support/browser/fixtures';
import { MANAGER_URL } from '../support/browser/managerApp';

const ACTION_CODES_URL = `http://${LOOPBACK_HOST}:${PORTS.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`;

test.beforeEach(({ page }) => page.goto(MANAGER_URL));

test('a wrong password shows an inline error', async ({ page }) => {
  const manager = await createManager();

  await submitSignIn(page, manager.email, { password: 'wrong password' });

  await expect(page.getByRole('alert')).toHaveText("That email and password don't match.");
});

test('Forgot password requests a reset link for the typed email', async ({ page }) => {
  const { email } = await createManager();
  await getField(page, 'Email').fill(email);

  await getButton(page, 'Forgot password').click();
  await getButton(page, 'Send link').click();

  await expect(getHeading(page, 'Check your email')).toBeVisible();
  const { oobCodes } = await (await fetch(ACTION_CODES_URL)).json();
  expect(oobCodes).toContainEqual(
    expect.objectContaining({ email, requestType: 'PASSWORD_RESET' }),
  );
});

test('the next attempt finishes an interrupted sign-up with the typed values', async ({ page }) => {
  await page.route('**/createOrganization', (route) => route.abort());
  await getButton(page, 'Create account').click();
  await getField(page, 'Your name').fill('Alex Kim');
  await getField(page, 'Organization name').fill('Brightside Cleaning');
  await getField(page, 'Email').fill(generateEmail('alex'));
  await getField(page, 'Password').fill(TEST_PASSWORD);
  await getButton(page, 'Create account').click();
  await expect(page.getByText("We can't reach Tidystamp.")).toBeVisible();
  expect(await readStorage(page)).not.toContain('firebase:authUser');

  await page.unrouteAll();
  await getButton(page, 'Create account').click();

  await expect(getHeading(page, 'Create your first site')).toBeVisible();
});

test('the next sign-in finishes an interrupted sign-up', async ({ page }) => {
  const { email } = await createAuthAccount();

  await submitSignIn(page, email);
  await getField(page, 'Your name').fill('Alex Kim');
  await getField(page, 'Organization name').fill('Brightside Cleaning');
  await getButton(page, 'Create organization').click();

  await expect(getHeading(page, 'Create your first site')).toBeVisible();
});

test('a restart shows the cached sites before Auth answers', async ({ page }) => {
  const manager = await createManager();
  await createSite(manager, { name: 'Gym North' });
  await submitSignIn(page, manager.email);
  await waitUntilStored(page, 'Gym North');
  await page.route(/accounts:lookup/, () => {});

  await page.reload();

  // Auth abandons its request after 30 s, when an app that waits for it would show the sites too.
  await expect(getVisibleText(page, 'Gym North')).toBeVisible({ timeout: 25_000 });
});
