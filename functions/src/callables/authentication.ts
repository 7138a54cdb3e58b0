import { parseMemberUid, type Member, type User } from '@tidystamp/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { CallableRequest } from 'firebase-functions/https';
import type { Database } from '../database/createDatabase';
import { findRecord } from '../database/reads';
import { createCallableError } from './callableError';

export type AuthData = NonNullable<CallableRequest['auth']>;

export type Authenticate<Caller> = (
  authData: AuthData | undefined,
  database: Database,
) => Caller | Promise<Caller>;

/** The claims of a cleaner's custom token. */
export type MemberClaims = Pick<Member, 'orgId' | 'sessionVersion'>;

export interface MemberSession extends MemberClaims {
  memberId: string;
}

function assertSignedIn(authData: AuthData | undefined): asserts authData is AuthData {
  if (!authData) throw createCallableError('not_signed_in', 'The request has no ID token');
}

function createRoleError(authUid: string, expectedRole: string): Error {
  return createCallableError('role_not_allowed', `Caller ${authUid} is not ${expectedRole}`);
}

export function allowAnyCaller(): null {
  return null;
}

/** An email account, with or without a user document. */
export function authenticateAccount(authData: AuthData | undefined): AuthData & { email: string } {
  assertSignedIn(authData);
  const { email } = authData.token;
  if (!email || parseMemberUid(authData.uid) !== null) {
    throw createRoleError(authData.uid, 'an email account');
  }
  return { ...authData, email };
}

/** Throws unless `authUid` belongs to an organization that is not being deleted. */
export async function getActiveUser(
  database: Database,
  authUid: string,
  transaction?: Transaction,
): Promise<User> {
  const user = await findRecord(database.users.doc(authUid), transaction);
  if (!user) throw createRoleError(authUid, 'a user of an organization');
  if (user.deletionStartedAt) {
    throw createCallableError('organization_deleting', `orgId ${user.orgId} is being deleted`);
  }
  return user;
}

/** A manager or a supervisor. */
export function authenticateUser(
  authData: AuthData | undefined,
  database: Database,
): Promise<User> {
  return getActiveUser(database, authenticateAccount(authData).uid);
}

export async function authenticateManager(
  authData: AuthData | undefined,
  database: Database,
): Promise<User> {
  const user = await authenticateUser(authData, database);
  if (user.role !== 'manager') throw createRoleError(user.id, 'a manager');
  return user;
}

/** Reads only the ID token. The handler must pass the result to `assertSessionValid`. */
export function parseMemberSession(authData: AuthData | undefined): MemberSession {
  assertSignedIn(authData);
  const memberId = parseMemberUid(authData.uid);
  if (memberId === null) throw createRoleError(authData.uid, 'a member');
  return { memberId, orgId: authData.token.orgId, sessionVersion: authData.token.sessionVersion };
}

export function assertMemberEnabled(member: Member): void {
  if (member.status === 'disabled') {
    throw createCallableError('member_disabled', `memberId ${member.id} is disabled`);
  }
}

export function assertSessionValid(
  session: MemberSession,
  member: Member | undefined,
): asserts member is Member {
  if (member && member.orgId === session.orgId) {
    assertMemberEnabled(member);
    if (member.sessionVersion === session.sessionVersion) return;
  }
  throw createCallableError(
    'session_revoked',
    `sessionVersion ${session.sessionVersion} of memberId ${session.memberId} is revoked`,
  );
}

export async function authenticateMember(
  authData: AuthData | undefined,
  database: Database,
): Promise<Member> {
  const session = parseMemberSession(authData);
  const member = await findRecord(database.members.doc(session.memberId));
  assertSessionValid(session, member);
  return member;
}

/** Keeps an item that one member queued from being stored under another member's name. */
export function assertSameMember(itemMemberId: string | null | undefined, caller: Member): void {
  if (itemMemberId && itemMemberId !== caller.id) {
    throw createCallableError(
      'member_mismatch',
      `The item's memberId differs from the caller's, ${caller.id}`,
    );
  }
}

export function canAccessSite(user: User, siteId: string): boolean {
  return user.role === 'manager' || user.siteIds.includes(siteId);
}
