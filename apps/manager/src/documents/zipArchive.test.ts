import { unzipSync } from 'fflate';
import { randomBytes } from 'node:crypto';
import { archiveFiles } from './zipArchive';

test('files of one chunk and of many come out of the archive unchanged', async () => {
  const files = [1, 65_535, 262_144, 1_000_003].map((byteCount) => ({
    fileName: `Baño ${byteCount}.pdf`,
    bytes: randomBytes(byteCount),
  }));

  const entries = unzipSync((await archiveFiles('Reports', files, async () => {})).bytes);

  const intactFiles = files.filter(({ fileName, bytes }) => bytes.equals(entries[fileName]));
  expect(intactFiles).toHaveLength(files.length);
});
