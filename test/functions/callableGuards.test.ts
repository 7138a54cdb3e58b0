import { requestSchemas } from '@tidystamp/domain';
import {
  buildIssueRequest,
  buildMemberRequest,
  buildScanRequest,
  buildZoneList,
  createAccount,
  createScheduleFixture,
  createSiteFixture,
  createSupervisor,
  generateEmail,
} from '../support/backend/fixtures';
import {
  createCaller,
  expectRefusal,
  readAllDocuments,
  readSlots,
  signedOutCaller,
} from '../support/backend/testBackend';

const PUBLIC_CALLABLES = ['getSupervisorInvite', 'issueMemberToken', 'unregisterPushToken'];
const ACCOUNT_CALLABLES = ['createOrganization', 'acceptSupervisorInvite', 'deleteAccount'];
const MEMBER_CALLABLES = ['getMemberAssignments', 'submitScan', 'submitScans', 'submitIssue'];
const USER_CALLABLES = ['registerPushToken', 'getIssuePhotoUrls', 'resolveIssue'];
const MANAGER_CALLABLES = Object.keys(requestSchemas).filter(
  (name) =>
    ![PUBLIC_CALLABLES, ACCOUNT_CALLABLES, MEMBER_CALLABLES, USER_CALLABLES].flat().includes(name),
);

/** An organization with a record of every kind, and a well-formed request for every callable. */
async function createRequestFixture() {
  const { manager, member, site, zone, schedule, pushToken } = await createScheduleFixture();
  const siteIds = [site.id];
  const supervisor = await createSupervisor(manager, siteIds);
  const invitation = { email: generateEmail(), siteIds };
  const { inviteCode } = await manager.callFunction('inviteSupervisor', invitation);
  const { invites } = await manager.callFunction('listSupervisorInvites');
  const issue = buildIssueRequest(zone);
  await member.callFunction('submitIssue', issue);
  const [slot] = await readSlots();

  const requests = {
    createOrganization: { name: 'Ana', organizationName: 'Shine', language: 'en' },
    deleteAccount: {},
    registerPushToken: { pushToken },
    unregisterPushToken: { pushToken },
    inviteSupervisor: invitation,
    listSupervisorInvites: {},
    cancelSupervisorInvite: { inviteId: invites[0].inviteId },
    getSupervisorInvite: { inviteCode },
    acceptSupervisorInvite: { inviteCode, name: 'Ana', language: 'en' },
    updateSupervisorSites: { userId: supervisor.id, siteIds: [] },
    removeSupervisor: { userId: supervisor.id },
    saveSite: { siteId: site.id, name: 'Renamed', address: '1 Main St', timeZone: 'UTC' },
    archiveSite: { siteId: site.id },
    saveZone: { zoneId: zone.id, siteId: site.id, name: 'Renamed', type: 'other' },
    createZones: { siteId: site.id, zones: buildZoneList(1) },
    archiveZone: { zoneId: zone.id },
    regenerateZoneCode: { zoneId: zone.id },
    recordNfcWrite: { zoneId: zone.id, tokenVersion: 1 },
    saveMember: buildMemberRequest([], { memberId: member.id }),
    createMemberInvite: { memberId: member.id },
    sendInviteEmail: { memberId: member.id },
    revokeMemberAccess: { memberId: member.id },
    setMemberDisabled: { memberId: member.id, disabled: true },
    issueMemberToken: { inviteCode: member.inviteCode },
    getMemberAssignments: {},
    submitScan: buildScanRequest(zone),
    submitScans: { scans: [buildScanRequest(zone)] },
    saveSchedule: schedule,
    deleteSchedule: { scheduleId: schedule.scheduleId },
    acknowledgeAlerts: { slotIds: [slot.id] },
    submitIssue: buildIssueRequest(zone),
    getIssuePhotoUrls: { issueId: issue.issueId },
    resolveIssue: { issueId: issue.issueId, resolutionNote: 'Refilled' },
  };
  return { manager, supervisor, member, site, zone, requests };
}

/** Asserts that every call fails with `expectedCode` and that none writes. */
async function expectCallsRefused(calls, expectedCode) {
  const documentsBefore = await readAllDocuments();
  expect(calls).not.toHaveLength(0);
  for (const { caller, name, request } of calls) {
    const code = await caller.callFunction(name, request).then(
      () => 'ok',
      (error) => error.code,
    );
    expect({ name, request, code }).toEqual({ name, request, code: expectedCode });
  }
  expect(await readAllDocuments()).toEqual(documentsBefore);
}

let fixture;

beforeEach(async () => {
  fixture = await createRequestFixture();
});

function buildCall(caller, name, overrides = {}) {
  return { caller, name, request: { ...fixture.requests[name], ...overrides } };
}

function buildCalls(caller, ...nameLists) {
  return nameLists.flat().map((name) => buildCall(caller, name));
}

test('the fixture has a well-formed request for every callable', () => {
  const uncoveredNames = Object.keys(requestSchemas).filter(
    (name) => !fixture.requests[name] || !requestSchemas[name].isValidSync(fixture.requests[name]),
  );

  expect(uncoveredNames).toEqual([]);
});

describe('roles', () => {
  test('refuses a signed-out caller', async () => {
    const calls = buildCalls(
      signedOutCaller,
      ACCOUNT_CALLABLES,
      MEMBER_CALLABLES,
      USER_CALLABLES,
      MANAGER_CALLABLES,
    );

    await expectCallsRefused(calls, 'unauthenticated');
  });

  test('refuses a cleaner, also one whose sign-in has an email', async () => {
    const { uid, token } = fixture.member.authData;
    const cleaner = createCaller({ uid, token: { ...token, email: generateEmail() } });

    await expectCallsRefused(
      buildCalls(cleaner, ACCOUNT_CALLABLES, USER_CALLABLES, MANAGER_CALLABLES),
      'permission-denied',
    );
  });

  test("refuses a supervisor on managers' and cleaners' callables", async () => {
    await expectCallsRefused(
      buildCalls(fixture.supervisor, MANAGER_CALLABLES, MEMBER_CALLABLES),
      'permission-denied',
    );
  });

  test("refuses a manager on cleaners' callables", async () => {
    await expectCallsRefused(buildCalls(fixture.manager, MEMBER_CALLABLES), 'permission-denied');
  });

  test('refuses an account with no organization', async () => {
    const calls = buildCalls(
      await createAccount(),
      MEMBER_CALLABLES,
      USER_CALLABLES,
      MANAGER_CALLABLES,
    );

    await expectCallsRefused(calls, 'permission-denied');
  });
});

describe('organizations', () => {
  test("refuses every request about another organization's records", async () => {
    const other = await createSiteFixture();
    const names = MANAGER_CALLABLES.filter((name) => name !== 'listSupervisorInvites');

    await expectCallsRefused(
      [
        ...buildCalls(other.manager, names, ['getIssuePhotoUrls', 'resolveIssue']),
        buildCall(other.member, 'submitIssue'),
      ],
      'not-found',
    );
  });

  test("refuses a request with one id of another organization among the caller's own", async () => {
    const { manager, site, zone } = await createSiteFixture();
    const supervisor = await createSupervisor(manager, []);
    const siteIds = [site.id, fixture.site.id];
    const zones = [{ zoneId: fixture.zone.id, name: 'Hall', type: 'other' }];

    await expectCallsRefused(
      [
        buildCall(manager, 'saveZone', { siteId: site.id }),
        buildCall(manager, 'createZones', { siteId: site.id, zones }),
        buildCall(manager, 'saveMember', { memberId: 'new-member', siteIds }),
        buildCall(manager, 'updateSupervisorSites', { userId: supervisor.id, siteIds }),
        buildCall(manager, 'saveSchedule', { siteId: site.id, zoneIds: [zone.id] }),
        buildCall(manager, 'saveSchedule', { siteId: site.id, scheduleId: 'new-schedule' }),
      ],
      'not-found',
    );
  });
});

describe('malformed input', () => {
  test.each([
    ['a wrong type', /./, { nested: true }],
    ['a number as text', /^(name|text|address|email|phone)$/, 42],
    ['an id containing a slash', /Id$/, 'a/b'],
    ['an id list containing a slash', /Ids$/, ['a/b']],
    ['oversized text', /./, 'x'.repeat(1_001)],
    ['an unknown time zone', /^timeZone$/, 'Mars/Olympus'],
  ])('refuses %s in every parameter', async (_description, parameterPattern, value) => {
    const calls = Object.entries(fixture.requests).flatMap(([name, request]) => {
      const caller = MEMBER_CALLABLES.includes(name) ? fixture.member : fixture.manager;
      return Object.keys(request)
        .filter((parameterName) => parameterPattern.test(parameterName))
        .map((parameterName) => buildCall(caller, name, { [parameterName]: value }));
    });

    await expectCallsRefused(calls, 'invalid-argument');
  });

  test.each([null, 'text', [[1]], { constructor: 1 }])(
    'refuses the request %j',
    async (request) => {
      await expectRefusal(fixture.manager.callFunction('saveSite', request), 'invalid_request');
    },
  );

  test('names the parameter, the constraint and the value', async () => {
    const request = { ...fixture.requests.saveSchedule, intervalMin: 14 };

    await expect(fixture.manager.callFunction('saveSchedule', request)).rejects.toThrow(
      'intervalMin must be an integer between 15 and 1440, got 14',
    );
  });

  test('keeps an invite code out of the message', async () => {
    const inviteCode = `${fixture.member.inviteCode}.`;

    await expect(signedOutCaller.callFunction('issueMemberToken', { inviteCode })).rejects.toThrow(
      /^inviteCode must be exactly 32 characters, got a string of length 33$/,
    );
  });
});
