import {
  addLocalDays,
  getLocalDate,
  getOverdueCutoff,
  type LocalDate,
  type Site,
  type Slot,
} from '@tidystamp/domain';
import { limit, orderBy, where, type QueryConstraint } from 'firebase/firestore';
import { subscribeToRecords, type DataScope } from './scopedQueries';
import type { Subscription } from './subscription';

/** A 24-hour window and its grace period can end two dates after the window starts. */
const MAX_WINDOW_AGE_DAYS = 2;

/** Selects the last slot of the oldest window that started before `today` and is still running. */
export function buildRunningWindowConstraints(today: LocalDate, now: Date): QueryConstraint[] {
  return [
    where('localDate', '>=', addLocalDays(today, -MAX_WINDOW_AGE_DAYS)),
    where('localDate', '<', today),
    where('graceEnd', '>=', getOverdueCutoff(now)),
    orderBy('localDate'),
    orderBy('scheduleId'),
    orderBy('graceEnd', 'desc'),
    limit(1),
  ];
}

/** Today's slots of one site, and those of earlier dates only while a night shift is running. */
export function subscribeToCurrentSlots(
  scope: DataScope,
  site: Site,
  now: Date,
): Subscription<Slot[]> {
  const today = getLocalDate(now, site.timeZone);
  const subscribeToSlots = (constraints: QueryConstraint[]): Subscription<Slot[]> =>
    subscribeToRecords(scope, { collectionName: 'slots', siteId: site.id, constraints });

  return (onData, onError) => {
    let rangeListener: { startDate: LocalDate; stopListener: () => void } | undefined;

    function updateRange([runningSlot]: Slot[]): void {
      const startDate = runningSlot?.localDate ?? today;
      if (startDate === rangeListener?.startDate) return;
      rangeListener?.stopListener();
      const range = [where('localDate', '>=', startDate), where('localDate', '<=', today)];
      rangeListener = { startDate, stopListener: subscribeToSlots(range)(onData, onError) };
    }

    const windowSubscription = subscribeToSlots(buildRunningWindowConstraints(today, now));
    const stopWindowListener = windowSubscription(updateRange, onError);
    return () => {
      stopWindowListener();
      rangeListener?.stopListener();
    };
  };
}
