import { FUNCTIONS_REGION, type CallFunction } from '@tidystamp/domain';
import type { FirebaseApp } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFunctions, httpsCallable, type Functions } from 'firebase/functions';

export interface FirebaseClient {
  app: FirebaseApp;
  auth: Auth;
  functions: Functions;
  callFunction: CallFunction;
}

const DEFAULT_TIMEOUT_MS = 30_000;
const EXTENDED_TIMEOUTS_MS: Record<string, number> = {
  submitIssue: 120_000,
  deleteAccount: 540_000,
};

export function createFirebaseClient(app: FirebaseApp, persistence: Persistence): FirebaseClient {
  const auth = initializeAuth(app, { persistence });
  const functions = getFunctions(app, FUNCTIONS_REGION);

  const callFunction: CallFunction = async (name, request) => {
    const timeout = EXTENDED_TIMEOUTS_MS[name] ?? DEFAULT_TIMEOUT_MS;
    const result = await httpsCallable<unknown, never>(functions, name, { timeout })(request);
    return result.data;
  };

  return { app, auth, functions, callFunction };
}
