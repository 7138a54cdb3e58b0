// Arranges a few of the captures in build/screenshots into the pictures that the README shows.
import sharp from 'sharp';

const SCREEN_WIDTH = 390;
const SCREEN_HEIGHT = 844;
const MARGIN = 24;

const CAPTURES_BY_IMAGE_NAME = {
  overview: [
    'manager/sites-content',
    'manager/zones-content',
    'manager/log-live',
    'companion/today',
    'companion/result-sent',
  ],
  features: [
    'manager/schedule-form-preview',
    'manager/alerts-open',
    'manager/issue-detail-open',
    'manager/reports',
    'manager/zone-list-form-preview',
  ],
};

const roundedMask = Buffer.from(
  `<svg width="${SCREEN_WIDTH}" height="${SCREEN_HEIGHT}"><rect width="100%" height="100%" rx="24"/></svg>`,
);

async function composeImage(imageName: string, captureNames: string[]): Promise<void> {
  const screens = await Promise.all(
    captureNames.map(async (captureName, index) => ({
      input: await sharp(`build/screenshots/${captureName}.en.light.${SCREEN_WIDTH}.png`)
        .composite([{ input: roundedMask, blend: 'dest-in' }])
        .toBuffer(),
      left: MARGIN + index * (SCREEN_WIDTH + MARGIN),
      top: MARGIN,
    })),
  );
  const width = MARGIN + screens.length * (SCREEN_WIDTH + MARGIN);
  const height = SCREEN_HEIGHT + 2 * MARGIN;
  await sharp({ create: { width, height, channels: 3, background: '#E2E4E1' } })
    .composite(screens)
    .png({ palette: true })
    .toFile(`docs/images/${imageName}.png`);
}

for (const [imageName, captureNames] of Object.entries(CAPTURES_BY_IMAGE_NAME)) {
  void composeImage(imageName, captureNames);
}
