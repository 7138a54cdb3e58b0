import { buildTagUri } from '@tidystamp/domain';
import {
  decodeQrCodes,
  extractPdfText,
  extractRawPdfText,
  renderPdfPages,
} from '../../../../test/support/pdf';
import { createChromiumPrinter, SPECIAL_NAMES } from '../../../../test/support/reports';
import { buildLabelDocument } from './labels';

function buildZones(names) {
  return names.map((name, index) => ({ name, tagToken: String(index).padStart(22, 'Qp4sT9x') }));
}

async function printLabels(zones, { regionCode, ...overrides } = {}) {
  const content = {
    organizationName: 'Brightside Cleaning',
    siteName: 'Gym North',
    language: 'en',
  };
  return createChromiumPrinter(regionCode)(
    await buildLabelDocument({ ...content, zones, ...overrides }),
  );
}

test('a single label is one page whose code is the tag URI', async () => {
  const zones = buildZones(['Lobby']);

  const { bytes } = await printLabels(zones);

  expect(renderPdfPages(bytes).map(decodeQrCodes)).toEqual([
    [`tidystamp://z/${zones[0].tagToken}`],
  ]);
});

test('a label names the zone, the site and the organization, and prompts in both languages', async () => {
  const { bytes } = await printLabels(buildZones(['Lobby']));

  expect(
    extractPdfText(bytes)
      .trim()
      .split(/\s*\n\s*/),
  ).toEqual([
    'Lobby',
    'Gym North',
    'Scan after cleaning',
    'Escanea después de limpiar',
    'Tidystamp Crew · Brightside Cleaning',
  ]);
});

test.each(['US', 'ES'])(
  '30 zones print six to a page and decode at 150 dpi in %s',
  async (regionCode) => {
    const zones = buildZones(Array.from({ length: 30 }, (_, index) => `Room ${index + 1}`));

    const { bytes } = await printLabels(zones, { regionCode });

    const codesByPage = renderPdfPages(bytes, 150).map(decodeQrCodes);
    expect(codesByPage.map((codes) => codes.length)).toEqual([6, 6, 6, 6, 6]);
    expect(codesByPage.flat().sort()).toEqual(
      zones.map((zone) => buildTagUri(zone.tagToken)).sort(),
    );
  },
);

test.each([1, 6])(
  '%d labels with the widest 80-character names fit one page whole',
  async (labelCount) => {
    const zones = buildZones(Array(labelCount).fill('W'.repeat(80)));

    const { bytes } = await printLabels(zones, { siteName: 'W'.repeat(80) });

    expect(renderPdfPages(bytes).map((page) => decodeQrCodes(page).length)).toEqual([labelCount]);
    expect(extractPdfText(bytes).match(/W/g)).toHaveLength(160 * labelCount);
  },
);

test('special names stay text', async () => {
  const zones = buildZones(SPECIAL_NAMES.map(([name]) => name));

  const { bytes } = await printLabels(zones, {
    siteName: '<i>S</i>',
    organizationName: '<u>O</u>',
  });

  const text = extractRawPdfText(bytes);
  const expectedTexts = ['<i>S</i>', '<u>O</u>', ...SPECIAL_NAMES.map(([, expected]) => expected)];
  for (const expectedText of expectedTexts) expect(text).toContain(expectedText);
});
