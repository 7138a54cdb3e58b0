import { buildTagUri, sortByName } from '@tidystamp/domain';
import type { Database } from '@tidystamp/functions/database/createDatabase';
import { listRecords } from '@tidystamp/functions/database/reads';
import { keyBy, sortBy } from 'es-toolkit';

export interface ZoneLabel {
  zoneId: string;
  zoneName: string;
  siteName: string;
  organizationName: string;
  tagUri: string;
  nfcWritten: boolean;
}

/** The current label of every active zone, in every organization. */
export async function listZoneLabels(database: Database): Promise<{ labels: ZoneLabel[] }> {
  const [zones, sites, organizations] = await Promise.all([
    listRecords(database.zones.where('archived', '==', false)),
    listRecords(database.sites),
    listRecords(database.organizations),
  ]);
  const sitesById = keyBy(sites, ({ id }) => id);
  const organizationsById = keyBy(organizations, ({ id }) => id);
  const labels = sortByName(zones).map((zone) => ({
    zoneId: zone.id,
    zoneName: zone.name,
    siteName: sitesById[zone.siteId]?.name ?? '',
    organizationName: organizationsById[zone.orgId]?.name ?? '',
    tagUri: buildTagUri(zone.tagToken),
    nfcWritten: zone.nfcWrittenAt !== null,
  }));
  return { labels: sortBy(labels, ['organizationName', 'siteName']) };
}
