import { buildMemberUid, type Organization } from '@tidystamp/domain';
import type { Query } from 'firebase-admin/firestore';
import { WRITE_BATCH_SIZE } from '../database/writes';
import type { InvocationContext } from '../dependencies';
import { deleteAuthAccounts } from './userAccounts';

/**
 * Deletes the sources of new writes first and the owner last. A document outlives the sign-in or
 * photo that it refers to, so a repeated call completes an interrupted one.
 */
export async function deleteOrganization(
  { id: orgId, ownerUserId }: Organization,
  { database, auth, mediaStore, now }: InvocationContext,
): Promise<void> {
  async function deleteRecords<RecordType>(
    query: Query<RecordType>,
    deleteDependents?: (records: RecordType[]) => Promise<unknown>,
  ): Promise<void> {
    const pageQuery = query.where('orgId', '==', orgId).limit(WRITE_BATCH_SIZE);
    let page = await pageQuery.get();
    while (!page.empty) {
      await deleteDependents?.(page.docs.map((snapshot) => snapshot.data()));
      const batch = database.firestore.batch();
      for (const { ref } of page.docs) batch.delete(ref);
      await batch.commit();
      page = await pageQuery.get();
    }
  }

  function deletePhotos(records: { photoKeys: string[] }[]): Promise<unknown> {
    const photoKeys = records.flatMap((record) => record.photoKeys);
    return Promise.all(photoKeys.map((photoKey) => mediaStore.deleteObject(photoKey)));
  }

  const ownerReference = database.users.doc(ownerUserId);
  await ownerReference.update({ deletionStartedAt: now });

  await deleteRecords(database.invites);
  await deleteRecords(database.members, (members) =>
    deleteAuthAccounts(
      auth,
      members.map(({ id }) => buildMemberUid(id)),
    ),
  );
  await deleteRecords(database.users.where('role', '==', 'supervisor'), (supervisors) =>
    deleteAuthAccounts(
      auth,
      supervisors.map(({ authUid }) => authUid),
    ),
  );
  await deleteRecords(database.schedules);
  await deleteRecords(database.slots);
  await deleteRecords(database.tagTokens);
  await deleteRecords(database.zones);
  await deleteRecords(database.sites);
  await deleteRecords(database.scans);
  await deleteRecords(database.photoUploads, deletePhotos);
  await deleteRecords(database.issues, deletePhotos);
  await deleteRecords(database.emailQuotas);
  await deleteRecords(database.siteRevisions);

  await database.firestore
    .batch()
    .delete(database.organizations.doc(orgId))
    .delete(ownerReference)
    .commit();
}
