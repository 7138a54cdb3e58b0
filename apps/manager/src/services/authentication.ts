import { getFailureReason } from '@tidystamp/domain';
import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  getIdTokenResult,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  updatePassword,
  type Auth,
  type User as AuthUser,
} from 'firebase/auth';

export interface Credentials {
  email: string;
  password: string;
}

export interface AuthAccount {
  uid: string;
  email: string;
}

async function getAuthUser(auth: Auth): Promise<AuthUser> {
  await auth.authStateReady();
  if (!auth.currentUser) throw new Error('auth.currentUser must be set, got null');
  return auth.currentUser;
}

export function subscribeToAuthAccount(
  auth: Auth,
  onChange: (authAccount: AuthAccount | null) => void,
): () => void {
  return onAuthStateChanged(auth, (authUser) =>
    onChange(authUser && { uid: authUser.uid, email: authUser.email ?? '' }),
  );
}

export async function signIn(auth: Auth, { email, password }: Credentials): Promise<void> {
  await signInWithEmailAndPassword(auth, email, password);
}

async function createOrSignIn(auth: Auth, credentials: Credentials): Promise<void> {
  try {
    await createUserWithEmailAndPassword(auth, credentials.email, credentials.password);
  } catch (creationError) {
    if (getFailureReason(creationError) !== 'email_in_use') throw creationError;
    await signIn(auth, credentials).catch((signInError: unknown) => {
      throw getFailureReason(signInError) === 'wrong_credentials' ? creationError : signInError;
    });
  }
}

/**
 * Ends signed in with a user record, or signed out. An existing Auth account with the same
 * credentials is reused, so a repeated call completes an interrupted one.
 */
export async function signUp(
  auth: Auth,
  credentials: Credentials,
  createUserRecord: () => Promise<unknown>,
): Promise<void> {
  await createOrSignIn(auth, credentials);
  try {
    await createUserRecord();
  } catch (error) {
    await auth.signOut();
    throw error;
  }
}

/** Also resolves for an unknown `email`, so that the result does not reveal who has an account. */
export async function requestPasswordReset(
  auth: Auth,
  email: string,
  language: string,
): Promise<void> {
  auth.languageCode = language;
  try {
    await sendPasswordResetEmail(auth, email);
  } catch (error) {
    if (getFailureReason(error) !== 'wrong_credentials') throw error;
  }
}

export async function reauthenticateUser(auth: Auth, password: string): Promise<void> {
  const authUser = await getAuthUser(auth);
  const credential = EmailAuthProvider.credential(authUser.email ?? '', password);
  await reauthenticateWithCredential(authUser, credential);
}

export async function changePassword(
  auth: Auth,
  currentPassword: string,
  newPassword: string,
): Promise<void> {
  await reauthenticateUser(auth, currentPassword);
  await updatePassword(await getAuthUser(auth), newPassword);
}

/** Refreshes the ID token, which also signs out an account that the server has deleted. */
export async function fetchRemovalClaim(auth: Auth): Promise<boolean> {
  const { claims } = await getIdTokenResult(await getAuthUser(auth), true);
  return claims.removedFromOrganization === true;
}
