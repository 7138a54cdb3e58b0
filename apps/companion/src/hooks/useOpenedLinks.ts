import { parseInviteLink, parseTagUri } from '@tidystamp/domain';
import { useEffect, useEffectEvent } from 'react';
import { useDependencies } from './useDependencies';
import { useSignIn } from './useSession';

interface OpenedLinkOptions {
  isEnabled: boolean;
  /** A tag's URI opened as a link is a typed code, so its token is not passed on. */
  onTagLink: () => void;
}

/** Handles the links that open the app: an access link signs in. */
export function useOpenedLinks({ isEnabled, onTagLink }: OpenedLinkOptions): void {
  const { subscribeToLinks } = useDependencies().deviceAdapters;
  const signIn = useSignIn();

  const handleLink = useEffectEvent((url: string) => {
    if (parseTagUri(url) !== null) onTagLink();
    else if (parseInviteLink(url, 'member').status !== 'absent') void signIn(url);
  });

  useEffect(() => {
    if (isEnabled) return subscribeToLinks((url) => handleLink(url));
  }, [isEnabled, subscribeToLinks]);
}
