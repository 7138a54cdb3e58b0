import {
  escapeMarkup,
  formatDateRange,
  formatDateTime,
  getCompletionPercent,
  getTimeZoneCity,
} from '@tidystamp/domain';
import type { MissedSlotGroup, ReportScan, ReportSummary } from '@tidystamp/domain/reports';
import { buildLogoSvg } from '@tidystamp/ui/brand';
import { chunk, compact } from 'es-toolkit/array';
import type { SharedFile } from '../device/documents';
import type { CertificateContext } from './certificateContext';
import { buildCertificateCss } from './certificateStyles';
import {
  buildMissedTable,
  buildScanTables,
  buildZoneTable,
  formatCompletionRate,
} from './certificateTables';
import type { PrintPdf } from './pdfPrinter';
import type { ProgressCallback } from './progress';

/** Bounds the memory of the print web view. It applies to scans and to missed cleanings. */
const MAX_LIST_ROWS_PER_FILE = 15_000;
/** A lower completion rate is not printed in the color of success. */
const MIN_HIGHLIGHTED_PERCENT = 90;

interface CertificateContent extends CertificateContext {
  baseName: string;
  summary: ReportSummary;
}

/** One file of a certificate. */
interface CertificatePart {
  partNumber: number;
  partCount: number;
  missedSlotGroups: MissedSlotGroup[];
  scans: ReportScan[];
}

/** The scan list starts in the part where the list of missed cleanings ends. */
function splitIntoParts(summary: ReportSummary): CertificatePart[] {
  const missedChunks = chunk(summary.missedSlotGroups, MAX_LIST_ROWS_PER_FILE);
  const scanChunks = chunk(summary.scans, MAX_LIST_ROWS_PER_FILE);
  const firstScanIndex = Math.max(missedChunks.length - 1, 0);
  const partCount = firstScanIndex + Math.max(scanChunks.length, 1);
  return Array.from({ length: partCount }, (_, partIndex) => ({
    partNumber: partIndex + 1,
    partCount,
    missedSlotGroups: missedChunks[partIndex] ?? [],
    scans: scanChunks[partIndex - firstScanIndex] ?? [],
  }));
}

function buildSection(title: string, html: string): string {
  return `<h2>${title}</h2>${html}`;
}

function buildCaption(text: string): string {
  return `<p class="caption">${escapeMarkup(text)}</p>`;
}

function buildNote(text: string): string {
  return `<p class="note">${text}</p>`;
}

function buildHeader(context: CertificateContext, partTitle: string): string {
  const { organizationName, site, range, createdAt, language, t } = context;
  const buildDetail = (title: string, value: string, caption = ''): string =>
    `<div>${buildCaption(title)}<b>${escapeMarkup(value)}</b>${buildCaption(caption)}</div>`;
  const cityTime = t('reports.documents.cityTime', {
    city: getTimeZoneCity(site.timeZone, language),
  });

  return `<header>
<div>
<p class="organization">${escapeMarkup(organizationName)}</p>
<h1>${t('reports.documents.titles.pdf')} <span>${partTitle}</span></h1>
</div>
${buildLogoSvg()}
</header>
<div class="details">
${buildDetail(t('reports.documents.site'), site.name, site.address ?? '')}
${buildDetail(t('reports.documents.period'), formatDateRange(range, 'monthDayYear', language))}
${buildDetail(t('reports.documents.timeZone'), cityTime)}
${buildDetail(t('reports.documents.created'), formatDateTime(createdAt, site.timeZone, language))}
</div>`;
}

function buildTotals({ summary, language, t }: CertificateContent): string {
  const { doneCount, missedCount } = summary;
  const scanCount = summary.scans.length;
  const percent = getCompletionPercent(doneCount, doneCount + missedCount);
  const rateCaption = t(
    `reports.documents.${percent === null ? 'nothingScheduled' : 'completionRate'}`,
  );
  const rateClass = percent !== null && percent >= MIN_HIGHLIGHTED_PERCENT ? 'done' : '';
  const buildTotal = (value: string, caption: string, className = ''): string =>
    `<div><b class="${className}">${value}</b>${buildCaption(caption)}</div>`;
  const buildCount = (name: 'done' | 'missed' | 'scan', count: number, className = ''): string =>
    buildTotal(
      count.toLocaleString(language),
      t(`reports.documents.${name}Total`, { count }),
      className,
    );

  return `<div class="totals">
${buildTotal(formatCompletionRate(summary), rateCaption, rateClass)}
${buildCount('done', doneCount)}
${buildCount('missed', missedCount, missedCount > 0 ? 'missed' : '')}
${buildCount('scan', scanCount)}
</div>`;
}

function buildSummary(content: CertificateContent): string {
  const { summary, t } = content;
  const { zones, doneCount, missedCount, pendingCount } = summary;
  const notes = compact([
    doneCount + missedCount > 0 && t('reports.documents.countingNote'),
    pendingCount > 0 && t('reports.documents.pendingNote', { count: pendingCount }),
  ]);
  return compact([
    buildTotals(content),
    zones.length > 0 && buildSection(t('reports.documents.byZone'), buildZoneTable(zones, content)),
    notes.length > 0 && buildNote(notes.join(' ')),
  ]).join('');
}

/** What follows the scan list of the last part. */
async function buildClosingSection(content: CertificateContent): Promise<string> {
  const { summary, t } = content;
  if (summary.overnightScans.length > 0) {
    const tables = await buildScanTables(summary.overnightScans, content);
    const note = buildNote(t('reports.documents.overnightNote'));
    return buildSection(t('reports.documents.overnightScans'), note + tables);
  }
  if (summary.scans.length > 0) return '';
  const emptyNotice = `<p class="empty">${t('reports.documents.noScans')}</p>`;
  return buildSection(t('reports.documents.columns.scans'), emptyNotice);
}

async function buildPartBody(part: CertificatePart, content: CertificateContent): Promise<string> {
  const { t } = content;
  const { partNumber, partCount, missedSlotGroups, scans } = part;
  return compact([
    partNumber === 1 ? buildSummary(content) : buildNote(t('reports.documents.summaryReference')),
    missedSlotGroups.length > 0 &&
      buildSection(
        t('reports.documents.missedCleanings'),
        await buildMissedTable(missedSlotGroups, content),
      ),
    scans.length > 0 &&
      buildSection(t('reports.documents.columns.scans'), await buildScanTables(scans, content)),
    partNumber === partCount
      ? await buildClosingSection(content)
      : buildNote(t('reports.documents.continues', { partNumber: partNumber + 1 })),
  ]).join('');
}

/** One PDF, or numbered ones for a long list. Only the first has the summary of the whole range. */
export async function printCertificate(
  content: CertificateContent,
  printPdf: PrintPdf,
  onProgress: ProgressCallback,
): Promise<SharedFile[]> {
  const { baseName, site, range, language, t } = content;
  const css = buildCertificateCss(
    `${site.name} · ${formatDateRange(range, 'monthDayYear', language)}`,
  );
  const files: SharedFile[] = [];
  for (const part of splitIntoParts(content.summary)) {
    const { partNumber, partCount } = part;
    const partTitle = partCount > 1 ? t('reports.documents.part', { partNumber, partCount }) : '';
    const bodyHtml = buildHeader(content, partTitle) + (await buildPartBody(part, content));
    await onProgress(files.length / partCount);
    files.push(
      await printPdf({
        baseName: compact([baseName, partTitle]).join(' - '),
        language,
        css,
        bodyHtml,
      }),
    );
  }
  return files;
}
