import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const VIDEO_PATH = path.resolve('build/fakeCamera.y4m');
const FRAME_WIDTH = 720;
const FRAME_HEIGHT = 960;
const NEUTRAL_CHROMA = 128;

export const FAKE_CAMERA_ARGUMENTS = [
  '--use-fake-ui-for-media-stream',
  '--use-fake-device-for-media-stream',
  `--use-file-for-fake-video-capture=${VIDEO_PATH}`,
];

/** Writes a one-frame grayscale video, which Chromium reads when a page next opens the camera. */
export async function setCameraImage(imageBytes) {
  const lumaPlane = await sharp(imageBytes)
    .resize(FRAME_WIDTH, FRAME_HEIGHT, { fit: 'contain' })
    .grayscale()
    .raw()
    .toBuffer();
  await writeFile(VIDEO_PATH, [
    `YUV4MPEG2 W${FRAME_WIDTH} H${FRAME_HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`,
    lumaPlane,
    Buffer.alloc(lumaPlane.length / 2, NEUTRAL_CHROMA),
  ]);
}
