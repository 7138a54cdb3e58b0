import type { Issue } from '@tidystamp/domain';
import { min } from 'date-fns/min';
import { zip } from 'es-toolkit';
import { assertSameMember, authenticateMember } from '../callables/authentication';
import { createCallableError } from '../callables/callableError';
import { defineCallable } from '../callables/defineCallable';
import { findOwnedRecord, getOwnedRecord, getRecord } from '../database/reads';
import { catchWriteConflict } from '../database/writes';
import { createMemberBatch, createMemberDeletedError } from '../members/createMemberBatch';
import { computeSha256 } from '../tokens';
import { callMediaStore } from './callMediaStore';
import { decodePhoto } from './decodePhoto';
import { sendIssuePush } from './sendIssuePush';

/** Stores the issue after its photos, whose keys are deterministic, so a retry duplicates nothing. */
export const submitIssue = defineCallable(
  'submitIssue',
  authenticateMember,
  async (request, context) => {
    const { database, mediaStore, caller: member, now } = context;
    const { orgId } = member;
    const { issueId } = request;
    assertSameMember(request.memberId, member);
    const photos = request.photos.map(decodePhoto);

    const issueReference = database.issues.doc(issueId);
    const storedIssue = await findOwnedRecord(issueReference, orgId);
    if (storedIssue) {
      assertSameMember(storedIssue.memberId, member);
      return;
    }

    // An archived zone is accepted: the issue may have been queued before the archiving.
    const zone = await getOwnedRecord(database.zones.doc(request.zoneId), orgId);
    if (!member.siteIds.includes(zone.siteId)) {
      throw createCallableError(
        'site_not_assigned',
        `zoneId ${zone.id} is outside the caller's sites`,
      );
    }
    const site = await getRecord(database.sites.doc(zone.siteId));

    const uploadId = computeSha256(`${orgId}/${member.id}/${issueId}`);
    const uploadReference = database.photoUploads.doc(uploadId);
    const photoKeys = photos.map((_bytes, photoIndex) => `${uploadId}-${photoIndex}.jpg`);
    await uploadReference.set({ id: uploadId, orgId, photoKeys });
    for (const [photoKey, bytes] of zip(photoKeys, photos)) {
      await callMediaStore(issueId, () => mediaStore.put(photoKey, bytes, 'image/jpeg'));
    }

    const issue: Issue = {
      id: issueId,
      orgId,
      siteId: site.id,
      zoneId: zone.id,
      zoneName: zone.name,
      zoneType: zone.type,
      memberId: member.id,
      memberName: member.name,
      text: request.text,
      photoKeys,
      // A future time from a wrong phone clock would keep the issue first in the list.
      createdAt: min([request.createdAt, now]),
      status: 'open',
      resolutionNote: null,
      resolvedBy: null,
      resolvedByName: null,
      resolvedAt: null,
    };
    const batch = createMemberBatch(database, member)
      .create(issueReference, issue)
      .delete(uploadReference);
    if (await catchWriteConflict(batch.commit())) return sendIssuePush(issue, site, context);
    if (await findOwnedRecord(issueReference, orgId)) return;

    // The organization's deletion may have finished before these photos were stored.
    await Promise.all(photoKeys.map((photoKey) => mediaStore.deleteObject(photoKey)));
    await uploadReference.delete();
    throw createMemberDeletedError(member);
  },
);
