import { LIMITS } from '@tidystamp/domain';
import { createCallableError } from '../callables/callableError';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const JPEG_END_MARKER = Buffer.from([0xff, 0xd9]);

export function decodePhoto(base64Data: string, photoIndex: number): Buffer {
  const bytes = Buffer.from(base64Data, 'base64');
  if (bytes.length > LIMITS.photoBytes) {
    throw createCallableError(
      'photo_too_large',
      `photos[${photoIndex}] must have at most ${LIMITS.photoBytes} bytes, got ${bytes.length}`,
    );
  }
  if (bytes.indexOf(JPEG_SIGNATURE) !== 0 || !bytes.includes(JPEG_END_MARKER)) {
    throw createCallableError('photo_not_jpeg', `photos[${photoIndex}] must be base64 JPEG data`);
  }
  return bytes;
}
