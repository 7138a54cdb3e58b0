import { getFailureReason, LIMITS } from '@tidystamp/domain';
import { REPORT_PAGE_SIZE } from '../../apps/manager/src/services/reportReads';
import { createSite } from '../../dev/data/builders';
import { createReportFixture } from '../support/backend/reportFixtures';
import { writeZoneRecords } from '../support/backend/zoneRecords';
import { buildReportScan } from '../support/reportRecords';
import { readWorkbookRows } from '../support/reports';

const SCAN_COUNT = REPORT_PAGE_SIZE + 1;
const realFetch = fetch;
let fixture;

beforeAll(async () => {
  fixture = await createReportFixture();
  const scans = Array.from({ length: SCAN_COUNT }, () => buildReportScan('2026-03-09T12:00-04:00'));
  await writeZoneRecords('scans', fixture.zone, scans);
});
afterEach(() => jest.restoreAllMocks());

/** Returns a mock through which each request for a page of scans passes. */
function interceptScanPages() {
  const handlePage = jest.fn(realFetch);
  jest.spyOn(globalThis, 'fetch').mockImplementation((url, options) => {
    const isScanPage = url.includes(':runQuery') && options.body.includes('"scans"');
    return (isScanPage ? handlePage : realFetch)(url, options);
  });
  return handlePage;
}

describe.each(['pdf', 'xlsx'])('a %s report', (format) => {
  test('fails when the network is lost before the read', async () => {
    jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));

    expect(await fixture.generateFile({ format }).catch(getFailureReason)).toBe(
      'network_unavailable',
    );
  });

  test('fails when the network is lost after the first page', async () => {
    interceptScanPages()
      .mockImplementationOnce(realFetch)
      .mockRejectedValue(new TypeError('Network request failed'));

    expect(await fixture.generateFile({ format }).catch(getFailureReason)).toBe(
      'network_unavailable',
    );
  });
});

test('a page that the server ends early with an error loses no scan', async () => {
  interceptScanPages().mockImplementationOnce(async (url, options) => {
    const results = await (await realFetch(url, options)).json();
    return Response.json([...results.slice(0, 10), { error: { code: 503 } }]);
  });

  const { bytes } = await fixture.generateFile({ format: 'xlsx' });

  expect(await readWorkbookRows(bytes)).toHaveLength(1 + SCAN_COUNT);
});

test('a site over the scan limit is refused by name before any site is read', async () => {
  const sites = [await createSite(fixture.manager, { name: 'Annex' }), fixture.site];
  jest.replaceProperty(LIMITS, 'reportScans', SCAN_COUNT - 1);
  const handlePage = interceptScanPages();

  await expect(fixture.generateFile({ format: 'xlsx', sites })).rejects.toMatchObject({
    siteName: 'Gym North',
  });
  expect(handlePage).not.toHaveBeenCalled();
});

test('a site exactly at the scan limit is exported', async () => {
  jest.replaceProperty(LIMITS, 'reportScans', SCAN_COUNT);

  const { bytes } = await fixture.generateFile({ format: 'xlsx' });

  expect(await readWorkbookRows(bytes)).toHaveLength(1 + SCAN_COUNT);
});

test('canceling during a page requests no further page', async () => {
  const controller = new AbortController();
  const handlePage = interceptScanPages().mockImplementation((url, options) => {
    controller.abort();
    return realFetch(url, options);
  });

  await expect(
    fixture.generateFile({ format: 'xlsx' }, { signal: controller.signal }),
  ).rejects.toMatchObject({ message: 'The operation was aborted' });
  expect(handlePage).toHaveBeenCalledTimes(1);
});

describe('progress', () => {
  const updates = [];

  beforeAll(() =>
    fixture.generateFile(
      { format: 'xlsx', sites: [fixture.site, fixture.site] },
      { onProgress: (progress) => updates.push(progress) },
    ),
  );

  test('passes through every stage', () => {
    const stages = new Set(updates.map((update) => update.stage));

    expect([...stages]).toEqual(['counting', 'reading', 'building', 'archiving']);
  });

  test('rises to 1', () => {
    const fractions = updates.map((update) => update.fraction);

    expect(fractions).toEqual(fractions.toSorted((first, second) => first - second));
    expect(fractions.at(-1)).toBe(1);
  });
});
