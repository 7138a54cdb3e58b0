import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { reconnectFirestore } from '../../services/reconnectFirestore';
import { useDependencies } from '../useDependencies';

/** On React Native, Firestore has no connectivity monitor and waits out a backoff of up to 60 s. */
export function useFirestoreReconnection(): void {
  const { app } = useDependencies().firebaseClient;
  useEffect(
    () =>
      onlineManager.subscribe((isOnline) => {
        if (isOnline) void reconnectFirestore(app);
      }),
    [app],
  );
}
