import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { parseInviteLink, type CallableResponse, type ParsedInvite } from '@tidystamp/domain';
import { addEventListener, getInitialURL } from 'expo-linking';
import { useCallback, useEffect, useState } from 'react';
import { useDependencies } from './useDependencies';

export type OpenedInvite = Exclude<ParsedInvite, { status: 'absent' }>;
export type InviteDetails = CallableResponse<'getSupervisorInvite'>;

interface OpenedInviteState {
  openedInvite: OpenedInvite | null;
  dismissInvite: () => void;
}

/** The supervisor invite in the link that launched the app, or that reached it while running. */
export function useOpenedInvite(): OpenedInviteState {
  const [openedInvite, setOpenedInvite] = useState<OpenedInvite | null>(null);

  useEffect(() => {
    function handleUrl(url: string | null): void {
      const invite = parseInviteLink(url ?? '', 'supervisor');
      if (invite.status !== 'absent') setOpenedInvite(invite);
    }
    void getInitialURL().then(handleUrl);
    const subscription = addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, []);

  return { openedInvite, dismissInvite: useCallback(() => setOpenedInvite(null), []) };
}

export function useInviteDetails(inviteCode: string): UseQueryResult<InviteDetails> {
  const { callFunction } = useDependencies().firebaseClient;
  return useQuery({
    queryKey: ['inviteDetails', inviteCode],
    queryFn: () => callFunction('getSupervisorInvite', { inviteCode }),
    networkMode: 'always',
    retry: false,
    staleTime: Infinity,
    gcTime: 0,
    meta: { persistence: 'none' },
  });
}
