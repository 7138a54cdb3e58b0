import { useConfirmation, useToast } from '@tidystamp/ui';
import { createContext, use, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { signInWithLink, signOutMember, trackSignedInMember } from '../services/session';
import { useSessionStore } from '../store/sessionStore';
import { useDependencies } from './useDependencies';

export const MemberIdContext = createContext<string | null>(null);

export function useMemberId(): string {
  const memberId = use(MemberIdContext);
  if (memberId === null) throw new Error('useMemberId requires a MemberIdContext ancestor');
  return memberId;
}

/** The signed-in member; null when signed out, and undefined until the stored session is read. */
export function useSessionMemberId(): string | null | undefined {
  const { auth } = useDependencies().firebaseClient;
  const isRestored = useSessionStore((state) => state.isRestored);
  const memberId = useSessionStore((state) => state.memberId);
  useEffect(() => (isRestored ? trackSignedInMember(auth) : undefined), [auth, isRestored]);
  return isRestored ? memberId : undefined;
}

/** Signs in with the access link in a text. A failure shows on Welcome, or else as a toast. */
export function useSignIn(): (text: string) => Promise<void> {
  const { t } = useTranslation('companion');
  const { firebaseClient } = useDependencies();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();

  function confirmSwitch(name: string): Promise<boolean> {
    return requestConfirmation({
      title: t('signIn.switchTitle', { name }),
      message: t('signIn.switchMessage'),
      confirmLabel: t('signIn.switchConfirm'),
    });
  }

  return async (text) => {
    if (useSessionStore.getState().isSigningIn) return;
    useSessionStore.setState({ isSigningIn: true, accessFailure: null });
    const accessFailure = await signInWithLink(firebaseClient, text, confirmSwitch);
    useSessionStore.setState({ isSigningIn: false });

    if (accessFailure === null) return;
    if (useSessionStore.getState().memberId === null) useSessionStore.setState({ accessFailure });
    else showToast(t(`signIn.failures.${accessFailure}`));
  };
}

export function useSignOut(): () => Promise<void> {
  const { auth } = useDependencies().firebaseClient;
  return () => signOutMember(auth);
}
