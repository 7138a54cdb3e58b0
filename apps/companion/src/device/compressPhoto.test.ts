import { LIMITS } from '@tidystamp/domain';
import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { compressPhoto } from './compressPhoto';

// Behaves as the native module does: it decodes upright, resizes by ratio, and encodes pixels only.
jest.mock('expo-image-manipulator', () => {
  const sharp = require('sharp');

  async function renderImage(pipeline) {
    const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
    const image = {
      ...info,
      createPipeline: () => sharp(data, { raw: info }),
      release: () => delete image.createPipeline,
      async saveAsync({ format, compress }) {
        const bytes = await image
          .createPipeline()
          .toFormat(format, { quality: compress * 100 })
          .toBuffer();
        const base64 = bytes.toString('base64');
        return { uri: `data:;base64,${base64}`, base64 };
      },
    };
    return image;
  }

  function manipulate(source) {
    const pipeline =
      typeof source === 'string'
        ? sharp(Buffer.from(source.split(',')[1], 'base64')).autoOrient()
        : source.createPipeline();
    return {
      resize: (size) => pipeline.resize(size),
      renderAsync: () => renderImage(pipeline),
      release: () => {},
    };
  }

  return { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate } };
});

function createImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

async function compressImage(image) {
  const uri = await compressPhoto(`data:;base64,${(await image.toBuffer()).toString('base64')}`);
  return sharp(Buffer.from(uri.split(',')[1], 'base64')).metadata();
}

test('scales a rotated camera photo by its upright size', async () => {
  const photo = createImage(4000, 3000).jpeg().withMetadata({ orientation: 6 });

  expect(await compressImage(photo)).toMatchObject({ width: 1200, height: 1600 });
});

test('converts a small PNG to JPEG without enlarging it', async () => {
  const screenshot = createImage(300, 200).png();

  expect(await compressImage(screenshot)).toMatchObject({ format: 'jpeg', width: 300 });
});

test('reduces a noisy photo until it fits the size limit', async () => {
  const raw = { width: 1600, height: 1600, channels: 3 };
  const noise = sharp(randomBytes(1600 * 1600 * 3), { raw }).png();

  const { size, width } = await compressImage(noise);

  expect(size).toBeLessThanOrEqual(LIMITS.photoBytes);
  expect(width).toBeLessThan(1600);
});
