import type { CallFunction } from '@tidystamp/domain';
import { CALLABLE_HANDLERS } from '@tidystamp/functions/callableHandlers';
import type { AuthData } from '@tidystamp/functions/callables/authentication';
import { EMULATOR_ENVIRONMENT } from '../backend/startBackend';
import { PROJECT_ID } from '../environment';
import { createDevelopmentDependencies } from '../functions/createDevelopmentDependencies';
import { initializeAdminApp } from '../functions/initializeAdminApp';

Object.assign(process.env, EMULATOR_ENVIRONMENT);

/** Administrative access to the emulators from the current process. */
export const backend = createDevelopmentDependencies(initializeAdminApp(PROJECT_ID, 'direct'));

export interface DirectCaller {
  callFunction: CallFunction;
  /** Returns a `callFunction` for which the server's clock reads `now`. */
  createCallerAt: (now: Date) => CallFunction;
}

/** Runs the real handlers in this process, which avoids the Functions emulator's cold starts. */
export function createDirectCaller(uid: string, claims: object): DirectCaller {
  const auth = { uid, token: claims } as AuthData;
  const createCallerAt =
    (now: Date): CallFunction =>
    (name, data) =>
      CALLABLE_HANDLERS[name]({ auth, data }, { ...backend, getCurrentTime: () => now });
  return { createCallerAt, callFunction: (name, data) => createCallerAt(new Date())(name, data) };
}
