import { authenticateManager } from '../callables/authentication';
import { assertWithinLimit } from '../callables/callableError';
import { defineCallable } from '../callables/defineCallable';
import { runManagerTransaction } from '../callables/runManagerTransaction';
import { countRecords, findOwnedRecord } from '../database/reads';
import { validateSiteIds } from '../sites/validateSiteIds';

export const saveMember = defineCallable(
  'saveMember',
  authenticateManager,
  async (request, context) => {
    const { database, caller } = context;
    const { orgId } = caller;
    const memberReference = database.members.doc(request.memberId);
    const profile = {
      name: request.name,
      phone: request.phone ?? null,
      email: request.email ?? null,
      language: request.language,
      siteIds: await validateSiteIds(request.siteIds, context),
    };

    await runManagerTransaction(context, async (transaction) => {
      if (await findOwnedRecord(memberReference, orgId, transaction)) {
        transaction.update(memberReference, profile);
        return;
      }
      const memberCount = await countRecords(database.members.where('orgId', '==', orgId));
      assertWithinLimit('membersPerOrganization', memberCount + 1);
      transaction.create(memberReference, {
        ...profile,
        id: request.memberId,
        orgId,
        status: 'invited',
        sessionVersion: 1,
        inviteExpiresAt: null,
        lastScanAt: null,
      });
    });
  },
);
