import type { FirebaseClient } from '@tidystamp/client';
import {
  getFailureReason,
  parseInviteLink,
  parseMemberUid,
  type CallFunction,
} from '@tidystamp/domain';
import { onAuthStateChanged, signInWithCustomToken, signOut, type Auth } from 'firebase/auth';
import { ACCESS_FAILURES, useSessionStore, type AccessFailure } from '../store/sessionStore';

const INVITE_CODE_SUFFIX_LENGTH = 8;

type ConfirmSwitch = (memberName: string) => Promise<boolean>;

export function getSignedInMemberId({ currentUser }: Auth): string | null {
  return currentUser && parseMemberUid(currentUser.uid);
}

/** Keeps the session store's member equal to Firebase Auth's, until unsubscribed. */
export function trackSignedInMember(auth: Auth): () => void {
  return onAuthStateChanged(auth, () =>
    useSessionStore.setState({ memberId: getSignedInMemberId(auth) }),
  );
}

export function signOutMember(auth: Auth): Promise<void> {
  return signOut(auth);
}

/** A `callFunction` that ends the session when the server has revoked it. */
export function createMemberCaller({ auth, callFunction }: FirebaseClient): CallFunction {
  return async (name, request) => {
    await auth.authStateReady();
    const callingUser = auth.currentUser;
    try {
      return await callFunction(name, request);
    } catch (error) {
      const reason = getFailureReason(error);
      const isRevoked = reason === 'session_revoked' || reason === 'member_disabled';
      // A new link may have replaced the revoked session while the request was in flight.
      if (isRevoked && auth.currentUser === callingUser) {
        useSessionStore.setState({ accessFailure: reason });
        await signOut(auth);
      }
      throw error;
    }
  };
}

function isCurrentInvite(inviteCode: string): boolean {
  const { memberId, inviteCodeSuffix } = useSessionStore.getState();
  return memberId !== null && inviteCodeSuffix !== null && inviteCode.endsWith(inviteCodeSuffix);
}

async function redeemInvite(
  { auth, callFunction }: FirebaseClient,
  inviteCode: string,
  confirmSwitch: ConfirmSwitch,
): Promise<void> {
  const invite = await callFunction('issueMemberToken', { inviteCode });
  const { memberId, language, welcomeLanguage } = useSessionStore.getState();
  const isSameMember = memberId === invite.memberId;
  if (memberId !== null && !isSameMember && !(await confirmSwitch(invite.memberName))) return;

  await signInWithCustomToken(auth, invite.customToken);
  useSessionStore.setState({
    inviteCodeSuffix: inviteCode.slice(-INVITE_CODE_SUFFIX_LENGTH),
    language: isSameMember ? language : (welcomeLanguage ?? invite.language),
    welcomeLanguage: null,
    accessFailure: null,
  });
}

/** Signs in with the access link in `text`. Resolves to the failure, which changes no session. */
export async function signInWithLink(
  firebaseClient: FirebaseClient,
  text: string,
  confirmSwitch: ConfirmSwitch,
): Promise<AccessFailure | null> {
  const link = parseInviteLink(text, 'member');
  if (link.status !== 'complete') return `link_${link.status}`;
  // Members reopen their link to start the app, also offline or after it has expired.
  if (isCurrentInvite(link.inviteCode)) return null;
  try {
    await redeemInvite(firebaseClient, link.inviteCode, confirmSwitch);
    return null;
  } catch (error) {
    const reason = getFailureReason(error);
    return ACCESS_FAILURES.find((failure) => failure === reason) ?? 'unexpected_error';
  }
}
