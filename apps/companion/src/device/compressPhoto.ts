import { LIMITS } from '@tidystamp/domain';
import {
  ImageManipulator,
  SaveFormat,
  type ImageRef,
  type ImageResult,
} from 'expo-image-manipulator';

interface Encoding {
  maxEdgePixels: number;
  quality: number;
}

/** Tried in order until the result fits the size limit. */
const ENCODINGS: Encoding[] = [
  { maxEdgePixels: 1600, quality: 0.7 },
  { maxEdgePixels: 1280, quality: 0.5 },
  { maxEdgePixels: 800, quality: 0.4 },
];
const BYTES_PER_BASE64_CHARACTER = 3 / 4;

async function renderImage(source: string | ImageRef, width?: number): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    if (width !== undefined) context.resize({ width });
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

async function encodeJpeg(image: ImageRef, encoding: Encoding): Promise<ImageResult> {
  const scale = Math.min(1, encoding.maxEdgePixels / Math.max(image.width, image.height));
  const resizedImage = await renderImage(image, Math.round(image.width * scale));
  try {
    return await resizedImage.saveAsync({
      format: SaveFormat.JPEG,
      compress: encoding.quality,
      base64: true,
    });
  } finally {
    resizedImage.release();
  }
}

/**
 * Resolves to the cache URI of a JPEG within the size limit. Decoding applies the source's
 * orientation, and encoding writes pixels only, so the location and other metadata are dropped.
 */
export async function compressPhoto(sourceUri: string): Promise<string> {
  const image = await renderImage(sourceUri);
  try {
    for (const encoding of ENCODINGS) {
      const { uri, base64 = '' } = await encodeJpeg(image, encoding);
      if (base64.length * BYTES_PER_BASE64_CHARACTER <= LIMITS.photoBytes) return uri;
    }
    throw new Error(`Photo of ${image.width}x${image.height} exceeds ${LIMITS.photoBytes} bytes`);
  } finally {
    image.release();
  }
}
