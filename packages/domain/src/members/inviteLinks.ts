import type { Language } from '../records';
import { normalizeText } from '../text/normalization';

export const INVITE_CODE_LENGTH = 32;

export type InviteKind = 'member' | 'supervisor';

/** The invite page opens the app with this prefix followed by the invite code. */
export const INVITE_APP_URL_PREFIXES: Record<InviteKind, string> = {
  member: 'tidystamp://join?member=',
  supervisor: 'tidystamp-manager://join?supervisor=',
};

interface InviteUrlParts {
  invitePageUrl: string;
  kind: InviteKind;
  inviteCode: string;
  language: Language;
}

/** The code is in the fragment, which browsers and link previews never send to a server. */
export function buildInviteUrl(parts: InviteUrlParts): string {
  return `${parts.invitePageUrl}?lang=${parts.language}#${parts.kind}=${parts.inviteCode}`;
}

export type ParsedInvite =
  { status: 'complete'; inviteCode: string } | { status: 'incomplete' } | { status: 'absent' };

/** Finds the invite code in a page URL, an app URL, or a whole message that contains either. */
export function parseInviteLink(text: string, kind: InviteKind): ParsedInvite {
  // Link scanners in mail services percent-encode the separators.
  const pattern = new RegExp(`(?:[#?&]|%23)${kind}(?:=|%3D)([A-Za-z0-9]*)`, 'i');
  const candidateCode = pattern.exec(normalizeText(text))?.[1];
  if (candidateCode === undefined) return { status: 'absent' };
  if (candidateCode.length < INVITE_CODE_LENGTH) return { status: 'incomplete' };
  return { status: 'complete', inviteCode: candidateCode.slice(0, INVITE_CODE_LENGTH) };
}
