import type { InstantRange, Scan } from '@tidystamp/domain';
import {
  documentId,
  limit,
  orderBy,
  startAfter,
  where,
  type QueryConstraint,
} from 'firebase/firestore';
import { buildScannedAtFilters, getAdjacentRange, subscribeToReceivedScans } from '../scans';
import { fetchRecords, type DataScope } from '../scopedQueries';
import type { Subscription } from '../subscription';
import type { LogCursor, LogPage, LogQuery } from './logState';

/** The queries on `receivedAt` return the whole site's scans, newest first, whatever the filter. */
export interface LogSource {
  fetchPage: (cursor: LogCursor | null) => Promise<LogPage>;
  subscribeToLatest: (scanLimit: number) => Subscription<Scan[]>;
  fetchReceivedSince: (receivedAt: Date, scanLimit: number) => Promise<Scan[]>;
}

/** Disjoint ranges around `rows` (newest first) in which the filter hides adjacent scans. */
function listHiddenRanges(rows: Scan[], { zoneId, scannedAtRange }: LogQuery): InstantRange[] {
  const hasHiddenScans = ({ start, end }: InstantRange): boolean =>
    zoneId !== null ||
    (scannedAtRange !== null && (start < scannedAtRange.start || end > scannedAtRange.end));

  const mergedRanges: InstantRange[] = [];
  for (const range of rows.map(getAdjacentRange).filter(hasHiddenScans)) {
    const laterRange = mergedRanges.at(-1);
    if (laterRange && laterRange.start <= range.end) laterRange.start = range.start;
    else mergedRanges.push(range);
  }
  return mergedRanges;
}

export function createLogSource(scope: DataScope, logQuery: LogQuery): LogSource {
  const { siteId, zoneId, memberId, scannedAtRange, pageSize } = logQuery;
  const memberFilters = memberId ? [where('memberId', '==', memberId)] : [];
  const logOrder = [orderBy('scannedAt', 'desc'), orderBy(documentId(), 'desc')];

  function fetchScans(constraints: QueryConstraint[]): Promise<Scan[]> {
    return fetchRecords(scope, { collectionName: 'scans', siteId, constraints });
  }

  async function fetchPage(cursor: LogCursor | null): Promise<LogPage> {
    const rows = await fetchScans([
      ...(zoneId ? [where('zoneId', '==', zoneId)] : []),
      ...memberFilters,
      ...(scannedAtRange ? buildScannedAtFilters(scannedAtRange) : []),
      ...logOrder,
      ...(cursor ? [startAfter(cursor.scannedAt, cursor.id)] : []),
      limit(pageSize),
    ]);
    const adjacentScans = await Promise.all(
      listHiddenRanges(rows, logQuery).map((range) =>
        fetchScans([...memberFilters, ...buildScannedAtFilters(range), ...logOrder]),
      ),
    );
    return { scans: [...rows, ...adjacentScans.flat()], cursor: rows[pageSize - 1] ?? null };
  }

  return {
    fetchPage,
    subscribeToLatest: (scanLimit) => subscribeToReceivedScans(scope, { siteId }, scanLimit),
    fetchReceivedSince: (receivedAt, scanLimit) =>
      fetchScans([
        where('receivedAt', '>=', receivedAt),
        orderBy('receivedAt', 'desc'),
        limit(scanLimit),
      ]),
  };
}
