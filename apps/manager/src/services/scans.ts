import type { InstantRange, Scan, Slot } from '@tidystamp/domain';
import { RAPID_SCAN_WINDOW_MS } from '@tidystamp/domain/scanMarkers';
import { orderBy as sortRecords } from 'es-toolkit/array';
import { limit, orderBy, where, type QueryConstraint } from 'firebase/firestore';
import { subscribeToRecords, type DataScope } from './scopedQueries';
import { mapSubscription, type Subscription } from './subscription';

/** Bounds the listeners on the records around one scan, which normally number two or three. */
const RELATED_RECORD_LIMIT = 100;

export function buildScannedAtFilters({ start, end }: InstantRange): QueryConstraint[] {
  return [where('scannedAt', '>=', start), where('scannedAt', '<', end)];
}

/** The range that holds every scan that can share a rapid-scan window with `scan`. */
export function getAdjacentRange(scan: Scan): InstantRange {
  const scannedAtMs = scan.scannedAt.getTime();
  return {
    start: new Date(scannedAtMs - RAPID_SCAN_WINDOW_MS),
    end: new Date(scannedAtMs + RAPID_SCAN_WINDOW_MS + 1),
  };
}

/** The `scanLimit` scans that the server received last, newest first. */
export function subscribeToReceivedScans(
  scope: DataScope,
  { siteId, memberId }: { siteId?: string; memberId?: string },
  scanLimit: number,
): Subscription<Scan[]> {
  const constraints = [
    ...(memberId ? [where('memberId', '==', memberId)] : []),
    orderBy('receivedAt', 'desc'),
    limit(scanLimit),
  ];
  return mapSubscription(
    subscribeToRecords(scope, { collectionName: 'scans', siteId, constraints }),
    (scans) => sortRecords(scans, ['receivedAt', 'id'], ['desc', 'desc']).slice(0, scanLimit),
  );
}

/** The same member's scans around `scan`, at every site in the scope. */
export function subscribeToAdjacentScans(scope: DataScope, scan: Scan): Subscription<Scan[]> {
  return subscribeToRecords(scope, {
    collectionName: 'scans',
    constraints: [
      where('memberId', '==', scan.memberId),
      ...buildScannedAtFilters(getAdjacentRange(scan)),
      orderBy('scannedAt', 'desc'),
      limit(RELATED_RECORD_LIMIT),
    ],
  });
}

export function subscribeToCompletedSlots(scope: DataScope, scan: Scan): Subscription<Slot[]> {
  return mapSubscription(
    subscribeToRecords(scope, {
      collectionName: 'slots',
      siteId: scan.siteId,
      constraints: [where('scanId', '==', scan.id), limit(RELATED_RECORD_LIMIT)],
    }),
    (slots) => sortRecords(slots, ['dueStart'], ['asc']),
  );
}
