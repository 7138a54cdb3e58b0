import { backend } from '../../../dev/data/directCalls';
import { generateEmail, TEST_PASSWORD } from '../../../dev/data/builders';
import { expect, getButton } from './fixtures';
import { getManagerTranslator, MANAGER_URL } from './managerApp';
import { confirmDialog } from './siteScreens';

export function getField(page, label) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

/** Submits the Sign in form that is on the screen. */
export async function submitSignIn(
  page,
  email,
  { password = TEST_PASSWORD, language = 'en' } = {},
) {
  const t = getManagerTranslator(language);
  await getField(page, t('auth.email')).fill(email);
  await getField(page, t('auth.password')).fill(password);
  await getButton(page, t('auth.signIn')).click();
}

/** From Settings to the Sign in form. */
export async function signOut(page) {
  await getButton(page, 'Sign out').click();
  await confirmDialog(page, 'Sign out');
  await expect(getButton(page, 'Sign in')).toBeVisible();
}

/** Starts the app from an invite link. A change of the fragment alone would not reload the page. */
export async function launchWithInvite(page, inviteCode) {
  await page.goto('about:blank');
  await page.goto(`${MANAGER_URL}#supervisor=${inviteCode}`);
}

/** What a sign-up leaves when it stops before `createOrganization`. */
export function createAuthAccount() {
  return backend.auth.createUser({ email: generateEmail('alex'), password: TEST_PASSWORD });
}

/** What a deletion leaves when it stops after its first write. */
export async function markDeletionStarted(manager) {
  await backend.database.users.doc(manager.userId).update({ deletionStartedAt: new Date() });
}
