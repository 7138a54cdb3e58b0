import { normalizeEmail, type User } from '@tidystamp/domain';
import type { Auth } from 'firebase-admin/auth';

type UserProfile = Pick<User, 'id' | 'orgId' | 'role' | 'name' | 'email' | 'language' | 'siteIds'>;

export function buildUser(profile: UserProfile): User {
  return {
    ...profile,
    authUid: profile.id,
    email: normalizeEmail(profile.email),
    pushTokens: [],
    pushEnabled: true,
    alertsReadAt: null,
  };
}

/** The claim distinguishes a removed supervisor from an unfinished sign-up: neither has a user. */
export async function setRemovalClaim(
  auth: Auth,
  authUid: string,
  isRemoved: boolean,
): Promise<void> {
  try {
    await auth.setCustomUserClaims(authUid, isRemoved ? { removedFromOrganization: true } : null);
  } catch (error) {
    if ((error as { code?: string }).code !== 'auth/user-not-found') throw error;
  }
}

/** Takes at most 1,000 uids. A uid with no account counts as deleted. */
export async function deleteAuthAccounts(auth: Auth, authUids: string[]): Promise<void> {
  const { errors } = await auth.deleteUsers(authUids);
  if (errors[0]) throw errors[0].error;
}
