import type { User } from '@tidystamp/domain';
import { FirebaseError, type FirebaseApp } from 'firebase/app';
import { doc, getFirestore, updateDoc, type DocumentData } from 'firebase/firestore';

const WRITE_TIMEOUT_MS = 10_000;

/** The fields that the rules let a user write on their own document. */
export type ProfileChanges = Partial<
  Pick<User, 'name' | 'language' | 'pushEnabled' | 'alertsReadAt'>
>;

/** `updateDoc` stays pending for as long as the server is unreachable. */
function updateWithTimeout(app: FirebaseApp, path: string, changes: DocumentData): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(
        new FirebaseError('deadline-exceeded', `Update of ${path} exceeded ${WRITE_TIMEOUT_MS} ms`),
      );
    }, WRITE_TIMEOUT_MS);
    updateDoc(doc(getFirestore(app), path), changes)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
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
