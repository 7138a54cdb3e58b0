import { authenticateManager } from '../callables/authentication';
import { assertWithinLimit, createCallableError } from '../callables/callableError';
import { defineCallable } from '../callables/defineCallable';
import { upsertZones } from './upsertZones';

export const createZones = defineCallable(
  'createZones',
  authenticateManager,
  (request, context) => {
    assertWithinLimit('zonesPerSite', request.zones.length);
    const zoneIds = request.zones.map(({ zoneId }) => zoneId);
    const duplicateId = zoneIds.find((zoneId, index) => zoneIds.indexOf(zoneId) !== index);
    if (duplicateId) {
      throw createCallableError(
        'invalid_request',
        `zones must have distinct zoneId values, got ${duplicateId} twice`,
      );
    }
    return upsertZones(request, context);
  },
);
