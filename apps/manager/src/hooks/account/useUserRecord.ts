import type { UseQueryResult } from '@tanstack/react-query';
import type { User } from '@tidystamp/domain';
import { subscribeToRecord } from '../../services/scopedQueries';
import { setServerReachability } from '../../store/connectionStore';
import { useLiveQuery } from '../queries/useLiveQuery';
import { useDependencies } from '../useDependencies';

export const USER_QUERY_NAME = 'user';

/** The signed-in user's document; null when the server confirms that there is none. */
export function useUserRecord(authUid: string): UseQueryResult<User | null> {
  const { app } = useDependencies().firebaseClient;
  return useLiveQuery({
    queryKey: [USER_QUERY_NAME],
    createSubscription: () => subscribeToRecord(app, 'users', authUid, setServerReachability),
    meta: { persistence: 'essential' },
  });
}
