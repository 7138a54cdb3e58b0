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

const ROWS_PER_CHUNK = 1_000;
const COMPRESSION_LEVEL = 1;
/** Excel's serial number of 1970-01-01. */
const UNIX_EPOCH_SERIAL = 25_569;
const COLUMN_LETTERS = 'ABCDEF';
const FIRST_SCAN_ROW_NUMBER = 2;

interface WorkbookContent {
  baseName: string;
  scans: ReportScan[];
  timeZone: string;
  language: Language;
}

/** The index of each distinct text, in insertion order. iOS previews show no inline strings. */
type SharedStrings = Map<string, number>;

function buildTextCell(
  reference: string,
  text: string,
  sharedStrings: SharedStrings,
  styleIndex: number = CELL_STYLES.text,
): string {
  if (!sharedStrings.has(text)) sharedStrings.set(text, sharedStrings.size);
  return `<c r="${reference}" s="${styleIndex}" t="s"><v>${sharedStrings.get(text)}</v></c>`;
}

function buildHeaderRow(
  { timeZone, language }: WorkbookContent,
  sharedStrings: SharedStrings,
): string {
  const { date, time, zone, member, method, valid } = documentTexts[language].columns;
  const titles = [
    date,
    `${time} (${getTimeZoneCity(timeZone, language)})`,
    zone,
    member,
    method,
    valid,
  ];
  const cells = titles.map((title, index) =>
    buildTextCell(`${COLUMN_LETTERS[index]}1`, title, sharedStrings, CELL_STYLES.header),
  );
  return `<row r="1">${cells.join('')}</row>`;
}

function buildScanRow(
  scan: ReportScan,
  rowNumber: number,
  { timeZone, language }: WorkbookContent,
  sharedStrings: SharedStrings,
): string {
  const { yes, no } = documentTexts[language];
  // Whole seconds, because Excel would display 23:59:59.6 as midnight.
  const wallClockSeconds = Math.floor(
    getWallClockMs(scan.scannedAt.getTime(), timeZone) / millisecondsInSecond,
  );
  const dateSerial = UNIX_EPOCH_SERIAL + Math.floor(wallClockSeconds / secondsInDay);
  const dayFraction = (wallClockSeconds % secondsInDay) / secondsInDay;
  return (
    `<row r="${rowNumber}">` +
    `<c r="A${rowNumber}" s="${CELL_STYLES.date}"><v>${dateSerial}</v></c>` +
    `<c r="B${rowNumber}" s="${CELL_STYLES.time}"><v>${dayFraction}</v></c>` +
    buildTextCell(`C${rowNumber}`, scan.zoneName ?? '', sharedStrings) +
    buildTextCell(`D${rowNumber}`, scan.memberName, sharedStrings) +
    buildTextCell(`E${rowNumber}`, formatScanMethod(scan.method), sharedStrings) +
    buildTextCell(`F${rowNumber}`, scan.valid ? yes : no, sharedStrings) +
    '</row>'
  );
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
  sheet.push(strToU8(prefix + buildHeaderRow(content, sharedStrings)));
  for (let offset = 0; offset < scans.length; offset += ROWS_PER_CHUNK) {
    const rows = scans.slice(offset, offset + ROWS_PER_CHUNK).map((scan, index) => {
      const rowNumber = FIRST_SCAN_ROW_NUMBER + offset + index;
      return buildScanRow(scan, rowNumber, content, sharedStrings);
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
