import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { phoneDocuments } from './phoneDocuments';

// expo-file-system runs on the in-memory mock that it ships.
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const HTML = '<head></head><body>Lobby</body>';
const A4 = { width: 595, height: 842, margin: 40 };
const PDF_BYTES = Uint8Array.of(37, 80, 68, 70);
const MINUTE_MS = 60_000;

/** As in expo-print's native code: each job writes a new file in the cache's Print directory. */
async function writePrintedFile() {
  const file = new File(Paths.cache, 'Print', `${randomUUID()}.pdf`);
  file.create({ intermediates: true });
  file.write(PDF_BYTES);
  return { uri: file.uri, numberOfPages: 1 };
}

/** As in expo-sharing's native code: it needs a readable file and resolves on dismissal. */
function createShareSheetMock() {
  let isSheetOpen = false;
  return async (uri) => {
    if (isSheetOpen && Platform.OS === 'android') throw new Error('ERR_SHARING_IN_PROGRESS');
    if (!uri.startsWith('file://') || !new File(uri).exists) throw new Error(`Cannot read ${uri}`);
    isSheetOpen = true;
    await new Promise((resolve) => setImmediate(resolve));
    isSheetOpen = false;
  };
}

async function shareBytes(bytes, fileName = 'Label.pdf') {
  await phoneDocuments.shareFile({ fileName, mimeType: 'application/pdf', bytes });
  return new File(shareAsync.mock.lastCall[0]);
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
  printToFileAsync.mockReset().mockImplementation(writePrintedFile);
  shareAsync.mockReset().mockImplementation(createShareSheetMock());
});
afterEach(() => jest.useRealTimers());

test('reads an asset from its downloaded file', async () => {
  const fontFile = new File(Paths.cache, 'ExponentAsset-font.ttf');
  fontFile.write('font');
  const downloadAsync = async () => ({ uri: 'dm_sans', localUri: fontFile.uri });
  jest.spyOn(Asset, 'fromModule').mockReturnValueOnce({ downloadAsync });

  expect(await phoneDocuments.readAssetAsBase64(1)).toBe(btoa('font'));
});

describe('renderPdf', () => {
  test('returns the printed bytes', async () => {
    expect(await phoneDocuments.renderPdf(HTML, A4)).toEqual(PDF_BYTES);
  });

  test('deletes the printed file', async () => {
    await phoneDocuments.renderPdf(HTML, A4);

    const { uri } = await printToFileAsync.mock.results[0].value;
    expect(new File(uri).exists).toBe(false);
  });

  test('passes the margins once, in the form that the platform reads', async () => {
    await phoneDocuments.renderPdf(HTML, A4);

    const expectedOptions = Platform.select({
      ios: { html: HTML, margins: { top: 40, right: 40, bottom: 40, left: 40 } },
      android: { html: expect.stringContaining('@page { margin: 40pt; }'), textZoom: 100 },
    });
    expect(printToFileAsync).toHaveBeenCalledWith({ ...expectedOptions, width: 595, height: 842 });
  });

  test('starts a second job only after a stalled one has timed out', async () => {
    printToFileAsync.mockReturnValueOnce(new Promise(() => {}));

    const results = Promise.allSettled([
      phoneDocuments.renderPdf(HTML, A4),
      phoneDocuments.renderPdf(HTML, A4),
    ]);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(printToFileAsync).toHaveBeenCalledTimes(1);
    await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);

    expect(await results).toMatchObject([{ status: 'rejected' }, { value: PDF_BYTES }]);
  });
});

describe('shareFile', () => {
  test('shares the bytes under their name and type', async () => {
    const fileName = 'Label - Baño 2º 🚻 #1 100%.pdf';

    const file = await shareBytes(PDF_BYTES, fileName);

    expect(file.name).toBe(fileName);
    expect(await file.bytes()).toEqual(PDF_BYTES);
    expect(shareAsync.mock.lastCall[1].mimeType).toBe('application/pdf');
  });

  test('keeps a recent file of the same name, which another app can still be reading', async () => {
    const firstFile = await shareBytes(Uint8Array.of(1));
    jest.advanceTimersByTime(MINUTE_MS);

    const secondFile = await shareBytes(Uint8Array.of(2));

    expect([...firstFile.bytesSync(), ...secondFile.bytesSync()]).toEqual([1, 2]);
  });

  test('deletes the files shared more than an hour earlier', async () => {
    const oldFile = await shareBytes(PDF_BYTES);
    jest.advanceTimersByTime(61 * MINUTE_MS);

    await shareBytes(PDF_BYTES);

    expect(oldFile.exists).toBe(false);
  });

  test('two concurrent shares both succeed', async () => {
    await Promise.all([shareBytes(PDF_BYTES), shareBytes(PDF_BYTES, 'Log.pdf')]);

    expect(shareAsync).toHaveBeenCalledTimes(2);
  });

  test('rejects when the share sheet cannot open', async () => {
    shareAsync.mockRejectedValueOnce(new Error('ERR_SHARING_FAILED'));

    await expect(shareBytes(PDF_BYTES)).rejects.toThrow('ERR_SHARING_FAILED');
  });
});

describe('deleteSharedFiles', () => {
  test('deletes shared files and the output of timed-out print jobs', async () => {
    const files = [await shareBytes(PDF_BYTES), new File((await writePrintedFile()).uri)];

    phoneDocuments.deleteSharedFiles();

    expect(files.map((file) => file.exists)).toEqual([false, false]);
  });

  test('succeeds when there are none', () => {
    phoneDocuments.deleteSharedFiles();

    expect(phoneDocuments.deleteSharedFiles).not.toThrow();
  });
});
