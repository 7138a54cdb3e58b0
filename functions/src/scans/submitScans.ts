import { pick } from 'es-toolkit';
import { parseMemberSession } from '../callables/authentication';
import { defineCallable } from '../callables/defineCallable';
import { recordScans } from './recordScans';

/** Takes a phone's backlog in as many round trips as one scan. */
export const submitScans = defineCallable(
  'submitScans',
  parseMemberSession,
  async (request, context) => {
    const scans = await recordScans(request.scans, context);
    return { verdicts: scans.map((scan) => pick(scan, ['clientScanId', 'valid', 'rejectReason'])) };
  },
);
