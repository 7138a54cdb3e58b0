import {
  getDayStart,
  getLocalDate,
  getOverdueCutoff,
  type CollectionName,
  type LocalDate,
  type Site,
} from '@tidystamp/domain';
import { limit, orderBy, where, type QueryConstraint } from 'firebase/firestore';
import { countRecords, fetchRecords, type DataScope } from './scopedQueries';
import { countCurrentSlots, getOverdueTimeMs, type SlotCounts } from './slotCounts';

export interface SiteCounts extends SlotCounts {
  /** The site's date when it was counted. Cached counts can be of an earlier day. */
  localDate: LocalDate;
  zoneCount: number;
  validScanCount: number;
  activeScheduleCount: number;
  /** Unacknowledged misses of any date. */
  openMissedCount: number;
}

/** Like `getSlotPhase`, counts an overdue slot as missed before the slot job has marked it. */
export async function fetchSiteCounts(
  scope: DataScope,
  site: Site,
  now: Date,
): Promise<SiteCounts> {
  const today = getLocalDate(now, site.timeZone);
  const overdueCutoff = getOverdueCutoff(now);
  const isPending = where('status', '==', 'pending');
  const countSiteRecords = (
    collectionName: CollectionName,
    ...constraints: QueryConstraint[]
  ): Promise<number> => countRecords(scope, { collectionName, siteId: site.id, constraints });

  const [
    slotCounts,
    zoneCount,
    validScanCount,
    activeScheduleCount,
    openAlertCount,
    overdueCount,
    [nextDueSlot],
  ] = await Promise.all([
    countCurrentSlots(scope, { sites: [site], today }, now),
    countSiteRecords('zones', where('archived', '==', false)),
    countSiteRecords(
      'scans',
      where('valid', '==', true),
      where('scannedAt', '>=', getDayStart(today, site.timeZone)),
      orderBy('scannedAt', 'desc'),
    ),
    countSiteRecords('schedules', where('active', '==', true)),
    countSiteRecords('slots', where('status', '==', 'missed'), where('acknowledgedBy', '==', null)),
    countSiteRecords('slots', isPending, where('graceEnd', '<', overdueCutoff)),
    fetchRecords(scope, {
      collectionName: 'slots',
      siteId: site.id,
      constraints: [
        isPending,
        where('graceEnd', '>=', overdueCutoff),
        orderBy('graceEnd'),
        limit(1),
      ],
    }),
  ]);

  const { doneCount, missedCount, totalCount, expiresAtMs } = slotCounts;
  return {
    localDate: today,
    zoneCount,
    validScanCount,
    activeScheduleCount,
    openMissedCount: openAlertCount + overdueCount,
    doneCount,
    totalCount,
    // During an outage of the slot job, `overdueCount` includes slots of earlier days.
    missedCount: Math.min(missedCount + overdueCount, totalCount - doneCount),
    expiresAtMs: Math.min(expiresAtMs, nextDueSlot ? getOverdueTimeMs(nextDueSlot, now) : Infinity),
  };
}
