import { readFile } from 'node:fs/promises';

const DOWNLOAD_TIMEOUT_MS = 90_000;

/** Taps a button that ends in the share sheet, and returns the file that the stand-in downloads. */
export async function downloadFile(button) {
  const [download] = await Promise.all([
    button.page().waitForEvent('download', { timeout: DOWNLOAD_TIMEOUT_MS }),
    button.click(),
  ]);
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
