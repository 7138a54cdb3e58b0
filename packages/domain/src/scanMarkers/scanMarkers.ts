import { millisecondsInMinute } from 'date-fns/constants';
import { sortBy } from 'es-toolkit/array';
import type { Scan } from '../records';

const MAX_UPLOAD_DELAY_MS = 15 * millisecondsInMinute;
const MAX_CLOCK_OFFSET_MS = 5 * millisecondsInMinute;
const RAPID_SCAN_ZONE_COUNT = 3;
export const RAPID_SCAN_WINDOW_MS = 30_000;

/** A fact about a scan that a manager may want to check. It never changes the scan's validity. */
export type ScanMarker =
  | { type: 'rapid_scans' }
  | { type: 'clock_ahead' | 'clock_behind' | 'late_upload'; durationMs: number };

type ScanTiming = Pick<Scan, 'scannedAt' | 'receivedAt' | 'clockOffsetMs'>;
type ZoneVisit = Pick<Scan, 'id' | 'memberId' | 'zoneId' | 'scannedAt'>;

/**
 * The markers of `scan`, most significant first. `isRapid` comes from `findRapidScanIds`.
 * The upload delay excludes the clock offset, so a slow clock alone is not a late upload.
 */
export function listScanMarkers(scan: ScanTiming, isRapid: boolean): ScanMarker[] {
  const clockOffsetMs = scan.clockOffsetMs ?? 0;
  const uploadDelayMs = scan.receivedAt.getTime() + clockOffsetMs - scan.scannedAt.getTime();
  const markers: ScanMarker[] = [];

  if (Math.abs(clockOffsetMs) > MAX_CLOCK_OFFSET_MS) {
    const type = clockOffsetMs > 0 ? 'clock_ahead' : 'clock_behind';
    markers.push({ type, durationMs: Math.abs(clockOffsetMs) });
  }
  if (isRapid) markers.push({ type: 'rapid_scans' });
  if (uploadDelayMs > MAX_UPLOAD_DELAY_MS) {
    markers.push({ type: 'late_upload', durationMs: uploadDelayMs });
  }
  return markers;
}

/** The scans in any 30-second window in which one member scanned three or more different zones. */
export function findRapidScanIds(scans: readonly ZoneVisit[]): Set<string> {
  const zoneScans = scans.filter((scan) => scan.zoneId !== null);
  const rapidScanIds = new Set<string>();
  let windowScans: ZoneVisit[] = [];

  for (const scan of sortBy(zoneScans, ['memberId', ({ scannedAt }) => scannedAt.getTime()])) {
    const windowStartMs = scan.scannedAt.getTime() - RAPID_SCAN_WINDOW_MS;
    windowScans = [...windowScans, scan].filter(
      ({ memberId, scannedAt }) =>
        memberId === scan.memberId && scannedAt.getTime() >= windowStartMs,
    );
    if (new Set(windowScans.map(({ zoneId }) => zoneId)).size >= RAPID_SCAN_ZONE_COUNT) {
      for (const { id } of windowScans) rapidScanIds.add(id);
    }
  }
  return rapidScanIds;
}
