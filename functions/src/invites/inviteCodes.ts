import {
  buildInviteUrl,
  INVITE_CODE_LENGTH,
  LIMITS,
  type InviteKind,
  type InviteLink,
  type Language,
} from '@tidystamp/domain';
import { addHours } from 'date-fns/addHours';
import { createCallableError } from '../callables/callableError';
import type { InvocationContext } from '../dependencies';
import { computeSha256, generateToken } from '../tokens';

/** The link works once an invite with `getInviteId(inviteCode)` is stored. */
export function generateInviteLink(
  kind: InviteKind,
  language: Language,
  { getInviteSettings, now }: InvocationContext,
): InviteLink {
  const inviteCode = generateToken(INVITE_CODE_LENGTH);
  const { invitePageUrl } = getInviteSettings();
  return {
    url: buildInviteUrl({ invitePageUrl, kind, inviteCode, language }),
    inviteCode,
    expiresAt: addHours(now, LIMITS.inviteValidityDays * 24).toISOString(),
  };
}

export function getInviteId(inviteCode: string): string {
  return computeSha256(inviteCode);
}

export function assertNotExpired({ expiresAt }: { expiresAt: Date }, now: Date): void {
  if (now > expiresAt) {
    throw createCallableError('invite_expired', `inviteCode expired at ${expiresAt.toISOString()}`);
  }
}
