import { authenticateManager } from '../callables/authentication';
import { defineCallable } from '../callables/defineCallable';
import { upsertZones } from './upsertZones';

export const saveZone = defineCallable(
  'saveZone',
  authenticateManager,
  ({ siteId, ...zone }, context) => upsertZones({ siteId, zones: [zone] }, context),
);
