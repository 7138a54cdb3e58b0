import type { UseQueryResult } from '@tanstack/react-query';
import type { Schedule } from '@tidystamp/domain';
import { sortBy } from 'es-toolkit/array';
import { subscribeToRecords } from '../../services/scopedQueries';
import { mapSubscription } from '../../services/subscription';
import { useAccount } from '../account/useAccount';
import { useLiveQuery } from '../queries/useLiveQuery';

/** A site's schedules, paused ones included, in the order of their start times. */
export function useSchedules(siteId: string): UseQueryResult<Schedule[]> {
  const { scope } = useAccount();
  return useLiveQuery({
    queryKey: ['schedules', siteId],
    createSubscription: () =>
      mapSubscription(
        subscribeToRecords(scope, { collectionName: 'schedules', siteId }),
        (schedules) => sortBy(schedules, ['windowStart', 'windowEnd', 'id']),
      ),
  });
}
