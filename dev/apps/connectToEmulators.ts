import { createFirebaseClient, type FirebaseClient } from '@tidystamp/client/firebaseClient';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFunctionsEmulator } from 'firebase/functions';
import { PORTS, PROJECT_ID } from '../environment';

/** `appName` lets one process hold several signed-in clients. */
export function connectToEmulators(
  host: string,
  persistence: Persistence,
  appName?: string,
): FirebaseClient {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' }, appName);
  const firebaseClient = createFirebaseClient(app, persistence);
  connectAuthEmulator(firebaseClient.auth, `http://${host}:${PORTS.auth}`, {
    disableWarnings: true,
  });
  connectFunctionsEmulator(firebaseClient.functions, host, PORTS.functions);
  return firebaseClient;
}
