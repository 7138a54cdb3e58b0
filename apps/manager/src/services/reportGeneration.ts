import { LIMITS, type Language, type LocalDateRange, type Site } from '@tidystamp/domain';
import { summarizeReport } from '@tidystamp/domain/reports';
import { chunk } from 'es-toolkit/array';
import { AbortError } from 'es-toolkit/error';
import { delay } from 'es-toolkit/promise';
import type { FirebaseApp } from 'firebase/app';
import type { i18n } from 'i18next';
import type { SharedFile } from '../device/documents';
import { printCertificate } from '../documents/certificate';
import { buildBaseName, createNameDeduplicator } from '../documents/fileNames';
import type { PrintPdf } from '../documents/pdfPrinter';
import type { ProgressCallback } from '../documents/progress';
import { buildWorkbook } from '../documents/workbook';
import { archiveFiles } from '../documents/zipArchive';
import {
  countReportScans,
  countReportSlots,
  readCertificateRecords,
  readOrganizationName,
  readReportScans,
  type ReportSource,
} from './reportReads';

const SITES_PER_COUNT_BATCH = 10;

export type ReportFormat = 'pdf' | 'xlsx';

export interface ReportRequest {
  sites: Site[];
  range: LocalDateRange;
  format: ReportFormat;
  language: Language;
}

export interface ReportProgress {
  stage: 'counting' | 'reading' | 'building' | 'archiving';
  siteIndex: number;
  siteCount: number;
  /** The finished part of the whole report, from 0 to 1. */
  fraction: number;
}

interface ReportDependencies {
  app: FirebaseApp;
  i18n: i18n;
  printPdf: PrintPdf;
  signal: AbortSignal;
  onProgress: (progress: ReportProgress) => void;
}

type ReportJob = ReportRequest & ReportDependencies;

interface CountedSource extends ReportSource {
  recordCount: number;
}

export class ReportLimitError extends Error {
  readonly siteName: string;

  constructor(site: Site, recordCount: number) {
    super(
      `recordCount of site ${site.id} must be at most ${LIMITS.reportScans}, got ${recordCount}`,
    );
    this.siteName = site.name;
  }
}

/** A report has a reading and a building step for each site, then half a step for the archive. */
function createProgressCallback(
  { sites, signal, onProgress }: ReportJob,
  stage: ReportProgress['stage'],
  siteIndex: number,
): ProgressCallback {
  const siteCount = sites.length;
  return async (stageFraction) => {
    const finishedSteps = {
      counting: 0,
      reading: 2 * siteIndex + stageFraction,
      building: 2 * siteIndex + 1 + stageFraction,
      archiving: 2 * siteCount + stageFraction / 2,
    }[stage];
    // React Native's AbortSignal has no `throwIfAborted`.
    if (signal.aborted) throw new AbortError();
    onProgress({ stage, siteIndex, siteCount, fraction: finishedSteps / (2 * siteCount + 0.5) });
    await delay(0, { signal });
  };
}

async function countSiteRecords(site: Site, job: ReportJob): Promise<CountedSource> {
  const source = { app: job.app, range: job.range, site };
  const [scanCount, slotCount] = await Promise.all([
    countReportScans(source),
    job.format === 'pdf' ? countReportSlots(source) : 0,
  ]);
  const largestCount = Math.max(scanCount, slotCount);
  if (largestCount > LIMITS.reportScans) throw new ReportLimitError(site, largestCount);
  return { ...source, recordCount: scanCount + slotCount };
}

/** Counts every site before any is read, so that a site over the limit is refused at once. */
async function countAllRecords(job: ReportJob): Promise<CountedSource[]> {
  const onCountProgress = createProgressCallback(job, 'counting', 0);
  const sources: CountedSource[] = [];
  for (const sites of chunk(job.sites, SITES_PER_COUNT_BATCH)) {
    sources.push(...(await Promise.all(sites.map((site) => countSiteRecords(site, job)))));
    await onCountProgress(sources.length / job.sites.length);
  }
  return sources;
}

async function generateSiteFiles(
  source: CountedSource,
  siteIndex: number,
  baseName: string,
  job: ReportJob,
): Promise<SharedFile[]> {
  const { app, site, range, recordCount } = source;
  const { language } = job;
  const onReadProgress = createProgressCallback(job, 'reading', siteIndex);
  const onBuildProgress = createProgressCallback(job, 'building', siteIndex);
  let readCount = 0;
  const onPage = (pageSize: number): Promise<void> => {
    readCount += pageSize;
    // Records can arrive after the count.
    return onReadProgress(Math.min(readCount / recordCount, 1));
  };

  await onReadProgress(0);
  if (job.format === 'xlsx') {
    const scans = await readReportScans(source, onPage);
    const content = { baseName, scans, timeZone: site.timeZone, language };
    return [await buildWorkbook(content, onBuildProgress)];
  }

  const createdAt = new Date();
  const organizationName = await readOrganizationName(app, site.orgId);
  const summary = summarizeReport(await readCertificateRecords(source, onPage), createdAt);
  const t = job.i18n.getFixedT<['manager', 'common']>(language, ['manager', 'common']);
  const content = { baseName, organizationName, site, range, createdAt, language, t, summary };
  return printCertificate(content, job.printPdf, onBuildProgress);
}

/** Resolves with one complete file, a zip when there are several. Any failed read rejects. */
export async function generateReport(
  request: ReportRequest,
  dependencies: ReportDependencies,
): Promise<SharedFile> {
  const job = { ...request, ...dependencies };
  const { sites, range, format, language } = request;
  const t = job.i18n.getFixedT(language, 'manager', 'reports.documents');
  const rangeText =
    range.startDate === range.endDate ? range.startDate : t('fileRange', { ...range });
  const buildSiteBaseName = (site: Site): string =>
    buildBaseName(t(`titles.${format}`), site.name, rangeText);
  const deduplicateName = createNameDeduplicator();

  const files: SharedFile[] = [];
  for (const [siteIndex, source] of (await countAllRecords(job)).entries()) {
    const baseName = deduplicateName(buildSiteBaseName(source.site));
    files.push(...(await generateSiteFiles(source, siteIndex, baseName, job)));
  }

  const [firstFile] = files;
  if (firstFile && files.length === 1) return firstFile;
  const [firstSite] = sites;
  const archiveName =
    firstSite && sites.length === 1
      ? buildSiteBaseName(firstSite)
      : buildBaseName(t(`archiveTitles.${format}`), rangeText);
  return archiveFiles(
    archiveName,
    files,
    createProgressCallback(job, 'archiving', sites.length - 1),
  );
}
