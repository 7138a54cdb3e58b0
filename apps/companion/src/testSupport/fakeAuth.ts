import { buildMemberUid } from '@tidystamp/domain';

// Replaces firebase/auth. A custom token is a member id.

function createUser(memberId) {
  return memberId && { uid: buildMemberUid(memberId) };
}

export function createFakeAuth(memberId) {
  return {
    currentUser: createUser(memberId),
    listeners: new Set(),
    authStateReady: async () => {},
  };
}

export function onIdTokenChanged(auth, listener) {
  auth.listeners.add(listener);
  void auth.authStateReady().then(() => listener(auth.currentUser));
  return () => auth.listeners.delete(listener);
}

export function onAuthStateChanged(auth, listener) {
  return onIdTokenChanged(auth, listener);
}

export async function signInWithCustomToken(auth, memberId) {
  auth.currentUser = createUser(memberId);
  auth.listeners.forEach((listener) => listener(auth.currentUser));
}

export function signOut(auth) {
  return signInWithCustomToken(auth, null);
}
