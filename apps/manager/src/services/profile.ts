import type { User } from '@tidystamp/domain';
import type { FirebaseApp } from 'firebase/app';
import { doc, getFirestore, updateDoc, type DocumentData } from 'firebase/firestore';
import { sendWithTimeout } from './requestTimeout';

const WRITE_TIMEOUT_MS = 10_000;

/** The fields that the rules let a user write on their own document. */
export type ProfileChanges = Partial<
  Pick<User, 'name' | 'language' | 'pushEnabled' | 'alertsReadAt'>
>;

function updateWithTimeout(app: FirebaseApp, path: string, changes: DocumentData): Promise<void> {
  return sendWithTimeout(() => updateDoc(doc(getFirestore(app), path), changes), WRITE_TIMEOUT_MS);
}

export function updateProfile(
  app: FirebaseApp,
  userId: string,
  changes: ProfileChanges,
): Promise<void> {
  return updateWithTimeout(app, `users/${userId}`, changes);
}

export function renameOrganization(app: FirebaseApp, orgId: string, name: string): Promise<void> {
  return updateWithTimeout(app, `organizations/${orgId}`, { name });
}
