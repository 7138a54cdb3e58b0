import {
  addLocalDays,
  getLocalDate,
  selectCurrentSlots,
  sortByName,
  type AssignedSlot,
  type AssignedZone,
  type Site,
  type Slot,
  type Zone,
} from '@tidystamp/domain';
import { pick, sortBy } from 'es-toolkit';
import { authenticateMember } from '../callables/authentication';
import { defineCallable } from '../callables/defineCallable';
import { getOwnedRecords, getRecord, listRecords } from '../database/reads';
import type { InvocationContext } from '../dependencies';
import { computeSha256 } from '../tokens';
import { listActiveZones } from '../zones/listActiveZones';

function convertToAssignedZone(zone: Zone): AssignedZone {
  return {
    ...pick(zone, ['id', 'siteId', 'name', 'type']),
    tagTokenHash: computeSha256(zone.tagToken),
    lastScanAt: zone.lastScanAt?.toISOString() ?? null,
  };
}

function convertToAssignedSlot(slot: Slot): AssignedSlot {
  return {
    ...pick(slot, ['id', 'siteId', 'scheduleId', 'zoneId', 'localDate', 'status']),
    dueStart: slot.dueStart.toISOString(),
    dueEnd: slot.dueEnd.toISOString(),
    graceEnd: slot.graceEnd.toISOString(),
  };
}

async function listSiteSlots(site: Site, { database, now }: InvocationContext): Promise<Slot[]> {
  const today = getLocalDate(now, site.timeZone);
  const tomorrow = addLocalDays(today, 1);
  const slots = await listRecords(
    database.slots
      .where('siteId', '==', site.id)
      .where('localDate', 'in', [addLocalDays(today, -1), today, tomorrow]),
  );
  return [
    ...selectCurrentSlots(slots, site.timeZone, now),
    ...slots.filter(({ localDate }) => localDate === tomorrow),
  ];
}

export const getMemberAssignments = defineCallable(
  'getMemberAssignments',
  authenticateMember,
  async (_request, context) => {
    const { database, caller } = context;
    const [organization, assignedSites] = await Promise.all([
      getRecord(database.organizations.doc(caller.orgId)),
      getOwnedRecords(database.sites, caller.siteIds, caller.orgId),
    ]);
    const sites = sortByName(assignedSites.filter(({ archived }) => !archived));
    const [zonesPerSite, slotsPerSite] = await Promise.all([
      Promise.all(sites.map((site) => listActiveZones(database, site.id))),
      Promise.all(sites.map((site) => listSiteSlots(site, context))),
    ]);
    const zones = sortByName(zonesPerSite.flat());
    const activeZoneIds = new Set(zones.map(({ id }) => id));
    const slots = slotsPerSite.flat().filter(({ zoneId }) => activeZoneIds.has(zoneId));

    return {
      member: pick(caller, ['id', 'name', 'language']),
      organizationName: organization.name,
      sites: sites.map((site) => pick(site, ['id', 'name', 'address', 'timeZone'])),
      zones: zones.map(convertToAssignedZone),
      slots: sortBy(slots.map(convertToAssignedSlot), ['dueStart']),
    };
  },
);
