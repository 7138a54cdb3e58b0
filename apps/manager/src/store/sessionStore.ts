import { create } from 'zustand';
import type { AuthAccount } from '../services/authentication';

interface SessionState {
  /** Null when signed out, and undefined until the stored session is read. */
  authAccount: AuthAccount | null | undefined;
  /** True from the creation of an Auth account until its user record exists or fails. */
  isSigningUp: boolean;
}

export const useSessionStore = create<SessionState>(() => ({
  authAccount: undefined,
  isSigningUp: false,
}));
