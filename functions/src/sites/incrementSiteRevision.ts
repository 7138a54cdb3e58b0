import type { SiteRevision } from '@tidystamp/domain';
import { FieldValue } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type { Database } from '../database/createDatabase';
import { catchWriteConflict } from '../database/writes';

/**
 * Makes the manager app refetch the site's counts. It runs after the counted records are
 * committed, so a failure is logged and does not fail the operation.
 */
export async function incrementSiteRevision(
  database: Database,
  { orgId, siteId }: Pick<SiteRevision, 'orgId' | 'siteId'>,
): Promise<void> {
  const revisionReference = database.siteRevisions.doc(siteId);
  const revision = FieldValue.increment(1);
  try {
    if (await catchWriteConflict(revisionReference.update({ revision }))) return;
    // The site update changes nothing, but fails the batch when the organization has been deleted.
    await database.firestore
      .batch()
      .update(database.sites.doc(siteId), { id: siteId })
      .set(revisionReference, { id: siteId, orgId, siteId, revision }, { merge: true })
      .commit();
  } catch (error) {
    logger.warn(`incrementSiteRevision failed for siteId ${siteId}`, error);
  }
}
