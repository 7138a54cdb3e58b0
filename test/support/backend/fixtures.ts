import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import sharp from 'sharp';
import { auth, createCaller, dependencies, readRecord, signedOutCaller } from './testBackend';

export function generateEmail() {
  return `${randomUUID()}@tidystamp.example`;
}

/** A signed-in email account with no user document. */
export async function createAccount(email = generateEmail()) {
  const { uid } = await auth.createUser({ email });
  const token = { email, auth_time: dependencies.getCurrentTime().getTime() / 1000 };
  return { ...createCaller({ uid, token }), id: uid, email };
}

export async function createManager(language = 'en') {
  const account = await createAccount();
  const { orgId } = await account.callFunction('createOrganization', {
    name: 'Dana Reyes',
    organizationName: 'Brightway',
    language,
  });
  return { ...account, orgId };
}

export async function createSupervisor(manager, siteIds, language = 'en') {
  const account = await createAccount();
  const { inviteCode } = await manager.callFunction('inviteSupervisor', {
    email: account.email,
    siteIds,
  });
  await account.callFunction('acceptSupervisorInvite', { inviteCode, name: 'Sam Ortiz', language });
  return account;
}

export async function createSite(manager, overrides = {}) {
  const siteId = randomUUID();
  await manager.callFunction('saveSite', {
    siteId,
    name: 'Gym North',
    timeZone: 'UTC',
    ...overrides,
  });
  return readRecord('sites', siteId);
}

export async function createZone(manager, site, name = 'Lobby') {
  const zoneId = randomUUID();
  await manager.callFunction('saveZone', { zoneId, siteId: site.id, name, type: 'lobby' });
  return readRecord('zones', zoneId);
}

export function buildZoneList(zoneCount) {
  return range(zoneCount).map((index) => ({
    zoneId: randomUUID(),
    name: `Room ${index + 1}`,
    type: 'other',
  }));
}

/** Resolves with the zones' ids. */
export async function createNumberedZones(manager, site, zoneCount) {
  const zones = buildZoneList(zoneCount);
  await manager.callFunction('createZones', { siteId: site.id, zones });
  return zones.map(({ zoneId }) => zoneId);
}

/** A caller with the uid and claims of the custom token that `inviteCode` yields. */
export async function redeemMemberInvite(inviteCode) {
  const { customToken, memberId } = await signedOutCaller.callFunction('issueMemberToken', {
    inviteCode,
  });
  const { uid, claims } = JSON.parse(
    Buffer.from(customToken.split('.')[1], 'base64url').toString(),
  );
  return { ...createCaller({ uid, token: claims }), id: memberId, inviteCode };
}

export async function signInMember(manager, memberId) {
  const { inviteCode } = await manager.callFunction('createMemberInvite', { memberId });
  return redeemMemberInvite(inviteCode);
}

export function buildMemberRequest(siteIds, overrides = {}) {
  return {
    memberId: randomUUID(),
    name: 'Rosa Díaz',
    phone: '(202) 555-0142',
    siteIds,
    language: 'es',
    ...overrides,
  };
}

export async function createMember(manager, siteIds, overrides = {}) {
  const request = buildMemberRequest(siteIds, overrides);
  await manager.callFunction('saveMember', request);
  return signInMember(manager, request.memberId);
}

export async function createSiteFixture() {
  const manager = await createManager();
  const site = await createSite(manager);
  const zone = await createZone(manager, site);
  const member = await createMember(manager, [site.id]);
  return { manager, site, zone, member };
}

/** One slot a day, 10:00 to 12:00, with 10 minutes of grace. */
export function buildScheduleRequest(zone, overrides = {}) {
  return {
    scheduleId: randomUUID(),
    siteId: zone.siteId,
    zoneIds: [zone.id],
    daysOfWeek: range(7),
    windowStart: '10:00',
    windowEnd: '12:00',
    intervalMin: 120,
    graceMin: 10,
    active: true,
    ...overrides,
  };
}

export async function registerPushToken(user) {
  const pushToken = `ios:${randomUUID()}`;
  await user.callFunction('registerPushToken', { pushToken });
  return pushToken;
}

/** A site fixture with a saved schedule and a manager who receives pushes. */
export async function createScheduleFixture(scheduleOverrides = {}) {
  const fixture = await createSiteFixture();
  const schedule = buildScheduleRequest(fixture.zone, scheduleOverrides);
  await fixture.manager.callFunction('saveSchedule', schedule);
  return { ...fixture, schedule, pushToken: await registerPushToken(fixture.manager) };
}

export function buildScanRequest(zone, overrides = {}) {
  return {
    clientScanId: randomUUID(),
    tokenScanned: zone.tagToken,
    method: 'qr',
    scannedAt: dependencies.getCurrentTime().toISOString(),
    ...overrides,
  };
}

/** Resolves with the scan's id. */
export async function submitScanAt(member, zone, scannedAt) {
  const request = buildScanRequest(zone, { scannedAt: scannedAt.toISOString() });
  await member.callFunction('submitScan', request);
  return request.clientScanId;
}

export async function createBase64Image(background, format = 'jpeg') {
  const image = sharp({ create: { width: 8, height: 8, channels: 3, background } });
  return (await image.toFormat(format).toBuffer()).toString('base64');
}

export function buildIssueRequest(zone, overrides = {}) {
  return {
    issueId: randomUUID(),
    zoneId: zone.id,
    text: 'Out of soap',
    createdAt: dependencies.getCurrentTime().toISOString(),
    photos: [],
    ...overrides,
  };
}
