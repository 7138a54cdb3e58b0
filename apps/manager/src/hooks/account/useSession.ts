import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  fetchRemovalClaim,
  signIn,
  signUp,
  subscribeToAuthAccount,
  type AuthAccount,
  type Credentials,
} from '../../services/authentication';
import { setServerReachability } from '../../store/connectionStore';
import { useSessionStore } from '../../store/sessionStore';
import { useDependencies } from '../useDependencies';

export function useAuthSubscription(): void {
  const { auth } = useDependencies().firebaseClient;
  useEffect(
    () =>
      subscribeToAuthAccount(auth, (authAccount) => {
        useSessionStore.setState({ authAccount });
        // Reachability comes from the previous account's listener, which no longer updates it.
        setServerReachability(true);
      }),
    [auth],
  );
}

/** Null during a sign-up, so that its form stays mounted and keeps its values after a failure. */
export function useAuthAccount(): AuthAccount | null | undefined {
  return useSessionStore((state) => (state.isSigningUp ? null : state.authAccount));
}

export function useSignIn(): (credentials: Credentials) => Promise<void> {
  const { auth } = useDependencies().firebaseClient;
  return (credentials) => signIn(auth, credentials);
}

type SignUp = (credentials: Credentials, createUserRecord: () => Promise<unknown>) => Promise<void>;

export function useSignUp(): SignUp {
  const { auth } = useDependencies().firebaseClient;
  return async (credentials, createUserRecord) => {
    useSessionStore.setState({ isSigningUp: true });
    try {
      await signUp(auth, credentials, createUserRecord);
    } finally {
      useSessionStore.setState({ isSigningUp: false });
    }
  };
}

export function useSignOut(): () => Promise<void> {
  const { auth } = useDependencies().firebaseClient;
  return () => auth.signOut();
}

/** For an account without a user record: true after a removal, false for an unfinished sign-up. */
export function useRemovalClaim(): UseQueryResult<boolean> {
  const { auth } = useDependencies().firebaseClient;
  return useQuery({
    queryKey: ['removalClaim'],
    queryFn: () => fetchRemovalClaim(auth),
    gcTime: 0,
    meta: { persistence: 'none' },
  });
}
