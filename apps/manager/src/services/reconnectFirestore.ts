import type { FirebaseApp } from 'firebase/app';
import { disableNetwork, enableNetwork, getFirestore } from 'firebase/firestore';

/** Restarts Firestore's streams, which resets their backoff. */
export async function reconnectFirestore(app: FirebaseApp): Promise<void> {
  const firestore = getFirestore(app);
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}
