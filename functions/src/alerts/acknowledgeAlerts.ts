import { uniq } from 'es-toolkit';
import { authenticateManager } from '../callables/authentication';
import { defineCallable } from '../callables/defineCallable';
import { createNotFoundError, getSnapshots } from '../database/reads';
import { updateOptimistically } from '../database/writes';
import { incrementSiteRevision } from '../sites/incrementSiteRevision';

/** Skips a slot that is not missed, since a late scan can complete it while the list is open. */
export const acknowledgeAlerts = defineCallable(
  'acknowledgeAlerts',
  authenticateManager,
  async ({ slotIds, missReason }, { database, caller }) => {
    const snapshots = await getSnapshots(uniq(slotIds).map((id) => database.slots.doc(id)));
    const foreignSnapshot = snapshots.find((snapshot) => snapshot.data()?.orgId !== caller.orgId);
    if (foreignSnapshot) throw createNotFoundError(foreignSnapshot.ref);

    await updateOptimistically(database, snapshots, (slot) =>
      slot.status === 'missed'
        ? { acknowledgedBy: caller.id, missReason: missReason ?? slot.missReason }
        : null,
    );
    const siteIds = uniq(snapshots.map((snapshot): string => snapshot.get('siteId')));
    await Promise.all(
      siteIds.map((siteId) => incrementSiteRevision(database, { orgId: caller.orgId, siteId })),
    );
  },
);
