import { useHasConnection } from '@tidystamp/client';
import { noop, retry } from 'es-toolkit/function';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  markActiveTokenObsolete,
  registerPushToken,
  unregisterObsoleteTokens,
} from '../../services/pushRegistration';
import { useAccount } from '../account/useAccount';
import { useDependencies } from '../useDependencies';
import { useNotificationPermission } from './useNotificationPermission';

const INITIAL_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Repeats `task` with backoff until it succeeds. Returns the function that stops the retries. */
function startRetryLoop(task: () => Promise<void>): () => void {
  const abortController = new AbortController();
  retry(task, {
    signal: abortController.signal,
    delay: (attemptIndex) =>
      Math.min(INITIAL_RETRY_DELAY_MS * 2 ** attemptIndex, MAX_RETRY_DELAY_MS),
  }).catch(noop);
  return () => abortController.abort();
}

/**
 * Keeps this phone's token on the signed-in user while it can show notifications. Without the
 * permission the token is removed, so that the server sends the alerts by email instead.
 */
export function usePushTokenRegistration(): void {
  const { t } = useTranslation('manager');
  const { notifications } = useDependencies().deviceAdapters;
  const { callFunction } = useDependencies().firebaseClient;
  const { user } = useAccount();
  const { permission } = useNotificationPermission();
  const hasConnection = useHasConnection();
  const [pushToken, setPushToken] = useState<string | null>(null);
  const channelName = t('alerts.channelName');
  // Watching the user's record also repairs a timed-out removal that reaches the server late.
  const isOnServer = pushToken !== null && user.pushTokens.includes(pushToken);

  useEffect(() => {
    if (permission !== 'granted' || !hasConnection) return undefined;
    return notifications.subscribeToPushToken(channelName, setPushToken);
  }, [channelName, hasConnection, notifications, permission]);

  useEffect(() => {
    if (permission === undefined || !hasConnection) return undefined;
    return startRetryLoop(async () => {
      if (permission !== 'granted') await markActiveTokenObsolete();
      else if (pushToken) await registerPushToken(callFunction, pushToken, isOnServer);
      await unregisterObsoleteTokens(callFunction);
      // One snapshot can merge the registration with a late removal, and then show no change.
      if (permission === 'granted' && pushToken && !isOnServer) {
        throw new Error("pushToken is not in the user's record yet");
      }
    });
  }, [callFunction, hasConnection, isOnServer, permission, pushToken]);
}

/** Stops a signed-out user's pushes: at once, or when the phone next has a connection. */
export function usePushTokenRelease(authUid: string | null | undefined): void {
  const { notifications } = useDependencies().deviceAdapters;
  const { callFunction } = useDependencies().firebaseClient;
  const hasConnection = useHasConnection();
  const isSignedOut = authUid === null;

  useEffect(() => {
    if (isSignedOut) void notifications.dismissAll();
  }, [isSignedOut, notifications]);

  useEffect(
    () =>
      startRetryLoop(async () => {
        if (isSignedOut) await markActiveTokenObsolete();
        if (hasConnection) await unregisterObsoleteTokens(callFunction);
      }),
    [callFunction, hasConnection, isSignedOut],
  );
}
