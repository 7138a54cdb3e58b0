import {
  generateSlotWindows,
  getLocalDate,
  listRangeDates,
  type Member,
  type Scan,
  type ScheduleTiming,
  type Site,
  type Zone,
} from '@tidystamp/domain';
import { addMinutes } from 'date-fns/addMinutes';
import { orderBy, uniqBy } from 'es-toolkit';
import { createHash, randomUUID } from 'node:crypto';
import { backend } from './directCalls';
import { writeInBatches } from './writeInBatches';

const MISS_RATE = 0.04;
const LATE_UPLOAD_RATE = 0.05;
const LATE_UPLOAD_MINUTES = 40;

const { database } = backend;

/** A number in [0, 1) that depends only on `seedParts`, so that the history is repeatable. */
function getSeededFraction(...seedParts: unknown[]): number {
  return createHash('sha256').update(JSON.stringify(seedParts)).digest().readUInt32BE() / 2 ** 32;
}

function buildValidScan(zone: Zone, member: Member, scannedAt: Date, receivedAt: Date): Scan {
  const id = randomUUID();
  return {
    id,
    clientScanId: id,
    orgId: zone.orgId,
    siteId: zone.siteId,
    zoneId: zone.id,
    zoneName: zone.name,
    memberId: member.id,
    memberName: member.name,
    method: zone.nfcWrittenAt ? 'nfc' : 'qr',
    tokenScanned: zone.tagToken,
    scannedAt,
    receivedAt,
    clockOffsetMs: 0,
    valid: true,
    rejectReason: null,
  };
}

interface ScheduleHistory {
  schedule: ScheduleTiming;
  site: Site;
  zones: Zone[];
  members: Member[];
  startTime: Date;
}

/** One scan in nearly every slot of the schedule, from `startTime` until now. */
export function generateScans({
  schedule,
  site,
  zones,
  members,
  startTime,
}: ScheduleHistory): Scan[] {
  const now = new Date();
  const slotWindows = listRangeDates({
    startDate: getLocalDate(startTime, site.timeZone),
    endDate: getLocalDate(now, site.timeZone),
  }).flatMap((localDate) => generateSlotWindows(schedule, site, localDate));

  return slotWindows.flatMap(({ dueStart, dueEnd }) =>
    zones.flatMap((zone) => {
      const drawFraction = (purpose: string): number =>
        getSeededFraction(purpose, site.name, zone.name, dueStart);
      // The first 15% is skipped: a scan there would fall in the previous slot's grace period.
      const offsetMs =
        (0.15 + 0.8 * drawFraction('time')) * (dueEnd.getTime() - dueStart.getTime());
      const scannedAt = new Date(dueStart.getTime() + offsetMs);
      const isLate = drawFraction('upload') < LATE_UPLOAD_RATE;
      const receivedAt = addMinutes(scannedAt, isLate ? LATE_UPLOAD_MINUTES : 0);
      const member = members[Math.floor(drawFraction('member') * members.length)];

      if (!member || receivedAt > now || drawFraction('miss') < MISS_RATE) return [];
      return [buildValidScan(zone, member, scannedAt, receivedAt)];
    }),
  );
}

/** Stores past scans in bulk, with the latest scan of each zone and member. */
export async function writeScans(scans: Scan[]): Promise<void> {
  await writeInBatches(scans, (batch, scan) => batch.set(database.scans.doc(scan.id), scan));

  const newestFirst = orderBy(scans, ['scannedAt'], ['desc']);
  const batch = database.firestore.batch();
  for (const { zoneId, scannedAt, memberName } of uniqBy(newestFirst, (scan) => scan.zoneId)) {
    const zoneReference = database.zones.doc(String(zoneId));
    batch.update(zoneReference, { lastScanAt: scannedAt, lastScanMemberName: memberName });
  }
  for (const { memberId, scannedAt } of uniqBy(newestFirst, (scan) => scan.memberId)) {
    batch.update(database.members.doc(memberId), { lastScanAt: scannedAt });
  }
  await batch.commit();
}
