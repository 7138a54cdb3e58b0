import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { RejectReason, ScanMethod, Zone } from '../records';

export const MAX_SCAN_AGE_MS = 72 * millisecondsInHour;
export const MAX_CLOCK_LEAD_MS = 10 * millisecondsInMinute;

export interface ScanCandidate {
  method: string;
  tokenScanned: string;
  scannedAt: Date;
  receivedAt: Date;
  /** The zone of the member's organization that the token was issued for, if any. */
  zone: Pick<Zone, 'siteId' | 'tagToken' | 'archived'> | null;
  memberSiteIds: readonly string[];
}

export function isScanMethod(method: string): method is ScanMethod {
  return method === 'qr' || method === 'nfc';
}

/** Returns the first reason that applies, or null for a valid scan. */
export function getRejectReason(candidate: ScanCandidate): RejectReason | null {
  const { zone } = candidate;
  if (!isScanMethod(candidate.method)) return 'manual_not_allowed';
  if (zone === null) return 'unknown_code';
  if (zone.tagToken !== candidate.tokenScanned) return 'stale_code';
  if (zone.archived) return 'zone_archived';
  if (!candidate.memberSiteIds.includes(zone.siteId)) return 'not_assigned';

  const ageMs = candidate.receivedAt.getTime() - candidate.scannedAt.getTime();
  if (ageMs > MAX_SCAN_AGE_MS || -ageMs > MAX_CLOCK_LEAD_MS) return 'clock';
  return null;
}
