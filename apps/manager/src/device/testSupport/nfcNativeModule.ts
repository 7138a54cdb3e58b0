import { NativeModules, Platform } from 'react-native';

// Replaces only the native half of react-native-nfc-manager, following its Java and Swift source.
// Import this module before the library.

const isIos = Platform.OS === 'ios';

export const NATIVE_ERRORS = {
  cancelled: isIos ? 'NFCError:200' : 'cancelled',
  tagLost: isIos ? 'NFCError:100' : 'android.nfc.TagLostException: Tag was lost.',
};

const initialState = {
  isSupported: true,
  isEnabled: true,
  readerOptions: null,
  hasSession: false,
  requestCallback: null,
  connectedTag: null,
  sheet: null,
};

export const nfcDevice = { ...initialState };

export function resetNfcDevice() {
  Object.assign(nfcDevice, initialState);
}

export function completeRequest(error, technology) {
  nfcDevice.requestCallback?.(error, technology);
  nfcDevice.requestCallback = null;
}

/** iOS answers "Ndef" for every tag. Android answers the matched technology, or null. */
export function presentTag(overrides = {}) {
  const tag = { technology: 'Ndef', isWritable: true, capacity: 137, bytes: null, ...overrides };
  nfcDevice.connectedTag = tag;
  completeRequest(null, isIos ? 'Ndef' : tag.technology);
  return tag;
}

function writeBytes(requiredTechnology, bytes, callback) {
  const tag = nfcDevice.connectedTag;
  if (tag.technology !== requiredTechnology) return callback('java.lang.ClassCastException');
  if (tag.writeError) return callback(tag.writeError);
  tag.bytes = bytes;
  return callback();
}

function closeSession(callback) {
  if (isIos && !nfcDevice.hasSession) return callback('Not even registered');
  nfcDevice.hasSession = false;
  completeRequest(NATIVE_ERRORS.cancelled);
  return callback();
}

NativeModules.NfcManager = {
  addListener() {},
  removeListeners() {},
  start: (callback) => callback(nfcDevice.isSupported ? null : 'no nfc support'),
  isSupported: (_technology, callback) => callback(null, nfcDevice.isSupported),
  isEnabled: (callback) => callback(null, nfcDevice.isEnabled),
  hasTagEventRegistration: (callback) => callback(null, nfcDevice.readerOptions !== null),
  registerTagEvent(options, callback) {
    nfcDevice.readerOptions = options;
    callback();
  },
  unregisterTagEvent(callback) {
    nfcDevice.readerOptions = null;
    callback();
  },
  requestTechnology(_technologies, { alertMessage }, callback) {
    if (nfcDevice.hasSession) return callback('Duplicated registration');
    const sheet = isIos ? { message: alertMessage } : null;
    return Object.assign(nfcDevice, { hasSession: true, requestCallback: callback, sheet });
  },
  queryNdefStatus(callback) {
    const { technology, isWritable, capacity } = nfcDevice.connectedTag;
    if (!isIos) return callback(null, { isWritable, maxSize: capacity });
    if (technology !== 'Ndef') return callback(null, { status: 1, capacity: 0 });
    return callback(null, { status: isWritable ? 2 : 3, capacity });
  },
  writeNdefMessage: (bytes, _options, callback) => writeBytes('Ndef', bytes, callback),
  formatNdef: (bytes, _options, callback) => writeBytes('NdefFormatable', bytes, callback),
  setAlertMessage(message, callback) {
    nfcDevice.sheet = { message };
    callback();
  },
  invalidateSessionWithError(errorMessage, callback) {
    nfcDevice.sheet = { errorMessage };
    closeSession(callback);
  },
  cancelTechnologyRequest: closeSession,
};
