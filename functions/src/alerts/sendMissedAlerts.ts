import { sortByName, type Slot, type User } from '@tidystamp/domain';
import { subHours } from 'date-fns/subHours';
import { difference, filterAsync } from 'es-toolkit';
import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { canAccessSite } from '../callables/authentication';
import { runIsolatedTasks } from '../concurrency';
import { getOwnedRecords } from '../database/reads';
import { updateOptimistically } from '../database/writes';
import type { InvocationContext } from '../dependencies';
import { groupById } from '../groupById';
import { deliverPush, listUsersWithAlertsOn } from '../notifications/pushDelivery';
import { buildAlertEmail, buildAlertPush, type SiteAlert } from './alertMessages';

/** Bounds the memory of one run. The next run sends the rest. */
const MAX_SLOTS_PER_RUN = 50_000;

/** An alert that reached none of its recipients is sent again by every run within this time. */
const RETRY_TIMEOUT_HOURS = 24;

export function queryUnnotifiedSlots({ database }: InvocationContext): Query<Slot> {
  return database.slots
    .where('status', '==', 'missed')
    .where('notifiedAt', '==', null)
    .orderBy('orgId');
}

/** Sends one push per site and one email for the failed pushes. Returns the delivered alerts. */
async function notifyRecipient(
  recipient: User,
  organizationAlerts: readonly SiteAlert[],
  context: InvocationContext,
): Promise<SiteAlert[]> {
  const { id, email, language } = recipient;
  const alerts = organizationAlerts.filter(({ site }) => canAccessSite(recipient, site.id));
  const pushedAlerts = await filterAsync(alerts, (alert) =>
    deliverPush(recipient, buildAlertPush(alert, language), context),
  );
  if (pushedAlerts.length === alerts.length) return alerts;

  try {
    await context.mailSender.send(
      email,
      buildAlertEmail(difference(alerts, pushedAlerts), language),
    );
    return alerts;
  } catch (error) {
    logger.error(`Alert email failed for userId ${id}`, error);
    return pushedAlerts;
  }
}

async function notifyOrganization(
  orgId: string,
  slotSnapshots: QueryDocumentSnapshot<Slot>[],
  context: InvocationContext,
): Promise<void> {
  const { database, now } = context;
  const openSlots = slotSnapshots
    .map((snapshot) => snapshot.data())
    .filter(({ acknowledgedBy }) => acknowledgedBy === null);
  const slotsBySiteId = groupById(openSlots, ({ siteId }) => siteId);
  const [users, sites] = await Promise.all([
    listUsersWithAlertsOn(database, orgId),
    getOwnedRecords(database.sites, [...slotsBySiteId.keys()], orgId),
  ]);
  const alerts = sortByName(sites)
    .filter((site) => users.some((user) => canAccessSite(user, site.id)))
    .map((site) => ({ site, slots: slotsBySiteId.get(site.id) ?? [] }));

  const deliveredAlerts = await Promise.all(
    users.map((user) => notifyRecipient(user, alerts, context)),
  );

  const failedSiteIds = difference(alerts, deliveredAlerts.flat()).map(({ site }) => site.id);
  const retryCutoff = subHours(now, RETRY_TIMEOUT_HOURS);
  await updateOptimistically(database, slotSnapshots, ({ siteId, missedAt }) => {
    const needsRetry = failedSiteIds.includes(siteId) && missedAt && missedAt > retryCutoff;
    return needsRetry ? null : { notifiedAt: now };
  });
}

/** Sets `notifiedAt` after sending: a crash can repeat an alert, but cannot lose one. */
export async function sendMissedAlerts(context: InvocationContext): Promise<void> {
  const { docs } = await queryUnnotifiedSlots(context).limit(MAX_SLOTS_PER_RUN).get();
  const snapshotsByOrgId = groupById(docs, (snapshot) => snapshot.get('orgId'));
  await runIsolatedTasks('notifyOrganization', snapshotsByOrgId, (orgId, slotSnapshots) =>
    notifyOrganization(orgId, slotSnapshots, context),
  );
}
