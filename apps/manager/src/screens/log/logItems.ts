import { getDayStart, getLocalDate, type LocalDate } from '@tidystamp/domain';
import type { LogRows, LogScan } from '../../services/scanLog/logState';

export type LogItem =
  | { type: 'day'; key: string; localDate: LocalDate }
  | {
      type: 'scan';
      key: string;
      scan: LogScan;
      isRapid: boolean;
      isFirst: boolean;
      isLast: boolean;
    };

/** Flattens the rows into list items, with a header before each day in `timeZone`. */
export function buildLogItems({ scans, rapidScanIds }: LogRows, timeZone: string): LogItem[] {
  const rapidIds = new Set(rapidScanIds);
  const items: LogItem[] = [];
  let dayStartMs = Infinity;

  scans.forEach((scan, scanIndex) => {
    const isFirst = scan.scannedAt.getTime() < dayStartMs;
    if (isFirst) {
      const localDate = getLocalDate(scan.scannedAt, timeZone);
      dayStartMs = getDayStart(localDate, timeZone).getTime();
      // The list holds its first visible key in position, which would hide a new day above it.
      items.push({ type: 'day', key: `day/${scanIndex === 0 ? 'first' : localDate}`, localDate });
    }
    const nextScan = scans[scanIndex + 1];
    const isLast = !nextScan || nextScan.scannedAt.getTime() < dayStartMs;
    items.push({
      type: 'scan',
      key: scan.id,
      scan,
      isRapid: rapidIds.has(scan.id),
      isFirst,
      isLast,
    });
  });
  return items;
}
