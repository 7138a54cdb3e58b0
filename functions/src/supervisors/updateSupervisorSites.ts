import { authenticateManager } from '../callables/authentication';
import { defineCallable } from '../callables/defineCallable';
import { validateSiteIds } from '../sites/validateSiteIds';
import { getSupervisor } from './getSupervisor';

export const updateSupervisorSites = defineCallable(
  'updateSupervisorSites',
  authenticateManager,
  async (request, context) => {
    const supervisor = await getSupervisor(request.userId, context);
    const siteIds = await validateSiteIds(request.siteIds, context);
    await context.database.users.doc(supervisor.id).update({ siteIds });
  },
);
