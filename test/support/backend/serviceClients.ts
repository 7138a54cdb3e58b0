import { deleteApp, getApps } from 'firebase/app';
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore/lite';
import { randomUUID } from 'node:crypto';
import { connectToEmulators } from '../../../dev/apps/connectToEmulators';
import { clearDatabase } from '../../../dev/backend/emulatorApi';
import { TEST_PASSWORD } from '../../../dev/data/builders';
import { backend } from '../../../dev/data/directCalls';
import { LOOPBACK_HOST } from '../../../dev/environment';
import { connectFirestoreToEmulator } from '../../../dev/manager/connectFirestoreToEmulator';

// Importing this module closes every client and empties the database after the file's tests.

// The SDK logs each failed request in full, and these tests cause failures on purpose.
setLogLevel('silent');

export async function signInClient(account) {
  const { app, auth } = connectToEmulators(LOOPBACK_HOST, inMemoryPersistence, randomUUID());
  connectFirestoreToEmulator(app, LOOPBACK_HOST);
  await signInWithEmailAndPassword(auth, account.email, TEST_PASSWORD);
  return app;
}

afterAll(async () => {
  await Promise.all([...getApps().map(deleteApp), backend.database.firestore.terminate()]);
  // The emulator scans a whole collection for each query, so bulk records would slow later tests.
  await clearDatabase();
});
