import { backend } from '../../../dev/data/directCalls';
import { generateEmail, TEST_PASSWORD } from '../../../dev/data/builders';
import { getButton } from './fixtures';
import { MANAGER_URL } from './managerApp';

export function getField(page, label) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

/** A row's accessible name is its title followed by its other lines. */
export function getRow(page, title) {
  return page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });
}

export async function confirmDialog(page, buttonName) {
  await getButton(page.getByRole('alertdialog'), buttonName).click();
}

/** Submits the English Sign in form that is on the screen. */
export async function submitSignIn(page, email, password = TEST_PASSWORD) {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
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
