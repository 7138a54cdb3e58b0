/** Clients choose member ids, so an unprefixed id could equal a manager's auth uid. */
const MEMBER_UID_PREFIX = 'member:';

export function buildMemberUid(memberId: string): string {
  return MEMBER_UID_PREFIX + memberId;
}

/** Returns the member id of a cleaner's auth uid, or null for any other uid. */
export function parseMemberUid(authUid: string): string | null {
  return authUid.startsWith(MEMBER_UID_PREFIX) ? authUid.slice(MEMBER_UID_PREFIX.length) : null;
}
