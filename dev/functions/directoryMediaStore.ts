import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { buildDataUrl } from '@tidystamp/functions/adapters/firestoreMediaStore';
import type { MediaStore } from '@tidystamp/functions/dependencies';

/** Keeps each object as a file in `mediaDirectory`, beside a file with its content type. */
export function createDirectoryMediaStore(mediaDirectory: string): MediaStore {
  const getBytesPath = (key: string): string => path.join(mediaDirectory, encodeURIComponent(key));
  const getContentTypePath = (key: string): string => `${getBytesPath(key)}.content-type`;
  return {
    async put(key, bytes, contentType) {
      await mkdir(mediaDirectory, { recursive: true });
      await writeFile(getContentTypePath(key), contentType);
      await writeFile(getBytesPath(key), bytes);
    },
    async getUrl(key) {
      return buildDataUrl(
        await readFile(getBytesPath(key)),
        await readFile(getContentTypePath(key), 'utf8'),
      );
    },
    async deleteObject(key) {
      await rm(getBytesPath(key), { force: true });
      await rm(getContentTypePath(key), { force: true });
    },
  };
}
