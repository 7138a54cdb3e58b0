import { getDeviceTimeZone } from '@tidystamp/client';
import type { CompactAssignments } from '@tidystamp/domain/agenda';
import { useMemo } from 'react';
import type { UploadItem, ZoneSummary } from '../services/uploads/uploadItems';
import { useAssignments } from './useAssignments';

interface ZoneDirectory {
  /** Grouped by site. */
  zones: ZoneSummary[];
  /** For the time of a scan whose zone is unknown. */
  defaultTimeZone: string;
  findZoneByHash: (tagTokenHash: string) => ZoneSummary | null;
  /** Also names a scan whose label the phone learned of after scanning it. */
  findItemZone: (item: UploadItem) => ZoneSummary | null;
}

function buildZoneDirectory({
  sites = [],
  zones = [],
}: Partial<CompactAssignments>): ZoneDirectory {
  const zonesByHash = new Map<string, ZoneSummary>();
  for (const { id: siteId, name: siteName, timeZone } of sites) {
    for (const { id, name, type, tagTokenHash } of zones.filter((zone) => zone.siteId === siteId)) {
      zonesByHash.set(tagTokenHash, { id, name, type, siteId, siteName, timeZone });
    }
  }

  const findZoneByHash = (hash: string): ZoneSummary | null => zonesByHash.get(hash) ?? null;
  return {
    zones: [...zonesByHash.values()],
    defaultTimeZone: sites[0]?.timeZone ?? getDeviceTimeZone(),
    findZoneByHash,
    findItemZone: (item) =>
      item.kind === 'scan' ? (item.zone ?? findZoneByHash(item.tagTokenHash)) : item.zone,
  };
}

export function useZoneDirectory(): ZoneDirectory {
  const assignments = useAssignments();
  return useMemo(() => buildZoneDirectory(assignments ?? {}), [assignments]);
}
