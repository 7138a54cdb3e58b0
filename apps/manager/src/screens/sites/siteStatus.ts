import type { LocalDate } from '@tidystamp/domain';
import type { SiteCounts } from '../../services/siteCounts';

export type SiteStatus = 'missed' | 'acknowledged' | 'unscheduled' | 'closed' | 'idle' | 'on_track';

/** Null when `counts` are of an earlier day and say nothing about today. */
export function getSiteStatus(
  counts: SiteCounts,
  today: LocalDate,
  closedDates: LocalDate[],
): SiteStatus | null {
  if (counts.openMissedCount > 0) return 'missed';
  if (counts.activeScheduleCount === 0) return 'unscheduled';
  if (counts.localDate < today) return null;
  if (counts.missedCount > 0) return 'acknowledged';
  if (counts.totalCount > 0) return 'on_track';
  return closedDates.includes(today) ? 'closed' : 'idle';
}
