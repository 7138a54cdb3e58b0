import { parseInviteLink } from '@tidystamp/domain';
import {
  createAccount,
  createManager,
  createSite,
  generateEmail,
} from '../support/backend/fixtures';
import { listMail } from '../support/backend/mailInbox';
import {
  getTestTime,
  auth,
  dependencies,
  expectRefusal,
  readRecord,
  setCurrentTime,
  signedOutCaller,
} from '../support/backend/testBackend';

let manager, site, account;

beforeEach(async () => {
  manager = await createManager();
  site = await createSite(manager);
  account = await createAccount();
});

function inviteSupervisor(email = account.email) {
  return manager.callFunction('inviteSupervisor', { email, siteIds: [site.id] });
}

function acceptInvite({ inviteCode }, caller = account) {
  return caller.callFunction('acceptSupervisorInvite', { inviteCode, name: 'Sam', language: 'es' });
}

async function listInvites() {
  return (await manager.callFunction('listSupervisorInvites')).invites;
}

describe('an invitation', () => {
  test('makes a supervisor of the invited sites through the emailed link', async () => {
    await inviteSupervisor(` ${account.email.toUpperCase()} `);
    const [mail] = await listMail(account.email);

    await acceptInvite(parseInviteLink(mail.link, 'supervisor'));

    expect(await readRecord('users', account.id)).toMatchObject({
      orgId: manager.orgId,
      role: 'supervisor',
      siteIds: [site.id],
      language: 'es',
    });
    expect(await listInvites()).toEqual([]);
  });

  test('names its organization and email before sign-in', async () => {
    const link = await inviteSupervisor();

    expect(await signedOutCaller.callFunction('getSupervisorInvite', link)).toEqual({
      organizationName: 'Brightway',
      email: account.email,
    });
  });

  test('is listed with its expiry', async () => {
    await inviteSupervisor();

    expect(await listInvites()).toMatchObject([
      {
        email: account.email,
        siteIds: [site.id],
        expiresAt: getTestTime('09:00', 14).toISOString(),
      },
    ]);
  });

  test('is not listed to another organization', async () => {
    const otherManager = await createManager();

    await inviteSupervisor();

    expect(await otherManager.callFunction('listSupervisorInvites')).toEqual({ invites: [] });
  });

  test('is refused for another email', async () => {
    await expectRefusal(
      acceptInvite(await inviteSupervisor(generateEmail())),
      'invite_email_mismatch',
    );
  });

  test('is refused a second time', async () => {
    const link = await inviteSupervisor();
    await acceptInvite(link);

    await expectRefusal(acceptInvite(link), 'invite_already_used');
  });

  test('is refused after 14 days', async () => {
    const link = await inviteSupervisor();
    setCurrentTime(getTestTime('09:01', 14));

    await expectRefusal(acceptInvite(link), 'invite_expired');
  });

  test('is refused after cancellation', async () => {
    const link = await inviteSupervisor();
    await manager.callFunction('cancelSupervisorInvite', (await listInvites())[0]);

    await expectRefusal(acceptInvite(link), 'invite_revoked');
  });

  test('is replaced by a resend', async () => {
    const firstLink = await inviteSupervisor();

    await inviteSupervisor();

    expect(await listInvites()).toHaveLength(1);
    await expectRefusal(acceptInvite(firstLink), 'invite_revoked');
  });

  test('stays valid when the resend fails', async () => {
    const firstLink = await inviteSupervisor();
    jest
      .spyOn(dependencies.mailSender, 'send')
      .mockRejectedValue(new Error('Injected SMTP failure'));

    await expectRefusal(inviteSupervisor(), 'email_not_sent');

    expect(await acceptInvite(firstLink)).toEqual({ orgId: manager.orgId });
  });

  test('tells only the invited person that their email is in an organization', async () => {
    const otherManager = await createManager();
    const link = await inviteSupervisor(otherManager.email);

    await expectRefusal(acceptInvite(link, otherManager), 'already_in_organization');

    expect(await listInvites()).toMatchObject([{ email: otherManager.email }]);
  });
});

describe('a supervisor', () => {
  beforeEach(async () => {
    await acceptInvite(await inviteSupervisor());
  });

  function removeSupervisor(userId = account.id) {
    return manager.callFunction('removeSupervisor', { userId });
  }

  async function readRemovalClaim() {
    return (await auth.getUser(account.id)).customClaims?.removedFromOrganization;
  }

  test('gets other sites while keeping a deleted one', async () => {
    const siteIds = [site.id, (await createSite(manager)).id];
    await manager.callFunction('archiveSite', site);

    await manager.callFunction('updateSupervisorSites', { userId: account.id, siteIds });

    expect(await readRecord('users', account.id)).toMatchObject({ siteIds });
  });

  test('loses the user document on removal and keeps a marked sign-in', async () => {
    await removeSupervisor();

    expect(await readRecord('users', account.id)).toBeUndefined();
    expect(await readRemovalClaim()).toBe(true);
  });

  test('cannot return with an invitation sent before the removal', async () => {
    const link = await inviteSupervisor();

    await removeSupervisor();

    await expectRefusal(acceptInvite(link), 'invite_revoked');
  });

  test.each([
    ['joining', async () => acceptInvite(await inviteSupervisor())],
    [
      'creating',
      () =>
        account.callFunction('createOrganization', {
          name: 'Sam',
          organizationName: 'Shine',
          language: 'en',
        }),
    ],
  ])('loses the removal claim on %s an organization', async (_description, enterOrganization) => {
    await removeSupervisor();

    await enterOrganization();

    expect(await readRemovalClaim()).toBeUndefined();
  });

  test('is the only role that can be removed', async () => {
    await expectRefusal(removeSupervisor(manager.id), 'role_not_allowed');
  });
});
