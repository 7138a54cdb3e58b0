import { invariant, pick } from 'es-toolkit';
import { parseMemberSession } from '../callables/authentication';
import { defineCallable } from '../callables/defineCallable';
import { recordScans } from './recordScans';

export const submitScan = defineCallable(
  'submitScan',
  parseMemberSession,
  async (request, context) => {
    const [scan] = await recordScans([request], context);
    invariant(scan, `recordScans returned no scan for clientScanId ${request.clientScanId}`);
    return pick(scan, ['valid', 'rejectReason']);
  },
);
