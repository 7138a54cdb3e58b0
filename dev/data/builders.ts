import {
  buildMemberUid,
  type CallableRequest,
  type Language,
  type Member,
  type ScanVerdict,
  type Schedule,
  type ScheduleTiming,
  type Site,
  type Zone,
} from '@tidystamp/domain';
import { getOwnedRecord } from '@tidystamp/functions/database/reads';
import { runSlotJob } from '@tidystamp/functions/slots/runSlotJob';
import { randomUUID } from 'node:crypto';
import { backend, createDirectCaller, type DirectCaller } from './directCalls';

export const TEST_PASSWORD = 'tidystamp';

export const DEFAULT_TIMING: ScheduleTiming = {
  daysOfWeek: [0, 1, 2, 3, 4, 5, 6],
  windowStart: '08:00',
  windowEnd: '18:00',
  endsNextDay: false,
  intervalMin: 120,
  graceMin: 10,
};

const { database } = backend;

export interface TestAccount extends DirectCaller {
  userId: string;
  orgId: string;
  email: string;
  language: Language;
}

export interface TestCleaner extends DirectCaller {
  member: Member;
  inviteCode: string;
  inviteUrl: string;
}

interface AccountOptions {
  name?: string;
  email?: string;
  language?: Language;
}

export function generateEmail(prefix: string): string {
  return `${prefix}.${randomUUID().slice(0, 6)}@example.com`;
}

async function createLogin(email: string): Promise<DirectCaller & { userId: string }> {
  const { uid } = await backend.auth.createUser({ email, password: TEST_PASSWORD });
  return { userId: uid, ...createDirectCaller(uid, { email }) };
}

export async function createManager({
  name = 'Alex Kim',
  email = generateEmail('alex'),
  language = 'en',
  organizationName = 'Brightside Cleaning',
}: AccountOptions & { organizationName?: string } = {}): Promise<TestAccount> {
  const login = await createLogin(email);
  const request = { name, organizationName, language };
  return {
    ...login,
    ...(await login.callFunction('createOrganization', request)),
    email,
    language,
  };
}

export async function createSupervisor(
  manager: TestAccount,
  sites: Site[],
  { name = 'Sam Rivera', email = generateEmail('sam'), language = 'en' }: AccountOptions = {},
): Promise<TestAccount> {
  const siteIds = sites.map((site) => site.id);
  const { inviteCode } = await manager.callFunction('inviteSupervisor', { email, siteIds });
  const login = await createLogin(email);
  await login.callFunction('acceptSupervisorInvite', { inviteCode, name, language });
  return { ...login, orgId: manager.orgId, email, language };
}

export async function createSite(
  manager: TestAccount,
  overrides: Partial<CallableRequest<'saveSite'>> = {},
): Promise<Site> {
  const request = {
    siteId: randomUUID(),
    name: 'Gym North',
    timeZone: 'America/New_York',
    ...overrides,
  };
  await manager.callFunction('saveSite', request);
  return getOwnedRecord(database.sites.doc(request.siteId), manager.orgId);
}

export async function createZone(
  manager: TestAccount,
  site: Site,
  overrides: Partial<CallableRequest<'saveZone'>> = {},
): Promise<Zone> {
  const request = {
    zoneId: randomUUID(),
    siteId: site.id,
    name: 'Lobby',
    type: 'lobby' as const,
    ...overrides,
  };
  await manager.callFunction('saveZone', request);
  return getOwnedRecord(database.zones.doc(request.zoneId), manager.orgId);
}

/** An active member, with an access link that still works. */
export async function createCleaner(
  manager: TestAccount,
  sites: Site[],
  overrides: Partial<CallableRequest<'saveMember'>> = {},
): Promise<TestCleaner> {
  const memberId = overrides.memberId ?? randomUUID();
  await manager.callFunction('saveMember', {
    memberId,
    name: 'Rosa Ortega',
    phone: '+1 202 555 0142',
    siteIds: sites.map((site) => site.id),
    language: 'en',
    ...overrides,
  });
  const { inviteCode, url } = await manager.callFunction('createMemberInvite', { memberId });
  await manager.callFunction('issueMemberToken', { inviteCode });

  const member = await getOwnedRecord(database.members.doc(memberId), manager.orgId);
  const claims = { orgId: member.orgId, sessionVersion: member.sessionVersion };
  return {
    member,
    inviteCode,
    inviteUrl: url,
    ...createDirectCaller(buildMemberUid(memberId), claims),
  };
}

export function buildScanRequest(
  zone: Zone,
  overrides: Partial<CallableRequest<'submitScan'>> = {},
): CallableRequest<'submitScan'> {
  return {
    clientScanId: randomUUID(),
    tokenScanned: zone.tagToken,
    method: 'qr',
    scannedAt: new Date().toISOString(),
    ...overrides,
  };
}

export function submitScan(
  cleaner: TestCleaner,
  zone: Zone,
  overrides: Partial<CallableRequest<'submitScan'>> = {},
): Promise<ScanVerdict> {
  return cleaner.callFunction('submitScan', buildScanRequest(zone, overrides));
}

/** Submits a scan that the server receives at `scannedAt`, without an upload delay. */
export function submitScanAt(
  cleaner: TestCleaner,
  zone: Zone,
  scannedAt: Date,
  overrides: Partial<CallableRequest<'submitScan'>> = {},
): Promise<ScanVerdict> {
  const request = buildScanRequest(zone, { scannedAt: scannedAt.toISOString(), ...overrides });
  return cleaner.createCallerAt(scannedAt)('submitScan', request);
}

/** Defaults to every day, 08:00 to 18:00, every 2 hours. Slots exist from `createdAt` on. */
export async function createSchedule(
  manager: TestAccount,
  zones: Zone[],
  overrides: Partial<CallableRequest<'saveSchedule'>> = {},
  createdAt = new Date(),
): Promise<Schedule> {
  const request = {
    scheduleId: randomUUID(),
    siteId: zones[0]?.siteId ?? '',
    zoneIds: zones.map((zone) => zone.id),
    ...DEFAULT_TIMING,
    active: true,
    ...overrides,
  };
  await manager.createCallerAt(createdAt)('saveSchedule', request);
  return getOwnedRecord(database.schedules.doc(request.scheduleId), manager.orgId);
}

export function runSlotJobNow(pushSender = backend.pushSender): Promise<void> {
  return runSlotJob({ ...backend, pushSender });
}
