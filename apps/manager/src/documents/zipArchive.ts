import { sumBy } from 'es-toolkit/math';
import { Zip, ZipDeflate, type DeflateOptions } from 'fflate';
import type { SharedFile } from '../device/documents';
import type { ProgressCallback } from './progress';

const CHUNK_BYTES = 256 * 1024;

interface ZipWriter {
  /** Starts an entry. Its last `push` must pass `true`, before the next entry starts. */
  addEntry: (fileName: string) => Pick<ZipDeflate, 'push'>;
  finishArchive: () => Uint8Array;
}

/** Uses fflate's streams: its asynchronous functions need a `Worker`, which Hermes lacks. */
export function createZipWriter(level: DeflateOptions['level']): ZipWriter {
  const chunks: Uint8Array[] = [];
  const archive = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });

  return {
    addEntry(fileName) {
      const entry = new ZipDeflate(fileName, { level });
      archive.add(entry);
      return entry;
    },
    finishArchive() {
      archive.end();
      const bytes = new Uint8Array(sumBy(chunks, (chunk) => chunk.length));
      let offset = 0;
      for (const chunk of chunks) {
        bytes.set(chunk, offset);
        offset += chunk.length;
      }
      return bytes;
    },
  };
}

/** Adds no compression, since PDFs and workbooks are compressed already. */
export async function archiveFiles(
  baseName: string,
  files: SharedFile[],
  onProgress: ProgressCallback,
): Promise<SharedFile> {
  const writer = createZipWriter(0);
  for (const [fileIndex, { fileName, bytes }] of files.entries()) {
    const entry = writer.addEntry(fileName);
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
      const endOffset = Math.min(offset + CHUNK_BYTES, bytes.length);
      entry.push(bytes.subarray(offset, endOffset), endOffset === bytes.length);
      await onProgress((fileIndex + endOffset / bytes.length) / files.length);
    }
  }
  return {
    fileName: `${baseName}.zip`,
    mimeType: 'application/zip',
    bytes: writer.finishArchive(),
  };
}
