import type { Zone } from '@tidystamp/domain';

/** The first zone after `zoneId` that has no tag, continuing from the start of `zones`. */
export function findNextUntaggedZone(zones: readonly Zone[], zoneId: string): Zone | undefined {
  const zoneIndex = zones.findIndex((zone) => zone.id === zoneId);
  const otherZones = [...zones.slice(zoneIndex + 1), ...zones.slice(0, zoneIndex)];
  return otherZones.find((zone) => zone.nfcWrittenAt === null);
}
