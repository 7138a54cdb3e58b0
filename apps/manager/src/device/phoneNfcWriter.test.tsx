import {
  completeRequest,
  NATIVE_ERRORS,
  nfcDevice,
  presentTag,
  resetNfcDevice,
} from './testSupport/nfcNativeModule';

import { Platform } from 'react-native';
import { Ndef } from 'react-native-nfc-manager';
import { phoneNfcWriter } from './phoneNfcWriter';

const TAG_URI = 'tidystamp://z/Qp4sT9aB3dE5fG7hJ9kL1m';

function startWrite(signal = new AbortController().signal) {
  return phoneNfcWriter.writeUri(TAG_URI, { signal, getStatusMessage: (status) => status });
}

async function writeToTag(tagOverrides) {
  const resultPromise = startWrite();
  await jest.runAllTimersAsync();
  const tag = presentTag(tagOverrides);
  return { tag, result: await resultPromise };
}

beforeEach(() => {
  jest.useFakeTimers();
  resetNfcDevice();
});

afterEach(() => jest.runAllTimersAsync());

test('acceptance check 3: the bytes written to a blank tag decode to the same URI', async () => {
  const { tag, result } = await writeToTag();

  const records = Ndef.decodeMessage(tag.bytes);
  expect(result).toBe('written');
  expect(records).toMatchObject([{ tnf: Ndef.TNF_WELL_KNOWN, type: Ndef.RTD_URI }]);
  expect(Ndef.uri.decodePayload(records[0].payload)).toBe(TAG_URI);
});

test.each([
  ['read_only', { isWritable: false }],
  ['too_small', { capacity: 40 }],
  ['unsupported_tag', { technology: null }],
  ['connection_lost', { writeError: NATIVE_ERRORS.tagLost }],
])('reports %s and writes nothing', async (expectedResult, tagOverrides) => {
  expect(await writeToTag(tagOverrides)).toMatchObject({
    result: expectedResult,
    tag: { bytes: null },
  });
});

test('writes a tag whose capacity equals the message length', async () => {
  expect((await writeToTag({ capacity: 41 })).tag.bytes).toHaveLength(41);
});

test('formats an unformatted tag on Android, which iOS cannot', async () => {
  const { result } = await writeToTag({ technology: 'NdefFormatable' });

  expect(result).toBe(Platform.select({ android: 'written', ios: 'unsupported_tag' }));
});

test('reports a native cancellation as cancelled', async () => {
  const resultPromise = startWrite();
  await jest.runAllTimersAsync();

  completeRequest(NATIVE_ERRORS.cancelled);

  expect(await resultPromise).toBe('cancelled');
});

test('an abort closes the session', async () => {
  const abortController = new AbortController();
  const resultPromise = startWrite(abortController.signal);
  await jest.runAllTimersAsync();

  abortController.abort();
  await jest.runAllTimersAsync();

  expect(await resultPromise).toBe('cancelled');
  expect(nfcDevice).toMatchObject({ hasSession: false, readerOptions: null });
});

test("a write that follows at once outlives the previous session's delayed cleanup", async () => {
  await writeToTag();

  const resultPromise = startWrite();
  await jest.runAllTimersAsync();
  const waitingDevice = { ...nfcDevice };
  presentTag();

  expect(await resultPromise).toBe('written');
  expect(waitingDevice).toMatchObject(
    Platform.select({
      android: { readerOptions: { isReaderModeEnabled: true } },
      ios: { sheet: { message: 'waiting' } },
    }),
  );
});

test('a failure closes the iOS sheet with an error instead of a check mark', async () => {
  await writeToTag({ isWritable: false });

  expect(nfcDevice.sheet).toEqual(
    Platform.select({ ios: { errorMessage: 'read_only' }, android: null }),
  );
});

test('a phone without NFC is unsupported', async () => {
  nfcDevice.isSupported = false;

  expect(await phoneNfcWriter.getAvailability()).toBe('unsupported');
});

test('only Android reports NFC as turned off', async () => {
  nfcDevice.isEnabled = false;

  expect(await phoneNfcWriter.getAvailability()).toBe(
    Platform.select({ android: 'disabled', ios: 'enabled' }),
  );
});
