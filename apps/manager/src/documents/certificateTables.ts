import {
  escapeMarkup,
  formatLocalDate,
  formatSlotWindow,
  formatTime,
  getCompletionPercent,
  getLocalDate,
  type LocalDate,
} from '@tidystamp/domain';
import type {
  CleaningCounts,
  MissedSlotGroup,
  ReportScan,
  ZoneSummary,
} from '@tidystamp/domain/reports';
import { groupBy } from 'es-toolkit/array';
import { delay } from 'es-toolkit/promise';
import { upperFirst } from 'es-toolkit/string';
import type { CertificateContext } from './certificateContext';
import { formatScanMethod } from './scanMethod';

type Column = [title: string, widthPercent: number];

/** Each cell of `rows` is HTML. */
function buildTable(columns: Column[], rows: string[][]): string {
  const headers = columns.map(([title, width]) => `<th style="width: ${width}%">${title}</th>`);
  const rowElements = rows.map((cells) => `<tr><td>${cells.join('</td><td>')}</td></tr>`);
  return `<table><thead><tr>${headers.join('')}</tr></thead><tbody>${rowElements.join('')}</tbody></table>`;
}

/** Maps the items of each date in a task of their own, which keeps the screen responsive. */
async function mapByDate<Item, Result>(
  items: Item[],
  getDate: (item: Item) => LocalDate,
  mapItems: (localDate: LocalDate, dateItems: Item[]) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const [localDate, dateItems] of Object.entries(groupBy(items, getDate))) {
    results.push(mapItems(localDate, dateItems));
    await delay(0);
  }
  return results;
}

export function formatCompletionRate({ doneCount, missedCount }: CleaningCounts): string {
  const percent = getCompletionPercent(doneCount, doneCount + missedCount);
  return percent === null ? '–' : `${percent}%`;
}

export function buildZoneTable(zones: ZoneSummary[], { language, t }: CertificateContext): string {
  const numberFormat = new Intl.NumberFormat(language);
  return buildTable(
    [
      [t('reports.documents.columns.zone'), 38],
      [t('reports.documents.columns.completed'), 15],
      [t('reports.documents.columns.missed'), 16],
      [t('reports.documents.columns.scans'), 14],
      [t('reports.documents.columns.rate'), 17],
    ],
    zones.map((zone) => [
      escapeMarkup(zone.name),
      numberFormat.format(zone.doneCount),
      numberFormat.format(zone.missedCount),
      numberFormat.format(zone.scanCount),
      formatCompletionRate(zone),
    ]),
  );
}

export async function buildMissedTable(
  groups: MissedSlotGroup[],
  { site, language, t }: CertificateContext,
): Promise<string> {
  function buildRows(localDate: LocalDate, dateGroups: MissedSlotGroup[]): string[][] {
    const date = upperFirst(formatLocalDate(localDate, 'weekdayShortMonthDay', language));
    return dateGroups.map(({ zoneName, slots, missReason }) => [
      date,
      escapeMarkup(zoneName),
      slots
        .map((slot) => formatSlotWindow(slot, site.timeZone, 'compact', language))
        .map((slotWindow) => `<span class="window">${slotWindow}</span>`)
        .join(', '),
      missReason ? t(`common:missReasons.${missReason}`) : '',
    ]);
  }

  const rowsByDate = await mapByDate(groups, (group) => group.localDate, buildRows);
  return buildTable(
    [
      [t('reports.documents.columns.date'), 16],
      [t('reports.documents.columns.zone'), 26],
      [t('reports.documents.columns.expected'), 39],
      [t('reports.documents.columns.reason'), 19],
    ],
    rowsByDate.flat(),
  );
}

/** One table for each date. A row repeats the date, since WebKit repeats no header on a new page. */
export async function buildScanTables(
  scans: ReportScan[],
  { site: { timeZone }, language, t }: CertificateContext,
): Promise<string> {
  function buildDateTable(localDate: LocalDate, dateScans: ReportScan[]): string {
    const shortDate = formatLocalDate(localDate, 'monthDay', language);
    return buildTable(
      [
        [upperFirst(formatLocalDate(localDate, 'weekdayLongMonthDay', language)), 30],
        [t('reports.documents.columns.zone'), 31],
        [t('reports.documents.columns.member'), 28],
        [t('reports.documents.columns.method'), 11],
      ],
      dateScans.map((scan) => [
        `<span class="date">${shortDate}</span> ${formatTime(scan.scannedAt, timeZone, language)}`,
        escapeMarkup(scan.zoneName ?? ''),
        escapeMarkup(scan.memberName),
        escapeMarkup(formatScanMethod(scan.method)),
      ]),
    );
  }

  const getScanDate = (scan: ReportScan): LocalDate => getLocalDate(scan.scannedAt, timeZone);
  return (await mapByDate(scans, getScanDate, buildDateTable)).join('');
}
