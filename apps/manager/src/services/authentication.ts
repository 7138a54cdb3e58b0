import { onAuthStateChanged, signInWithEmailAndPassword, type Auth } from 'firebase/auth';

export interface Credentials {
  email: string;
  password: string;
}

export function subscribeToAuthUid(auth: Auth, onChange: (uid: string | null) => void): () => void {
  return onAuthStateChanged(auth, (authUser) => onChange(authUser?.uid ?? null));
}

export async function signIn(auth: Auth, { email, password }: Credentials): Promise<void> {
  await signInWithEmailAndPassword(auth, email, password);
}
