import type { UseQueryResult } from '@tanstack/react-query';
import {
  getLocalDate,
  getSlotPhase,
  selectCurrentSlots,
  type Site,
  type Slot,
  type SlotPhase,
} from '@tidystamp/domain';
import { sortBy } from 'es-toolkit/array';
import { useEffect, useMemo, useRef } from 'react';
import { subscribeToCurrentSlots } from '../../services/currentSlots';
import { useAccount } from '../account/useAccount';
import { useLiveQuery } from '../queries/useLiveQuery';
import { useIsOffline } from '../useConnection';

export interface SlotWithPhase extends Slot {
  phase: SlotPhase;
}

interface CurrentSlots {
  query: UseQueryResult<Slot[]>;
  /** Earliest first. Empty until the query has data. */
  slots: SlotWithPhase[];
}

/** The site's slots of today, and of a night shift that is still running. */
export function useCurrentSlots(site: Site, now: Date): CurrentSlots {
  const { scope } = useAccount();
  const isOffline = useIsOffline();
  // The key has no date, so that a cached night shift is still found after midnight.
  const query = useLiveQuery({
    queryKey: ['currentSlots', site.id],
    createSubscription: () => subscribeToCurrentSlots(scope, site, new Date()),
  });
  const { data, refetch } = query;

  const today = getLocalDate(now, site.timeZone);
  const subscribedDate = useRef(today);
  useEffect(() => {
    if (subscribedDate.current !== today) void refetch();
    subscribedDate.current = today;
  }, [today, refetch]);

  // A cached pending slot may have been completed since, so elapsed time must not make it missed.
  const isFromCache =
    isOffline || (query.isFetching && !query.isFetchedAfterMount) || query.failureCount > 0;
  const phaseTimeMs = isFromCache ? query.dataUpdatedAt : now.getTime();

  const slots = useMemo(
    () =>
      sortBy(selectCurrentSlots(data ?? [], site.timeZone, now), ['dueStart']).map((slot) => ({
        ...slot,
        phase: getSlotPhase(slot, new Date(phaseTimeMs)),
      })),
    [data, site.timeZone, now, phaseTimeMs],
  );
  return { query, slots };
}
