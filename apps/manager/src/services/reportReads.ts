import {
  convertToRecord,
  getInstantRange,
  type InstantRange,
  type LocalDateRange,
  type Site,
} from '@tidystamp/domain';
import {
  REPORT_SCAN_FIELDS,
  REPORT_SLOT_FIELDS,
  REPORT_ZONE_FIELDS,
  type CertificateRecords,
  type ReportScan,
  type ReportSlot,
  type ReportZone,
} from '@tidystamp/domain/reports';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { max } from 'date-fns/max';
import { pick } from 'es-toolkit/object';
import { FirebaseError, type FirebaseApp } from 'firebase/app';
// The lite SDK has no cache: it never answers without the server, and it retains no page.
import {
  collection,
  doc,
  getCount,
  getDoc,
  getDocs,
  getFirestore,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore/lite';
import { sendWithTimeout } from './requestTimeout';

export const REPORT_PAGE_SIZE = 1_000;
const REQUEST_TIMEOUT_MS = 60_000;

/** One site over one date range. */
export interface ReportSource {
  app: FirebaseApp;
  site: Site;
  range: LocalDateRange;
}

/** Receives the size of each page. The next page is requested when its result resolves. */
type PageCallback = (recordCount: number) => Promise<void>;

/** The lite SDK has no timeout, and gives a failed connection the code `unknown`. */
async function sendRequest<Result>(request: () => Promise<Result>): Promise<Result> {
  try {
    return await sendWithTimeout(request, REQUEST_TIMEOUT_MS);
  } catch (error) {
    const isUnreachable = error instanceof FirebaseError && error.code === 'unknown';
    throw isUnreachable ? new FirebaseError('unavailable', error.message) : error;
  }
}

function buildSiteQuery(
  { app, site }: ReportSource,
  collectionName: 'zones' | 'slots' | 'scans',
  ...constraints: QueryConstraint[]
): Query {
  return query(
    collection(getFirestore(app), collectionName),
    where('orgId', '==', site.orgId),
    where('siteId', '==', site.id),
    ...constraints,
  );
}

/** Newest first, which shares the Log's index. */
function buildScanQuery(source: ReportSource, { start, end }: InstantRange): Query {
  return buildSiteQuery(
    source,
    'scans',
    where('scannedAt', '>=', start),
    where('scannedAt', '<', end),
    orderBy('scannedAt', 'desc'),
  );
}

function buildSlotQuery(source: ReportSource): Query {
  return buildSiteQuery(
    source,
    'slots',
    where('localDate', '>=', source.range.startDate),
    where('localDate', '<=', source.range.endDate),
    orderBy('localDate'),
  );
}

function getScanRange({ range, site }: ReportSource): InstantRange {
  return getInstantRange(range, site.timeZone);
}

async function countDocuments(countedQuery: Query): Promise<number> {
  return (await sendRequest(() => getCount(countedQuery))).data().count;
}

/**
 * Only an empty page ends the result. A response that fails midway has status 200, and the SDK
 * drops its trailing error and returns a short page.
 */
async function readAllPages<Row>(
  pagedQuery: Query,
  fieldNames: readonly (keyof Row & string)[],
  onPage?: PageCallback,
): Promise<Row[]> {
  const rows: Row[] = [];
  let pageQuery = query(pagedQuery, limit(REPORT_PAGE_SIZE));
  for (;;) {
    const { docs } = await sendRequest(() => getDocs(pageQuery));
    if (docs.length === 0) return rows;
    rows.push(...docs.map((document) => convertToRecord<Row>(pick(document.data(), fieldNames))));
    await onPage?.(docs.length);
    // A snapshot cursor includes the document id, which orders equal timestamps.
    pageQuery = query(pageQuery, startAfter(docs[docs.length - 1]));
  }
}

export async function readOrganizationName(app: FirebaseApp, orgId: string): Promise<string> {
  const snapshot = await sendRequest(() => getDoc(doc(getFirestore(app), 'organizations', orgId)));
  return snapshot.get('name');
}

export function countReportScans(source: ReportSource): Promise<number> {
  return countDocuments(buildScanQuery(source, getScanRange(source)));
}

export function countReportSlots(source: ReportSource): Promise<number> {
  return countDocuments(buildSlotQuery(source));
}

/** Valid and rejected scans, oldest first. */
export async function readReportScans(
  source: ReportSource,
  onPage: PageCallback,
): Promise<ReportScan[]> {
  const scanQuery = buildScanQuery(source, getScanRange(source));
  return (await readAllPages<ReportScan>(scanQuery, REPORT_SCAN_FIELDS, onPage)).reverse();
}

async function readOvernightScans(
  source: ReportSource,
  slots: ReportSlot[],
): Promise<ReportScan[]> {
  const start = getScanRange(source).end;
  const overnightSlots = slots.filter(({ scannedAt }) => scannedAt !== null && scannedAt >= start);
  if (overnightSlots.length === 0) return [];

  const end = addMilliseconds(max(overnightSlots.map((slot) => slot.graceEnd)), 1);
  const scanIds = new Set(overnightSlots.map((slot) => slot.scanId));
  const scanQuery = buildScanQuery(source, { start, end });
  const scans = await readAllPages<ReportScan>(scanQuery, REPORT_SCAN_FIELDS);
  return scans.filter((scan) => scanIds.has(scan.id)).reverse();
}

export async function readCertificateRecords(
  source: ReportSource,
  onPage: PageCallback,
): Promise<CertificateRecords> {
  // In this order, every record that one read refers to exists when the next read starts.
  const slots = await readAllPages<ReportSlot>(buildSlotQuery(source), REPORT_SLOT_FIELDS, onPage);
  const scans = await readReportScans(source, onPage);
  const overnightScans = await readOvernightScans(source, slots);
  const zones = await readAllPages<ReportZone>(buildSiteQuery(source, 'zones'), REPORT_ZONE_FIELDS);
  return { zones, slots, scans, overnightScans };
}
