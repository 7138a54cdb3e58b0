import { getNameKey, type CallableRequest, type User, type Zone } from '@tidystamp/domain';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { assertWithinLimit, createCallableError } from '../callables/callableError';
import type { CallContext } from '../callables/defineCallable';
import { runManagerTransaction } from '../callables/runManagerTransaction';
import {
  assertNotArchived,
  createNotFoundError,
  getSnapshots,
  getUnarchivedRecord,
} from '../database/reads';
import { incrementSiteRevision } from '../sites/incrementSiteRevision';
import { issueTagToken } from './issueTagToken';
import { listActiveZones } from './listActiveZones';

function assertUniqueNames(zones: readonly { name: string }[]): void {
  const nameKeys = new Set<string>();
  for (const { name } of zones) {
    const nameKey = getNameKey(name);
    if (nameKeys.has(nameKey)) {
      throw createCallableError(
        'zone_name_taken',
        `name must be unique within the site, got "${name}"`,
      );
    }
    nameKeys.add(nameKey);
  }
}

function assertZoneWritable(snapshot: DocumentSnapshot<Zone>, orgId: string, siteId: string): void {
  const zone = snapshot.data();
  if (!zone) return;
  if (zone.orgId !== orgId) throw createNotFoundError(snapshot.ref);
  assertNotArchived(zone);
  if (zone.siteId !== siteId) {
    throw createCallableError(
      'invalid_request',
      `siteId must be ${zone.siteId} for zoneId ${zone.id}, got ${siteId}`,
    );
  }
}

/** Creates or updates all of `zones`, or none. An existing zone keeps its tag token. */
export async function upsertZones(
  { siteId, zones }: CallableRequest<'createZones'>,
  context: CallContext<User>,
): Promise<void> {
  const { database, caller } = context;
  const { orgId } = caller;
  await runManagerTransaction(context, async (transaction) => {
    await getUnarchivedRecord(database.sites.doc(siteId), orgId, transaction);
    const zoneIds = zones.map(({ zoneId }) => zoneId);
    const references = zoneIds.map((zoneId) => database.zones.doc(zoneId));
    for (const snapshot of await getSnapshots(references, transaction)) {
      assertZoneWritable(snapshot, orgId, siteId);
    }

    const activeZones = await listActiveZones(database, siteId, transaction);
    const resultingZones = [...activeZones.filter(({ id }) => !zoneIds.includes(id)), ...zones];
    assertWithinLimit('zonesPerSite', resultingZones.length);
    assertUniqueNames(resultingZones);

    for (const { zoneId: id, name, type } of zones) {
      if (activeZones.some((zone) => zone.id === id)) {
        transaction.update(database.zones.doc(id), { name, type });
      } else {
        transaction.create(database.zones.doc(id), {
          id,
          orgId,
          siteId,
          name,
          type,
          tagToken: issueTagToken(database, { id, orgId, siteId }, transaction),
          tokenVersion: 1,
          nfcWrittenAt: null,
          archived: false,
          lastScanAt: null,
          lastScanMemberName: null,
        });
      }
    }
  });
  await incrementSiteRevision(database, { orgId, siteId });
}
