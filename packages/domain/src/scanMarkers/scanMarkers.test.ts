import { findRapidScanIds, listScanMarkers } from './scanMarkers';

const MINUTE_MS = 60_000;
const RECEIVED_AT = new Date('2027-01-09T15:00:00Z');

/** A scan that waited `uploadDelayMs` on a phone whose clock is `clockOffsetMs` ahead. */
function buildTiming({ uploadDelayMs = 0, clockOffsetMs = 0 }) {
  const scannedAt = new Date(RECEIVED_AT.getTime() - uploadDelayMs + (clockOffsetMs ?? 0));
  return { scannedAt, receivedAt: RECEIVED_AT, clockOffsetMs };
}

function buildScan(zoneId, scannedAtMs, memberId = 'rosa') {
  return { id: `${zoneId}@${scannedAtMs}`, zoneId, memberId, scannedAt: new Date(scannedAtMs) };
}

describe('listScanMarkers', () => {
  test.each([
    [15 * MINUTE_MS, []],
    [15 * MINUTE_MS + 1, [{ type: 'late_upload', durationMs: 15 * MINUTE_MS + 1 }]],
  ])('an upload delay of %i ms gives %j', (uploadDelayMs, expectedMarkers) => {
    expect(listScanMarkers(buildTiming({ uploadDelayMs }), false)).toEqual(expectedMarkers);
  });

  test.each([
    [5 * MINUTE_MS, []],
    [5 * MINUTE_MS + 1, [{ type: 'clock_ahead', durationMs: 5 * MINUTE_MS + 1 }]],
    [-5 * MINUTE_MS, []],
    [-5 * MINUTE_MS - 1, [{ type: 'clock_behind', durationMs: 5 * MINUTE_MS + 1 }]],
  ])('a clock offset of %i ms gives %j', (clockOffsetMs, expectedMarkers) => {
    expect(listScanMarkers(buildTiming({ clockOffsetMs }), false)).toEqual(expectedMarkers);
  });

  test('a slow clock alone is not a late upload', () => {
    const markers = listScanMarkers(buildTiming({ clockOffsetMs: -60 * MINUTE_MS }), false);

    expect(markers.map((marker) => marker.type)).toEqual(['clock_behind']);
  });

  test('a scan without a clock offset can be a late upload', () => {
    const timing = buildTiming({ uploadDelayMs: 40 * MINUTE_MS, clockOffsetMs: null });

    expect(listScanMarkers(timing, false)).toEqual([
      { type: 'late_upload', durationMs: 40 * MINUTE_MS },
    ]);
  });

  test('lists the clock first and the upload delay last', () => {
    const timing = buildTiming({ uploadDelayMs: 40 * MINUTE_MS, clockOffsetMs: 8 * MINUTE_MS });

    const markerTypes = listScanMarkers(timing, true).map((marker) => marker.type);

    expect(markerTypes).toEqual(['clock_ahead', 'rapid_scans', 'late_upload']);
  });
});

describe('findRapidScanIds', () => {
  test.each([
    ['a third zone at exactly 30 seconds', 3, [buildScan('c', 30_000)]],
    ['a third zone at 30.001 seconds', 0, [buildScan('c', 30_001)]],
    ['the first zone again', 0, [buildScan('a', 2)]],
    ['a third zone by another member', 0, [buildScan('c', 2, 'dan')]],
    ['an unknown label', 0, [buildScan(null, 2)]],
    ["another member's scan and a third zone", 3, [buildScan('d', 2, 'dan'), buildScan('c', 3)]],
  ])('two zones followed by %s give %i rapid scans', (_description, expectedCount, laterScans) => {
    const scans = [buildScan('a', 0), buildScan('b', 1), ...laterScans];

    expect(findRapidScanIds(scans).size).toBe(expectedCount);
  });

  test('marks only the scans inside the window, in any input order', () => {
    const rapidScans = [buildScan('c', 60_000), buildScan('a', 40_000), buildScan('b', 50_000)];

    const scanIds = findRapidScanIds([buildScan('e', 95_000), ...rapidScans, buildScan('d', 0)]);

    expect(scanIds).toEqual(new Set(rapidScans.map((scan) => scan.id)));
  });
});
