import {
  MAX_ACKNOWLEDGED_SLOTS_PER_REQUEST,
  type CallFunction,
  type MissReason,
  type Slot,
} from '@tidystamp/domain';
import { maxBy, uniq } from 'es-toolkit/array';
import { limit, orderBy, where, type QueryConstraint } from 'firebase/firestore';
import {
  countRecords,
  fetchRecords,
  subscribeToRecords,
  type DataScope,
  type RecordQuery,
} from './scopedQueries';
import { mapSubscription, type Subscription } from './subscription';

/** The badge shows "99+" from this count on. */
const MAX_UNREAD_COUNT = 100;

export type AlertStatus = 'open' | 'acknowledged';

export interface AlertFilter {
  status: AlertStatus;
  siteId: string | null;
}

export interface UnreadAlerts {
  count: number;
  siteIds: string[];
  newestMissedAt: Date | null;
}

/** The alerts that were open at one moment: those missed at or before `newestMissedAt`. */
export interface OpenAlertSnapshot {
  siteId: string | null;
  newestMissedAt: Date;
  count: number;
}

function buildAlertQuery(
  { status, siteId }: AlertFilter,
  ...constraints: QueryConstraint[]
): RecordQuery<'slots'> {
  return {
    collectionName: 'slots',
    siteId,
    constraints: [
      where('status', '==', 'missed'),
      where('acknowledgedBy', status === 'open' ? '==' : '!=', null),
      ...constraints,
    ],
  };
}

/** Open alerts, the most recently raised first. */
function buildOpenAlertQuery(
  siteId: string | null,
  ...constraints: QueryConstraint[]
): RecordQuery<'slots'> {
  return buildAlertQuery({ status: 'open', siteId }, orderBy('missedAt', 'desc'), ...constraints);
}

/** Ordered by `dueEnd`, because one run after an outage gives several days the same `missedAt`. */
export function subscribeToAlerts(
  scope: DataScope,
  filter: AlertFilter,
  itemLimit: number,
): Subscription<Slot[]> {
  return subscribeToRecords(
    scope,
    buildAlertQuery(filter, orderBy('dueEnd', 'desc'), limit(itemLimit)),
  );
}

export function subscribeToUnreadAlerts(
  scope: DataScope,
  alertsReadAt: Date | null,
): Subscription<UnreadAlerts> {
  const unreadQuery = buildOpenAlertQuery(
    null,
    where('missedAt', '>', alertsReadAt ?? new Date(0)),
    limit(MAX_UNREAD_COUNT),
  );
  return mapSubscription(subscribeToRecords(scope, unreadQuery), (slots) => ({
    count: slots.length,
    siteIds: uniq(slots.map((slot) => slot.siteId)),
    newestMissedAt: maxBy(slots, (slot) => Number(slot.missedAt))?.missedAt ?? null,
  }));
}

export function countOpenAlerts(scope: DataScope, siteId: string | null): Promise<number> {
  return countRecords(scope, buildOpenAlertQuery(siteId));
}

/** Null when no alert is open. */
export async function fetchOpenAlertSnapshot(
  scope: DataScope,
  siteId: string | null,
): Promise<OpenAlertSnapshot | null> {
  const [newestSlot] = await fetchRecords(scope, buildOpenAlertQuery(siteId, limit(1)));
  const newestMissedAt = newestSlot?.missedAt;
  if (!newestMissedAt) return null;

  const snapshotQuery = buildOpenAlertQuery(siteId, where('missedAt', '<=', newestMissedAt));
  return { siteId, newestMissedAt, count: await countRecords(scope, snapshotQuery) };
}

/** An acknowledged alert leaves the query, so a call after a failure continues with the rest. */
export async function acknowledgeAlertSnapshot(
  scope: DataScope,
  callFunction: CallFunction,
  { siteId, newestMissedAt }: OpenAlertSnapshot,
  missReason: MissReason | null,
): Promise<void> {
  const pageQuery = buildOpenAlertQuery(
    siteId,
    where('missedAt', '<=', newestMissedAt),
    limit(MAX_ACKNOWLEDGED_SLOTS_PER_REQUEST),
  );
  let slotIds: string[];
  do {
    slotIds = (await fetchRecords(scope, pageQuery)).map((slot) => slot.id);
    if (slotIds.length > 0) await callFunction('acknowledgeAlerts', { slotIds, missReason });
  } while (slotIds.length === MAX_ACKNOWLEDGED_SLOTS_PER_REQUEST);
}
