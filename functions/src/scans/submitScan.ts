import {
  getRejectReason,
  type CallableRequest,
  type Member,
  type Scan,
  type Zone,
} from '@tidystamp/domain';
import {
  assertSameMember,
  assertSessionValid,
  parseMemberSession,
} from '../callables/authentication';
import { defineCallable } from '../callables/defineCallable';
import { findOwnedRecord } from '../database/reads';
import { catchWriteConflict } from '../database/writes';
import { createMemberBatch, createMemberDeletedError } from '../members/createMemberBatch';
import { applyScan } from './applyScan';
import { findZoneByToken } from './findZoneByToken';

function buildScan(
  request: CallableRequest<'submitScan'>,
  member: Member,
  tokenZone: Zone | undefined,
  receivedAt: Date,
): Scan {
  const { clientScanId, method, tokenScanned, sentAt } = request;
  const zone = tokenZone?.orgId === member.orgId ? tokenZone : null;
  const scanInput = { method, tokenScanned, scannedAt: new Date(request.scannedAt), receivedAt };
  const rejectReason = getRejectReason({ ...scanInput, zone, memberSiteIds: member.siteIds });
  return {
    ...scanInput,
    id: clientScanId,
    clientScanId,
    orgId: member.orgId,
    siteId: zone?.siteId ?? null,
    zoneId: zone?.id ?? null,
    zoneName: zone?.name ?? null,
    memberId: member.id,
    memberName: member.name,
    clockOffsetMs: sentAt ? Date.parse(sentAt) - receivedAt.getTime() : null,
    valid: rejectReason === null,
    rejectReason,
  };
}

/** One round trip precedes the scan's commit: the session check runs beside the zone lookup. */
export const submitScan = defineCallable(
  'submitScan',
  parseMemberSession,
  async (request, { database, caller: session, now }) => {
    const [memberSnapshot, tokenZoneSnapshot] = await Promise.all([
      database.members.doc(session.memberId).get(),
      findZoneByToken(database, request.tokenScanned),
    ]);
    const member = memberSnapshot.data();
    assertSessionValid(session, member);
    assertSameMember(request.memberId, member);

    const scanReference = database.scans.doc(request.clientScanId);
    let zoneSnapshot = tokenZoneSnapshot;
    let scan = buildScan(request, member, zoneSnapshot?.data(), now);
    const batch = createMemberBatch(database, member).create(scanReference, scan);
    if (!(await catchWriteConflict(batch.commit()))) {
      const storedScan = await findOwnedRecord(scanReference, member.orgId);
      if (!storedScan) throw createMemberDeletedError(member);
      assertSameMember(storedScan.memberId, member);
      scan = storedScan;
      zoneSnapshot = await findZoneByToken(database, scan.tokenScanned);
    }

    // A duplicate is applied too: the first attempt may have stopped after its commit.
    if (scan.valid && zoneSnapshot) await applyScan(database, scan, zoneSnapshot, memberSnapshot);
    return { valid: scan.valid, rejectReason: scan.rejectReason };
  },
);
