import AsyncStorage from '@react-native-async-storage/async-storage';
import { object, string } from 'yup';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { AuthAccount } from '../services/authentication';

interface SessionState {
  /** Null when signed out, and undefined until the stored session is read. */
  authAccount: AuthAccount | null | undefined;
  /** True from the creation of an Auth account until its user record exists or fails. */
  isSigningUp: boolean;
}

const storedSessionSchema = object({
  authAccount: object({ uid: string().required(), email: string().required() }).required(),
}).required();

/** What Auth has already reported takes precedence over the stored copy. */
function mergeStoredSession(storedSession: unknown, state: SessionState): SessionState {
  if (state.authAccount !== undefined) return state;
  if (!storedSessionSchema.isValidSync(storedSession, { strict: true })) return state;
  return { ...state, authAccount: storedSession.authAccount };
}

/** Auth reports a restored account only after a request, so a stored copy opens the cache sooner. */
export const useSessionStore = create<SessionState>()(
  persist((): SessionState => ({ authAccount: undefined, isSigningUp: false }), {
    name: 'session',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ authAccount }) => ({ authAccount }),
    merge: mergeStoredSession,
  }),
);
