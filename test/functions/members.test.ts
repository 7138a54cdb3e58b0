import { parseInviteLink } from '@tidystamp/domain';
import { range } from 'es-toolkit';
import {
  buildIssueRequest,
  buildMemberRequest,
  buildScanRequest,
  createManager,
  createMember,
  createSiteFixture,
  generateEmail,
  redeemMemberInvite,
  signInMember,
} from '../support/backend/fixtures';
import { listMail } from '../support/backend/mailInbox';
import {
  getTestTime,
  database,
  expectRefusal,
  insertRecords,
  readAllDocuments,
  readRecord,
  setCurrentTime,
} from '../support/backend/testBackend';

let manager, site, zone, member;

beforeEach(async () => {
  ({ manager, site, zone, member } = await createSiteFixture());
});

async function saveNewMember(overrides = {}) {
  const request = buildMemberRequest([site.id], overrides);
  await manager.callFunction('saveMember', request);
  return readRecord('members', request.memberId);
}

describe('saveMember', () => {
  test('accepts a phone and an email as people paste them', async () => {
    const newMember = await saveNewMember({
      phone: '\u202A+52 55 1234 5678\u202C',
      email: ' Rosa@Example.com ',
    });

    expect(newMember).toMatchObject({
      phone: '+52 55 1234 5678',
      email: 'rosa@example.com',
      status: 'invited',
    });
  });

  test('accepts a site that was deleted after the form opened', async () => {
    await manager.callFunction('archiveSite', { siteId: site.id });

    expect(await saveNewMember()).toMatchObject({ siteIds: [site.id] });
  });

  test('refuses a member past the limit', async () => {
    await insertRecords(
      'members',
      range(1_999).map((index) => ({ id: `member-${index}`, orgId: manager.orgId })),
    );

    await expectRefusal(saveNewMember(), 'member_limit_reached');
  });

  test("gives a member whose id is a manager's uid nothing of that manager's", async () => {
    const otherMember = await createMember(await createManager(), [], { memberId: manager.id });

    expect(otherMember.authData.uid).toBe(`member:${manager.id}`);
    await expectRefusal(
      otherMember.callFunction('archiveSite', { siteId: site.id }),
      'role_not_allowed',
    );
  });
});

describe('an access link', () => {
  test('makes the member active at the first sign-in', async () => {
    const { id } = await saveNewMember();

    await signInMember(manager, id);

    expect(await readRecord('members', id)).toMatchObject({
      status: 'active',
      inviteExpiresAt: getTestTime('09:00', 14),
    });
  });

  test('stores no invite code', async () => {
    expect(JSON.stringify(await readAllDocuments())).not.toContain(member.inviteCode);
  });

  test('leaves an earlier link working', async () => {
    await manager.callFunction('createMemberInvite', { memberId: member.id });

    expect(await redeemMemberInvite(member.inviteCode)).toMatchObject({ id: member.id });
  });

  test('works twice on day 13', async () => {
    setCurrentTime(getTestTime('09:00', 13));
    await redeemMemberInvite(member.inviteCode);

    expect(await redeemMemberInvite(member.inviteCode)).toMatchObject({ id: member.id });
  });

  test('is refused on day 15, also after a recent use', async () => {
    setCurrentTime(getTestTime('09:00', 13));
    await redeemMemberInvite(member.inviteCode);

    setCurrentTime(getTestTime('09:00', 15));

    await expectRefusal(redeemMemberInvite(member.inviteCode), 'invite_expired');
  });

  test('ends no session when it expires', async () => {
    setCurrentTime(getTestTime('09:00', 15));

    const verdict = await member.callFunction('submitScan', buildScanRequest(zone));

    expect(verdict).toMatchObject({ valid: true });
  });

  test("refuses a supervisor's invite code", async () => {
    const { inviteCode } = await manager.callFunction('inviteSupervisor', {
      email: generateEmail(),
      siteIds: [],
    });

    await expectRefusal(redeemMemberInvite(inviteCode), 'invite_not_found');
  });
});

describe('revoking and disabling', () => {
  function setDisabled(disabled) {
    return manager.callFunction('setMemberDisabled', { memberId: member.id, disabled });
  }

  test.each([
    ['revokeMemberAccess', 'session_revoked'],
    ['setMemberDisabled', 'member_disabled'],
  ])('%s refuses the next call and every earlier link as %s', async (name, reason) => {
    const secondLink = await manager.callFunction('createMemberInvite', { memberId: member.id });

    await manager.callFunction(name, { memberId: member.id, disabled: true });

    await expectRefusal(member.callFunction('getMemberAssignments'), reason);
    await expectRefusal(member.callFunction('submitScan', buildScanRequest(zone)), reason);
    await expectRefusal(member.callFunction('submitIssue', buildIssueRequest(zone)), reason);
    await expectRefusal(redeemMemberInvite(member.inviteCode), reason);
    await expectRefusal(redeemMemberInvite(secondLink.inviteCode), reason);
  });

  test('accepts a scan queued before the revocation after a new sign-in', async () => {
    const queuedScan = buildScanRequest(zone, { memberId: member.id });
    await manager.callFunction('revokeMemberAccess', { memberId: member.id });

    const session = await signInMember(manager, member.id);

    expect(await session.callFunction('submitScan', queuedScan)).toMatchObject({ valid: true });
  });

  test('restores no earlier session when a member is enabled again', async () => {
    await setDisabled(true);
    await setDisabled(false);

    expect(await readRecord('members', member.id)).toMatchObject({ status: 'invited' });
    await expectRefusal(member.callFunction('getMemberAssignments'), 'session_revoked');
  });

  test('leaves a disabled member disabled after a revocation', async () => {
    await setDisabled(true);

    await manager.callFunction('revokeMemberAccess', { memberId: member.id });

    expect(await readRecord('members', member.id)).toMatchObject({ status: 'disabled' });
  });

  test('creates no link for a disabled member', async () => {
    await setDisabled(true);

    await expectRefusal(
      manager.callFunction('createMemberInvite', { memberId: member.id }),
      'member_disabled',
    );
  });
});

describe('sendInviteEmail', () => {
  function sendInviteEmail({ id }) {
    return manager.callFunction('sendInviteEmail', { memberId: id });
  }

  test("sends a working link in the member's language", async () => {
    const newMember = await saveNewMember({ email: generateEmail() });

    await sendInviteEmail(newMember);

    const [mail] = await listMail(newMember.email);
    expect(mail.subject).toBe('Tu enlace de acceso para Brightway');
    const { inviteCode } = parseInviteLink(mail.link, 'member');
    expect(await redeemMemberInvite(inviteCode)).toMatchObject({ id: newMember.id });
  });

  test("keeps the organization's name text in the HTML and the subject", async () => {
    await database.organizations.doc(manager.orgId).update({ name: '<b>A</b>\r\nX-Header: 1' });
    const newMember = await saveNewMember({ email: generateEmail() });

    await sendInviteEmail(newMember);

    const [mail] = await listMail(newMember.email);
    expect(mail.html).not.toContain('<b>');
    expect(mail.subject).toMatch(/<b>A<\/b>\s+X-Header: 1$/);
  });

  test('reports a refused recipient and records no link', async () => {
    const newMember = await saveNewMember({ email: 'rosa@rejected.example' });

    await expectRefusal(sendInviteEmail(newMember), 'email_not_sent');

    expect(await readRecord('members', newMember.id)).toMatchObject({ inviteExpiresAt: null });
  });

  test('refuses a member with no email', async () => {
    await expectRefusal(sendInviteEmail(member), 'member_has_no_email');
  });

  test('sends at most 200 emails a day', async () => {
    const { orgId } = manager;
    const newMember = await saveNewMember({ email: generateEmail() });
    await insertRecords('emailQuotas', [
      { id: orgId, orgId, utcDate: '2027-03-01', emailCount: 199 },
    ]);
    await sendInviteEmail(newMember);

    await expectRefusal(sendInviteEmail(newMember), 'email_limit_reached');
    setCurrentTime(getTestTime('00:00', 1));
    await sendInviteEmail(newMember);

    expect(await listMail(newMember.email)).toHaveLength(2);
  });
});
