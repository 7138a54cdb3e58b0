import { summarizeReport } from '@tidystamp/domain/reports';
import { addMinutes } from 'date-fns/addMinutes';
import { createI18n } from '../../../../packages/ui/src/i18n/createI18n';
import { extractPdfText, extractRawPdfText } from '../../../../test/support/pdf';
import {
  buildCertificateRecords,
  buildReportScan,
  buildReportSlot,
  buildReportZone,
} from '../../../../test/support/reportRecords';
import { createChromiumPrinter, SPECIAL_NAMES } from '../../../../test/support/reports';
import { managerAreas } from '../i18n/managerAreas';
import { printCertificate } from './certificate';

const MORNING = '2027-01-04T06:00-05:00';
const CREATED_AT = new Date('2027-01-09T14:41-05:00');

function printFiles(
  records,
  { language = 'en', siteName = 'Gym North', printPdf = createChromiumPrinter() } = {},
) {
  const content = {
    baseName: 'Certificate',
    organizationName: 'Brightside Cleaning',
    site: { name: siteName, address: '120 Example Avenue', timeZone: 'America/New_York' },
    range: { startDate: '2027-01-02', endDate: '2027-01-08' },
    createdAt: CREATED_AT,
    language,
    t: createI18n('manager', managerAreas, 'en').getFixedT(language, ['manager', 'common']),
    summary: summarizeReport(buildCertificateRecords(records), CREATED_AT),
  };
  return printCertificate(content, printPdf, async () => {});
}

async function printText(records, options) {
  const [file] = await printFiles(records, options);
  return extractPdfText(file.bytes);
}

/** Returns the HTML documents, because Chromium takes long over hundreds of pages. */
function buildDocuments(records) {
  return printFiles(records, { printPdf: async (document) => document });
}

function buildScans(scanCount) {
  return Array.from({ length: scanCount }, (_, index) =>
    buildReportScan(addMinutes(MORNING, index / 4), { memberName: `Member ${index}` }),
  );
}

test('names the organization, the site, the period, the time zone and its creation time', async () => {
  const text = await printText({});

  expect(text).toContain('Brightside Cleaning');
  expect(text).toContain('Gym North Jan 2 – 8, 2027 New York time Jan 9, 2027, 2:41 PM');
});

test('states "No cleanings recorded" without valid scans', async () => {
  const text = await printText({ scans: [buildReportScan(MORNING, { valid: false })] });

  expect(text).toContain('No cleanings recorded');
});

test('rounds the completion rate down', async () => {
  const slots = [...Array(999).fill('done'), 'missed'].map((status) =>
    buildReportSlot(MORNING, status),
  );

  const text = await printText({ slots, scans: buildScans(2) });

  expect(text).toContain('99% 999 1 2');
  expect(text).toContain('Lobby 999 1 2 99%');
});

test('lists each missed cleaning with its reason', async () => {
  const slots = [MORNING, '2027-01-04T10:00-05:00'].map((dueStart) =>
    buildReportSlot(dueStart, 'missed', { missReason: 'no_access' }),
  );

  expect(await printText({ slots })).toContain(
    'Mon, Jan 4 Lobby 6 – 8 AM, 10 AM – 12 PM No access',
  );
});

test("is in the report's language, whatever the app's is", async () => {
  const slots = [buildReportSlot(MORNING, 'missed', { missReason: 'no_access' })];

  const text = await printText({ slots }, { language: 'es' });

  expect(text).toContain('Certificado de limpieza');
  expect(text).toContain('Lun 4 ene Lobby 6:00 – 8:00 Sin acceso');
});

test.each(SPECIAL_NAMES)('the name %j stays text', async (name, expectedText) => {
  const records = {
    zones: [buildReportZone('Lobby', { name })],
    slots: [buildReportSlot(MORNING, 'missed')],
    scans: [buildReportScan(MORNING, { memberName: name })],
  };

  const [file] = await printFiles(records, { siteName: name });

  const text = extractRawPdfText(file.bytes);
  expect(text).toContain(`Site ${expectedText} 120 Example Avenue`);
  expect(text).toContain(`1 / 1 ${expectedText}`);
  expect(text).toContain(`${expectedText} 0 1 1 0%`);
  expect(text).toContain(`Mon, Jan 4 ${expectedText} 6 – 8 AM`);
  expect(text).toContain(`6:00 AM ${expectedText} ${expectedText} QR`);
});

describe('a scan list of several pages', () => {
  const scans = buildScans(120);
  let text;

  beforeAll(async () => {
    text = await printText({ scans });
  });

  test('has each row once and whole', () => {
    expect(text.match(/(?<=[AP]M Lobby )Member \d+(?= QR)/g)).toEqual(
      scans.map((scan) => scan.memberName),
    );
  });

  test('repeats the table header on each page', () => {
    const pages = text.split('\f').slice(0, -1);

    expect(pages.length).toBeGreaterThan(3);
    for (const page of pages) expect(page).toContain('Monday, Jan 4 Zone Team member Method');
  });
});

test('15,000 scans fit one file', async () => {
  const documents = await buildDocuments({ scans: buildScans(15_000) });

  expect(documents.map((document) => document.baseName)).toEqual(['Certificate']);
});

describe('15,001 scans', () => {
  const scans = buildScans(15_001);

  test('continue in a numbered file, each scan once', async () => {
    const documents = await buildDocuments({ scans });

    expect(documents.map((document) => document.baseName)).toEqual([
      'Certificate - Part 1 of 2',
      'Certificate - Part 2 of 2',
    ]);
    expect(documents.flatMap(({ bodyHtml }) => bodyHtml.match(/Member \d+/g))).toEqual(
      scans.map((scan) => scan.memberName),
    );
  });

  test('have one summary, of the whole range', async () => {
    const [firstPart, secondPart] = await buildDocuments({ scans });

    expect(firstPart.bodyHtml).toContain('15,001');
    expect(secondPart.bodyHtml).not.toContain('By zone');
  });
});

test('more than 15,000 rows of missed cleanings also continue in a numbered file', async () => {
  const zones = Array.from({ length: 15_001 }, (_, index) => buildReportZone(`Room ${index}`));
  const slots = zones.map((zone) => buildReportSlot(MORNING, 'missed', { zoneId: zone.id }));

  const documents = await buildDocuments({ zones, slots });

  expect(documents.map(({ bodyHtml }) => bodyHtml.match(/6 – 8\sAM/g).length)).toEqual([15_000, 1]);
});
