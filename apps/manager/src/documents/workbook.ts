import { getTimeZoneCity, getWallClockMs, type Language } from '@tidystamp/domain';
import type { ReportScan } from '@tidystamp/domain/reports';
import { millisecondsInSecond, secondsInDay } from 'date-fns/constants';
import { strToU8 } from 'fflate';
import type { SharedFile } from '../device/documents';
import { documentTexts } from '../i18n/documentTexts';
import type { ProgressCallback } from './progress';
import { formatScanMethod } from './scanMethod';
import {
  buildPackageParts,
  buildSharedStringsXml,
  buildSheetEnvelope,
  CELL_STYLES,
  SHARED_STRINGS_PATH,
  SHEET_PATH,
  WORKBOOK_MIME_TYPE,
} from './workbookParts';
import { createZipWriter } from './zipArchive';

const ROWS_PER_CHUNK = 500;
const COMPRESSION_LEVEL = 1;
/** Excel's serial number of 1970-01-01. */
const UNIX_EPOCH_SERIAL = 25_569;
const COLUMN_LETTERS = 'ABCDEF';
const FIRST_SCAN_ROW_NUMBER = 2;

export interface WorkbookContent {
  baseName: string;
  scans: ReportScan[];
  timeZone: string;
  language: Language;
}

interface Cell {
  value: string | number;
  style: keyof typeof CELL_STYLES;
}

/** The index of each distinct text, in insertion order. iOS previews show no inline strings. */
type SharedStrings = Map<string, number>;

function buildHeaderCells({ timeZone, language }: WorkbookContent): Cell[] {
  const { date, time, zone, member, method, valid } = documentTexts[language].columns;
  const titles = [date, `${time} (${getTimeZoneCity(timeZone)})`, zone, member, method, valid];
  return titles.map((value) => ({ value, style: 'header' }));
}

function buildScanCells(scan: ReportScan, { timeZone, language }: WorkbookContent): Cell[] {
  const { yes, no } = documentTexts[language];
  // Whole seconds, because Excel would display 23:59:59.6 as midnight.
  const wallClockSeconds = Math.floor(
    getWallClockMs(scan.scannedAt.getTime(), timeZone) / millisecondsInSecond,
  );
  return [
    { value: UNIX_EPOCH_SERIAL + Math.floor(wallClockSeconds / secondsInDay), style: 'date' },
    { value: (wallClockSeconds % secondsInDay) / secondsInDay, style: 'time' },
    { value: scan.zoneName ?? '', style: 'text' },
    { value: scan.memberName, style: 'text' },
    { value: formatScanMethod(scan.method), style: 'text' },
    { value: scan.valid ? yes : no, style: 'text' },
  ];
}

function buildRowXml(cells: Cell[], rowNumber: number, sharedStrings: SharedStrings): string {
  const cellElements = cells.map(({ value, style }, columnIndex) => {
    const attributes = `r="${COLUMN_LETTERS[columnIndex]}${rowNumber}" s="${CELL_STYLES[style]}"`;
    if (typeof value === 'number') return `<c ${attributes}><v>${value}</v></c>`;
    if (!sharedStrings.has(value)) sharedStrings.set(value, sharedStrings.size);
    return `<c ${attributes} t="s"><v>${sharedStrings.get(value)}</v></c>`;
  });
  return `<row r="${rowNumber}">${cellElements.join('')}</row>`;
}

/** One row for each scan. Rows are compressed in chunks, so the sheet's XML is never held whole. */
export async function buildWorkbook(
  content: WorkbookContent,
  onProgress: ProgressCallback,
): Promise<SharedFile> {
  const { baseName, scans, language } = content;
  const rowCount = scans.length + 1;
  const sharedStrings: SharedStrings = new Map();
  const writer = createZipWriter(COMPRESSION_LEVEL);

  const packageParts = buildPackageParts(documentTexts[language].sheetName, rowCount, language);
  for (const [path, xml] of Object.entries(packageParts)) {
    writer.addEntry(path).push(strToU8(xml), true);
  }

  const sheet = writer.addEntry(SHEET_PATH);
  const { prefix, suffix } = buildSheetEnvelope(rowCount);
  sheet.push(strToU8(prefix + buildRowXml(buildHeaderCells(content), 1, sharedStrings)));
  for (let offset = 0; offset < scans.length; offset += ROWS_PER_CHUNK) {
    const rows = scans.slice(offset, offset + ROWS_PER_CHUNK).map((scan, index) => {
      const rowNumber = FIRST_SCAN_ROW_NUMBER + offset + index;
      return buildRowXml(buildScanCells(scan, content), rowNumber, sharedStrings);
    });
    sheet.push(strToU8(rows.join('')));
    await onProgress((offset + rows.length) / scans.length);
  }
  sheet.push(strToU8(suffix), true);

  const sharedStringsXml = buildSharedStringsXml([...sharedStrings.keys()]);
  writer.addEntry(SHARED_STRINGS_PATH).push(strToU8(sharedStringsXml), true);
  return {
    fileName: `${baseName}.xlsx`,
    mimeType: WORKBOOK_MIME_TYPE,
    bytes: writer.finishArchive(),
  };
}
