import { getNameKey, type ZoneType } from '@tidystamp/domain';
import {
  parseZoneList,
  suggestZoneType,
  validateZoneNames,
  type ValidatedZoneName,
} from '@tidystamp/domain/zoneLists';
import { memoize } from 'es-toolkit/function';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useZones } from '../../hooks/resources/useRecords';

export interface ZoneDraft extends ValidatedZoneName {
  zoneId: string;
  type: ZoneType;
}

interface ZoneDrafts {
  drafts: ZoneDraft[];
  /** The site's zone count once the drafts are saved. */
  resultingZoneCount: number;
  setDraftType: (zoneId: string, type: ZoneType) => void;
}

/** The zones that `listText` would add to the site. */
export function useZoneDrafts(siteId: string, listText: string): ZoneDrafts {
  const zones = useZones(siteId).data ?? [];
  const [selectedTypes, setSelectedTypes] = useState<Record<string, ZoneType>>({});
  // A name keeps its id across edits and retries, so a repeated request duplicates nothing.
  const [getIdForKey] = useState(() => memoize<(nameKey: string) => string>(() => randomUUID()));
  const getDraftId = (name: string): string => getIdForKey(getNameKey(name));

  // A zone that this form saved, perhaps without receiving the response, is not a collision.
  const existingNames = zones
    .filter((zone) => zone.id !== getDraftId(zone.name))
    .map((zone) => zone.name);
  const drafts = validateZoneNames(parseZoneList(listText), existingNames).map(
    ({ name, error }) => {
      const zoneId = getDraftId(name);
      return { zoneId, name, error, type: selectedTypes[zoneId] ?? suggestZoneType(name) };
    },
  );

  return {
    drafts,
    resultingZoneCount: existingNames.length + drafts.length,
    setDraftType: (zoneId, type) => setSelectedTypes({ ...selectedTypes, [zoneId]: type }),
  };
}
