import { ValueType } from 'exceljs';
import { buildReportScan } from '../../../../test/support/reportRecords';
import { readWorkbookRows, readWorksheet, SPECIAL_NAMES } from '../../../../test/support/reports';
import { buildWorkbook } from './workbook';

const AFTERNOON = '2027-01-04T14:41:03-05:00';

async function buildWorkbookBytes(scans, language = 'en') {
  const content = { baseName: 'Log', scans, timeZone: 'America/New_York', language };
  return (await buildWorkbook(content, async () => {})).bytes;
}

test('has one header row and one row for each scan, rejected ones included', async () => {
  const bytes = await buildWorkbookBytes([
    buildReportScan(AFTERNOON, { method: 'nfc' }),
    buildReportScan('2027-01-04T22:05:00-05:00', { method: 'manual', valid: false }),
  ]);

  expect(await readWorkbookRows(bytes)).toEqual([
    ['Date', 'Time (New York)', 'Zone', 'Team member', 'Method', 'Valid'],
    ['2027-01-04', '14:41:03', 'Lobby', 'Rosa Ortega', 'NFC', 'Yes'],
    ['2027-01-04', '22:05:00', 'Lobby', 'Rosa Ortega', 'manual', 'No'],
  ]);
});

test('is in Spanish when that is the report language', async () => {
  const bytes = await buildWorkbookBytes([buildReportScan(AFTERNOON)], 'es');

  expect(await readWorkbookRows(bytes)).toEqual([
    ['Fecha', 'Hora (Nueva York)', 'Zona', 'Miembro del equipo', 'Método', 'Válido'],
    ['2027-01-04', '14:41:03', 'Lobby', 'Rosa Ortega', 'QR', 'Sí'],
  ]);
});

test('has only the header row without scans', async () => {
  expect(await readWorkbookRows(await buildWorkbookBytes([]))).toHaveLength(1);
});

describe('the worksheet', () => {
  let worksheet;

  beforeAll(async () => {
    worksheet = await readWorksheet(await buildWorkbookBytes([buildReportScan(AFTERNOON)]));
  });

  test('holds the date and the time in date cells', () => {
    expect(worksheet.getCell('A2').type).toBe(ValueType.Date);
    expect(worksheet.getCell('B2').type).toBe(ValueType.Date);
  });

  test('has a bold header', () => {
    expect(worksheet.getCell('F1').font.bold).toBe(true);
  });

  test('freezes the header', () => {
    expect(worksheet.views).toMatchObject([{ state: 'frozen', ySplit: 1 }]);
  });

  test('has a filter over every cell', () => {
    expect(worksheet.autoFilter).toBe('A1:F2');
  });

  test('sets the width of every column', () => {
    expect(worksheet.columns.filter((column) => column.isCustomWidth)).toHaveLength(6);
  });
});

test.each([
  ['2026-03-08T06:59:59Z', '2026-03-08', '01:59:59'],
  ['2026-03-08T07:00:00Z', '2026-03-08', '03:00:00'],
  ['2026-11-01T05:30:00Z', '2026-11-01', '01:30:00'],
  ['2026-11-01T06:30:00Z', '2026-11-01', '01:30:00'],
  ['2027-01-05T04:59:59.999Z', '2027-01-04', '23:59:59'],
])('%s is %s %s in New York', async (instant, expectedDate, expectedTime) => {
  const [, row] = await readWorkbookRows(await buildWorkbookBytes([buildReportScan(instant)]));

  expect(row.slice(0, 2)).toEqual([expectedDate, expectedTime]);
});

test.each([...SPECIAL_NAMES, ['007', '007'], ['Room_x0041_', 'Room_x0041_']])(
  'the name %j stays text',
  async (name, expectedText) => {
    const scan = buildReportScan(AFTERNOON, { zoneName: name, memberName: name, method: name });

    const [, row] = await readWorkbookRows(await buildWorkbookBytes([scan]));

    expect(row.slice(2, 5)).toEqual([expectedText, expectedText, expectedText]);
  },
);

test('keeps every row in order across many chunks', async () => {
  const memberNames = Array.from({ length: 5_001 }, (_, index) => `Member ${index}`);
  const scans = memberNames.map((memberName) => buildReportScan(AFTERNOON, { memberName }));

  const [, ...rows] = await readWorkbookRows(await buildWorkbookBytes(scans));

  expect(rows.map((row) => row[3])).toEqual(memberNames);
});
