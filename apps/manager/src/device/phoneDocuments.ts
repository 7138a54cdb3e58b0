import { millisecondsInHour } from 'date-fns/constants';
import { limitAsync, withTimeout } from 'es-toolkit/promise';
import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { addPageMarginRule, type Documents, type PageLayout, type SharedFile } from './documents';

/** expo-print's promise never settles when the system ends the process of its web view. */
const PRINT_TIMEOUT_MS = 180_000;
/** On Android the receiving app can still be reading a file after `shareAsync` resolves. */
const SHARED_FILE_RETENTION_MS = millisecondsInHour;
const SHARE_DIRECTORY_NAME = 'SharedDocuments';
/** Where expo-print writes. A job that finishes after its timeout leaves a file there. */
const PRINT_DIRECTORY_NAME = 'Print';

async function readAssetAsBase64(assetModule: number): Promise<string> {
  const asset = await Asset.fromModule(assetModule).downloadAsync();
  return new File(asset.localUri ?? asset.uri).base64();
}

async function renderPdf(html: string, pageLayout: PageLayout): Promise<Uint8Array> {
  const { width, height, margin } = pageLayout;
  const platformOptions =
    Platform.OS === 'ios'
      ? { html, margins: { top: margin, right: margin, bottom: margin, left: margin } }
      : // Without `textZoom`, the web view applies the phone's font scale to the page.
        { html: addPageMarginRule(html, pageLayout), textZoom: 100 };
  const { uri } = await withTimeout(
    () => printToFileAsync({ ...platformOptions, width, height }),
    PRINT_TIMEOUT_MS,
  );

  const pdfFile = new File(uri);
  try {
    return await pdfFile.bytes();
  } finally {
    pdfFile.delete();
  }
}

/** Each share gets a directory named after its time, so no file in use is overwritten. */
async function shareFile({ fileName, mimeType, bytes }: SharedFile): Promise<void> {
  const nowMs = Date.now();
  const shareDirectory = new Directory(Paths.cache, SHARE_DIRECTORY_NAME);
  const outputDirectory = new Directory(shareDirectory, String(nowMs));
  outputDirectory.create({ intermediates: true, idempotent: true });
  for (const entry of shareDirectory.list()) {
    if (nowMs - Number(entry.name) > SHARED_FILE_RETENTION_MS) entry.delete();
  }

  const file = new File(outputDirectory, fileName);
  file.write(bytes);
  // iOS ignores `mimeType` and `UTI`, and takes the type from the file's extension.
  await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
}

function deleteSharedFiles(): void {
  for (const directoryName of [SHARE_DIRECTORY_NAME, PRINT_DIRECTORY_NAME]) {
    const directory = new Directory(Paths.cache, directoryName);
    if (directory.exists) directory.delete();
  }
}

export const phoneDocuments: Documents = {
  readAssetAsBase64,
  // Each print job holds a web view with the whole document in memory.
  renderPdf: limitAsync(renderPdf, 1),
  // Android rejects a share while another is open; iOS presents one sheet over the other.
  shareFile: Platform.OS === 'android' ? limitAsync(shareFile, 1) : shareFile,
  deleteSharedFiles,
};
