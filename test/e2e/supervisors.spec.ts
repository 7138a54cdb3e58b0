import { parseInviteLink } from '@tidystamp/domain';
import {
  createManager,
  createSite,
  createSupervisor,
  createZone,
  generateEmail,
  TEST_PASSWORD,
} from '../../dev/data/builders';
import { listMail } from '../support/backend/mailInbox';
import {
  createAuthAccount,
  getField,
  getHeading,
  launchWithInvite,
} from '../support/browser/accountSteps';
import {
  expect,
  getButton,
  getVisibleText,
  readStorage,
  test,
  waitUntilStored,
} from '../support/browser/fixtures';
import { MANAGER_URL, openDrawerEntry, signIn } from '../support/browser/managerApp';
import { confirmDialog, getCard } from '../support/browser/siteScreens';

let manager, gym, harbor;

test.beforeEach(async () => {
  manager = await createManager();
  gym = await createSite(manager, { name: 'Gym North' });
  harbor = await createSite(manager, { name: 'Harbor Offices' });
});

async function openSupervisors(page) {
  await signIn(page, manager);
  await openDrawerEntry(page, 'Settings');
  await getCard(page, 'Supervisors').click();
}

async function toggleSite(page, siteName) {
  await page.getByRole('button', { name: /^Sites:/ }).click();
  await page.getByRole('checkbox', { name: siteName }).click();
  await getButton(page, 'Done').click();
}

function assignSites({ userId }, sites) {
  return manager.callFunction('updateSupervisorSites', {
    userId,
    siteIds: sites.map((site) => site.id),
  });
}

async function launchWithNewInvite(page, email) {
  const { inviteCode } = await manager.callFunction('inviteSupervisor', {
    email,
    siteIds: [gym.id],
  });
  await launchWithInvite(page, inviteCode);
}

test('acceptance check 12: a supervisor invited by email sees only the assigned site', async ({
  page,
}) => {
  const email = generateEmail('sam');
  await openSupervisors(page);
  await getButton(page, 'Invite supervisor').click();
  await getField(page, 'Email').fill(email);
  await toggleSite(page, 'Gym North');
  await getButton(page, 'Send invitation').click();
  await expect(getCard(page, email)).toContainText('Expires');

  const [{ link }] = await listMail(email);
  await page.goto(link);
  const appUrl = await page.getByRole('link', { name: 'Open the app' }).getAttribute('href');
  await launchWithInvite(page, parseInviteLink(appUrl, 'supervisor').inviteCode);
  await getButton(page, 'Sign out and continue').click();
  await expect(getHeading(page, 'Join Brightside Cleaning')).toBeVisible();
  await getField(page, 'Your name').fill('Sam Rivera');
  await getField(page, 'Password').fill(TEST_PASSWORD);
  await getButton(page, 'Join').click();

  await expect(getVisibleText(page, 'Gym North')).toBeVisible();
  await expect(page.getByText('Harbor Offices')).toHaveCount(0);
});

test('an existing account joins only with its own password', async ({ page }) => {
  await launchWithNewInvite(page, (await createAuthAccount()).email);
  await getField(page, 'Your name').fill('Sam Rivera');
  await getField(page, 'Password').fill('another password');
  await getButton(page, 'Join').click();
  await expect(page.getByText('Enter its password to join.')).toBeVisible();

  await getField(page, 'Password').fill(TEST_PASSWORD);
  await getButton(page, 'Join').click();

  await expect(getVisibleText(page, 'Gym North')).toBeVisible();
});

test("a manager changes a supervisor's sites and then removes them", async ({ page }) => {
  await createSupervisor(manager, [gym]);
  await openSupervisors(page);

  await getCard(page, 'Sam Rivera').click();
  await toggleSite(page, 'Harbor Offices');
  await getButton(page, 'Save').click();
  await expect(getCard(page, 'Sam Rivera')).toContainText('Gym North, Harbor Offices');

  await getCard(page, 'Sam Rivera').click();
  await getButton(page, 'Remove supervisor').click();
  await confirmDialog(page, 'Remove supervisor');
  await expect(getHeading(page, 'Invite your first supervisor')).toBeVisible();
});

test('a gained site appears in the open app', async ({ page }) => {
  const supervisor = await createSupervisor(manager, [gym]);
  await signIn(page, supervisor);
  await expect(getVisibleText(page, 'Gym North')).toBeVisible();

  await assignSites(supervisor, [gym, harbor]);

  await expect(getVisibleText(page, 'Harbor Offices')).toBeVisible();
});

test('a lost site leaves the open app and its cache', async ({ page }) => {
  await createZone(manager, harbor, { name: 'Boardroom' });
  const supervisor = await createSupervisor(manager, [gym, harbor]);
  await signIn(page, supervisor);
  await getCard(page, 'Harbor Offices').click();
  await waitUntilStored(page, 'Boardroom');

  await assignSites(supervisor, [gym]);

  await expect(getVisibleText(page, 'Gym North')).toBeVisible();
  await expect(page.getByText('Harbor Offices')).toHaveCount(0);
  await expect.poll(() => readStorage(page)).not.toMatch(/Harbor Offices|Boardroom/);
});

test('a site lost while the app was closed leaves the cache at the next start', async ({
  page,
}) => {
  await createZone(manager, harbor, { name: 'Boardroom' });
  const supervisor = await createSupervisor(manager, [harbor]);
  await signIn(page, supervisor);
  await getCard(page, 'Harbor Offices').click();
  await waitUntilStored(page, 'Boardroom');
  await page.goto('about:blank');

  await assignSites(supervisor, [gym]);
  await page.goto(MANAGER_URL);

  await expect(getVisibleText(page, 'Gym North')).toBeVisible();
  await expect.poll(() => readStorage(page)).not.toMatch(/Harbor Offices|Boardroom/);
});

test('a removed supervisor loses the cache, gets an explanation and can join again', async ({
  page,
}) => {
  const supervisor = await createSupervisor(manager, [harbor]);
  await signIn(page, supervisor);
  await waitUntilStored(page, 'Harbor Offices');

  await manager.callFunction('removeSupervisor', { userId: supervisor.userId });
  await expect(getHeading(page, 'Your access has ended')).toBeVisible();
  await expect.poll(() => readStorage(page)).not.toContain('Harbor Offices');

  await launchWithNewInvite(page, supervisor.email);
  await getField(page, 'Your name').fill('Sam Rivera');
  await getButton(page, 'Join').click();
  await expect(getVisibleText(page, 'Gym North')).toBeVisible();
});
