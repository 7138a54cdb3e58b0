import { Workbook } from 'exceljs';
import { readFileSync } from 'node:fs';
import { getPageLayout } from '../../apps/manager/src/documents/pageLayout';
import { createPdfPrinter } from '../../apps/manager/src/documents/pdfPrinter';
import { renderPdfWithChromium } from '../../dev/previews/startPrintService';

/** Names that could be read as markup, a formula or a path, each with its expected text. */
export const SPECIAL_NAMES = [
  ['<b>A & B</b>', '<b>A & B</b>'],
  ['=1+1', '=1+1'],
  ['Baño 2º 🚻', 'Baño 2º 🚻'],
  ['Lobby/East', 'Lobby/East'],
  ['Bell\u0007room', 'Bellroom'],
  ['"</style></head>$&', '"</style></head>$&'],
];

function readFontAsBase64(weightName) {
  const fontPath = `@expo-google-fonts/dm-sans/${weightName}/DMSans_${weightName}.ttf`;
  return readFileSync(require.resolve(fontPath), 'base64');
}

/** The app's printer, with Chromium in place of expo-print. */
export function createChromiumPrinter(regionCode = 'US') {
  const fonts = { regular: readFontAsBase64('400Regular'), bold: readFontAsBase64('700Bold') };
  return createPdfPrinter(renderPdfWithChromium, fonts, getPageLayout(regionCode));
}

export async function readWorksheet(workbookBytes) {
  const workbook = await new Workbook().xlsx.load(Buffer.from(workbookBytes));
  return workbook.worksheets[0];
}

/** exceljs reads a date or time cell as a UTC Date. A time has the day 1899-12-30. */
function formatCellValue(value) {
  if (!(value instanceof Date)) return value;
  const isoString = value.toISOString();
  return isoString.startsWith('1899') ? isoString.slice(11, 19) : isoString.slice(0, 10);
}

/** Every row, header included, with date cells as YYYY-MM-DD and time cells as HH:mm:ss. */
export async function readWorkbookRows(workbookBytes) {
  const worksheet = await readWorksheet(workbookBytes);
  return worksheet
    .getSheetValues()
    .slice(1)
    .map((row) => row.slice(1).map(formatCellValue));
}
