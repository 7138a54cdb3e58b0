import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { parseInviteLink, type CallableResponse, type ParsedInvite } from '@tidystamp/domain';
import { hasEditedForm, useDiscardConfirmation } from '@tidystamp/ui';
import { addEventListener, getInitialURL } from 'expo-linking';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useDependencies } from '../useDependencies';

export type OpenedInvite = Exclude<ParsedInvite, { status: 'absent' }>;
export type InviteDetails = CallableResponse<'getSupervisorInvite'>;

interface OpenedInviteState {
  openedInvite: OpenedInvite | null;
  dismissInvite: () => void;
}

/**
 * The supervisor invite in the link that launched the app, or that reached it while running. Join
 * replaces every screen, so the user first decides about an edited form.
 */
export function useOpenedInvite(): OpenedInviteState {
  const [openedInvite, setOpenedInvite] = useState<OpenedInvite | null>(null);
  const confirmDiscard = useDiscardConfirmation();

  const handleUrl = useEffectEvent(async (url: string | null) => {
    const invite = parseInviteLink(url ?? '', 'supervisor');
    if (invite.status === 'absent') return;
    if (!hasEditedForm() || (await confirmDiscard())) setOpenedInvite(invite);
  });

  useEffect(() => {
    void getInitialURL().then((url) => handleUrl(url));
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
