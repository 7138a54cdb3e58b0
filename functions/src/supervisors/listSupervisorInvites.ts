import { sortBy } from 'es-toolkit';
import { authenticateManager } from '../callables/authentication';
import { defineCallable } from '../callables/defineCallable';
import { listRecords } from '../database/reads';
import { queryPendingInvites } from './supervisorInvites';

export const listSupervisorInvites = defineCallable(
  'listSupervisorInvites',
  authenticateManager,
  async (_request, { database, caller }) => {
    const invites = await listRecords(queryPendingInvites(database, caller.orgId));
    return {
      invites: sortBy(invites, ['email']).map(({ id, email, siteIds, expiresAt }) => ({
        inviteId: id,
        email,
        siteIds,
        expiresAt: expiresAt.toISOString(),
      })),
    };
  },
);
