import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

// The library's JavaScript runs unchanged over a mock of its native module, whose methods end with
// an (error, result) callback.

function createNativeMethod(...callbackArguments) {
  return jest.fn((...parameters) => parameters.at(-1)(...callbackArguments));
}

const nativeModule = { addListener: jest.fn(), removeListeners: jest.fn() };
NativeModules.NfcManager = nativeModule;

const { Ndef, NfcError } = require('react-native-nfc-manager');
const { phoneNfcReader } = require('./phoneNfcReader');

const TAG_URI = 'tidystamp://z/Qp4sT9aB3cD5eF7gH1jK2m';
/** Native code delivers a record's type as bytes. */
const URI_RECORD = { ...Ndef.uriRecord(TAG_URI), type: [0x55] };
const TEXT_RECORD = { ...Ndef.textRecord('Lobby'), type: [0x54] };

const TAG_CASES = [
  ['a written tag', { ndefMessage: [URI_RECORD] }, TAG_URI],
  ['a tag whose URI is its second record', { ndefMessage: [TEXT_RECORD, URI_RECORD] }, TAG_URI],
  ['a tag with only text', { ndefMessage: [TEXT_RECORD] }, ''],
  ['a tag without NDEF', { id: '04A2' }, ''],
];

beforeEach(() => {
  Object.assign(nativeModule, {
    isSupported: createNativeMethod(null, true),
    isEnabled: createNativeMethod(null, true),
    start: createNativeMethod(),
    registerTagEvent: createNativeMethod(),
    unregisterTagEvent: createNativeMethod(),
    requestTechnology: createNativeMethod(null, 'Ndef'),
    cancelTechnologyRequest: createNativeMethod(),
  });
});

test('reports a phone without NFC, on which start() would fail', async () => {
  nativeModule.isSupported = createNativeMethod(null, false);
  nativeModule.start = createNativeMethod('no nfc support');

  expect(await phoneNfcReader.getAvailability()).toBe('unsupported');
});

function defineAndroidTests() {
  test('reports that NFC is off', async () => {
    nativeModule.isEnabled = createNativeMethod(null, false);

    expect(await phoneNfcReader.getAvailability()).toBe('disabled');
  });

  test('listens in reader mode for every tag technology, with the NDEF check', () => {
    phoneNfcReader.subscribeToTags(jest.fn());

    expect(nativeModule.registerTagEvent.mock.calls[0][0]).toMatchObject({
      isReaderModeEnabled: true,
      readerModeFlags: 0b1111,
    });
  });

  test.each(TAG_CASES)('delivers the payload of %s', (_description, tag, expectedPayload) => {
    const onPayload = jest.fn();
    phoneNfcReader.subscribeToTags(onPayload);

    DeviceEventEmitter.emit('NfcManagerDiscoverTag', tag);

    expect(onPayload.mock.calls).toEqual([[expectedPayload]]);
  });

  test('leaves reader mode when unsubscribed', () => {
    const unsubscribe = phoneNfcReader.subscribeToTags(jest.fn());

    unsubscribe();

    expect(nativeModule.unregisterTagEvent).toHaveBeenCalledTimes(1);
  });
}

function defineIosTests() {
  test.each(TAG_CASES)('reads the payload of %s', async (_description, tag, expectedPayload) => {
    nativeModule.getTag = createNativeMethod(null, tag);

    expect(await phoneNfcReader.readTag('Hold')).toBe(expectedPayload);
  });

  test.each([
    ['cancelled', 'NFCError:200'],
    ['timed out', 'NFCError:201'],
  ])('resolves to null when the sheet is %s', async (_description, nativeError) => {
    nativeModule.requestTechnology = createNativeMethod(nativeError);
    nativeModule.cancelTechnologyRequest = createNativeMethod('Not even registered');

    expect(await phoneNfcReader.readTag('Hold')).toBeNull();
  });

  test('closes the sheet when the tag moves away', async () => {
    nativeModule.getTag = createNativeMethod('NFCError:100');

    await expect(phoneNfcReader.readTag('Hold')).rejects.toBeInstanceOf(NfcError.TagConnectionLost);

    expect(nativeModule.cancelTechnologyRequest).toHaveBeenCalledTimes(1);
  });
}

describe(Platform.OS, Platform.select({ android: defineAndroidTests, ios: defineIosTests }));
