import AsyncStorage from '@react-native-async-storage/async-storage';
import { LANGUAGES, type Language } from '@tidystamp/domain';
import { pick } from 'es-toolkit/object';
import { object, string, type InferType } from 'yup';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const ACCESS_FAILURES = [
  'link_absent',
  'link_incomplete',
  'invite_expired',
  'invite_not_found',
  'session_revoked',
  'member_disabled',
  'network_unavailable',
  'unexpected_error',
] as const;

export type AccessFailure = (typeof ACCESS_FAILURES)[number];

const storedSessionSchema = object({
  /**
   * A copy of Firebase Auth's member. Auth reports its own only after a network request, which
   * takes up to a minute on a connection that carries no data.
   */
  memberId: string().defined().nullable(),
  /** Recognizes the session's access link without storing a usable code. */
  inviteCodeSuffix: string().defined().nullable(),
  language: string().oneOf(LANGUAGES).defined().nullable(),
  selectedSiteId: string().defined().nullable(),
  /** Why the last session ended or the last sign-in failed. */
  accessFailure: string().oneOf(ACCESS_FAILURES).defined().nullable(),
}).required();

interface SessionState extends InferType<typeof storedSessionSchema> {
  isRestored: boolean;
  isSigningIn: boolean;
  /** A choice made on Welcome, which overrides the language that the manager set. */
  welcomeLanguage: Language | null;
}

export const useSessionStore = create<SessionState>()(
  persist(
    (): SessionState => ({
      memberId: null,
      inviteCodeSuffix: null,
      language: null,
      selectedSiteId: null,
      accessFailure: null,
      isRestored: false,
      isSigningIn: false,
      welcomeLanguage: null,
    }),
    {
      name: 'session',
      storage: createJSONStorage(() => AsyncStorage),
      partialize: (state) =>
        pick(state, [
          'memberId',
          'inviteCodeSuffix',
          'language',
          'selectedSiteId',
          'accessFailure',
        ]),
      merge: (storedState, state) =>
        storedSessionSchema.isValidSync(storedState, { strict: true })
          ? { ...state, ...storedState }
          : state,
      onRehydrateStorage: () => markRestored,
    },
  ),
);

function markRestored(): void {
  useSessionStore.setState({ isRestored: true });
}

export function selectSite(selectedSiteId: string): void {
  if (selectedSiteId !== useSessionStore.getState().selectedSiteId) {
    useSessionStore.setState({ selectedSiteId });
  }
}

export function selectLanguage(language: Language): void {
  useSessionStore.setState(({ memberId }) => ({
    language,
    welcomeLanguage: memberId === null ? language : null,
  }));
}
