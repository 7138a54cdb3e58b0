import {
  getRejectReason,
  type CallableRequest,
  type Member,
  type Scan,
  type Zone,
} from '@tidystamp/domain';
import { compact, differenceBy, uniqBy } from 'es-toolkit';
import {
  assertSameMember,
  assertSessionValid,
  type MemberSession,
} from '../callables/authentication';
import type { CallContext } from '../callables/defineCallable';
import type { Database } from '../database/createDatabase';
import { findOwnedRecord } from '../database/reads';
import { catchWriteConflict } from '../database/writes';
import { createMemberBatch, createMemberDeletedError } from '../members/createMemberBatch';
import { applyScans } from './applyScans';
import { findZonesByToken } from './findZonesByToken';

type ScanRequest = CallableRequest<'submitScan'>;

function buildScan(
  request: ScanRequest,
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

/** Resolves with the stored scans: for a duplicate, the record of its first submission. */
async function storeScans(database: Database, member: Member, scans: Scan[]): Promise<Scan[]> {
  if (scans.length === 0) return [];
  const batch = createMemberBatch(database, member);
  for (const scan of scans) batch.create(database.scans.doc(scan.id), scan);
  if (await catchWriteConflict(batch.commit())) return scans;

  const duplicates = compact(
    await Promise.all(scans.map(({ id }) => findOwnedRecord(database.scans.doc(id), member.orgId))),
  );
  if (duplicates.length === 0) throw createMemberDeletedError(member);
  for (const { memberId } of duplicates) assertSameMember(memberId, member);
  const newScans = differenceBy(scans, duplicates, ({ id }) => id);
  return [...duplicates, ...(await storeScans(database, member, newScans))];
}

/**
 * Judges, stores and applies scans, and resolves with one for each distinct `clientScanId`.
 * One round trip precedes their commit: the session check runs beside the zone lookup.
 */
export async function recordScans(
  requests: readonly ScanRequest[],
  { database, caller: session, now }: CallContext<MemberSession>,
): Promise<Scan[]> {
  const scannedTokens = requests.map(({ tokenScanned }) => tokenScanned);
  const [memberSnapshot, zonesByToken] = await Promise.all([
    database.members.doc(session.memberId).get(),
    findZonesByToken(database, scannedTokens),
  ]);
  const member = memberSnapshot.data();
  assertSessionValid(session, member);
  for (const { memberId } of requests) assertSameMember(memberId, member);

  const submittedScans = uniqBy(requests, ({ clientScanId }) => clientScanId).map((request) =>
    buildScan(request, member, zonesByToken.get(request.tokenScanned)?.data(), now),
  );
  const scans = await storeScans(database, member, submittedScans);
  // A duplicate is applied too: the first attempt may have stopped after its commit.
  await applyScans(database, scans, [...zonesByToken.values()], memberSnapshot);
  return scans;
}
