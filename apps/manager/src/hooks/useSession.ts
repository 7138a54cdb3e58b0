import { useEffect, useState } from 'react';
import { signIn, subscribeToAuthUid, type Credentials } from '../services/authentication';
import { useDependencies } from './useDependencies';

/** The signed-in uid; null when signed out, and undefined until the stored session is read. */
export function useAuthUid(): string | null | undefined {
  const { auth } = useDependencies().firebaseClient;
  const [authUid, setAuthUid] = useState<string | null>();
  useEffect(() => subscribeToAuthUid(auth, setAuthUid), [auth]);
  return authUid;
}

export function useSignIn(): (credentials: Credentials) => Promise<void> {
  const { auth } = useDependencies().firebaseClient;
  return (credentials) => signIn(auth, credentials);
}
