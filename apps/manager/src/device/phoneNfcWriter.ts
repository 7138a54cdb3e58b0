import { Mutex } from 'es-toolkit/promise';
import { Platform } from 'react-native';
import NfcManager, {
  Ndef,
  NdefStatus,
  NfcAdapter,
  NfcError,
  NfcEvents,
  NfcTech,
} from 'react-native-nfc-manager';
import type { NfcWriteOptions, NfcWriter, NfcWriteResult } from './nfcWriter';

const READER_MODE_FLAGS =
  NfcAdapter.FLAG_READER_NFC_A |
  NfcAdapter.FLAG_READER_NFC_B |
  NfcAdapter.FLAG_READER_NFC_F |
  NfcAdapter.FLAG_READER_NFC_V;

/** The native module refuses a request until the previous session has closed. */
const sessionMutex = new Mutex();

/** Resolves to null for a tag that has neither technology. */
function requestTag({ signal, getStatusMessage }: NfcWriteOptions): Promise<NfcTech | null> {
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => reject(new NfcError.UserCancel()));
    NfcManager.requestTechnology([NfcTech.Ndef, NfcTech.NdefFormatable], {
      alertMessage: getStatusMessage('waiting'),
      // Foreground dispatch would also deliver a tag's existing URI to the app as a link.
      isReaderModeEnabled: true,
      readerModeFlags: READER_MODE_FLAGS,
    }).then(resolve, reject);
  });
}

async function writeNextTag(uri: string, options: NfcWriteOptions): Promise<NfcWriteResult> {
  if (options.signal.aborted) return 'cancelled';
  const technology = await requestTag(options);
  if (!technology) return 'unsupported_tag';

  const messageBytes = Ndef.encodeMessage([Ndef.uriRecord(uri)]);
  if (technology === NfcTech.NdefFormatable) {
    await NfcManager.ndefFormatableHandlerAndroid.formatNdef(messageBytes);
    return 'written';
  }

  const { status, capacity } = await NfcManager.ndefHandler.getNdefStatus();
  if (status === NdefStatus.NotSupported) return 'unsupported_tag';
  if (status === NdefStatus.ReadOnly) return 'read_only';
  if (capacity < messageBytes.length) return 'too_small';
  await NfcManager.ndefHandler.writeNdefMessage(messageBytes);
  return 'written';
}

function classifyError(error: unknown): NfcWriteResult {
  if (error instanceof NfcError.UserCancel || error instanceof NfcError.Timeout) return 'cancelled';
  if (error instanceof NfcError.TagNotWritable) return 'read_only';
  if (error instanceof NfcError.TagSizeTooSmall) return 'too_small';
  // Android reports a tag that moved away as a TagLostException or as a plain IOException.
  return 'connection_lost';
}

async function closeSession(result: NfcWriteResult, message: string): Promise<void> {
  if (Platform.OS === 'ios' && result !== 'cancelled') {
    // Without an error message the sheet closes with a check mark. Both calls reject when iOS has
    // already closed the session.
    await Promise.allSettled([
      result === 'written'
        ? NfcManager.setAlertMessageIOS(message)
        : NfcManager.invalidateSessionWithErrorIOS(message),
    ]);
  }
  await NfcManager.cancelTechnologyRequest();
}

export const phoneNfcWriter: NfcWriter = {
  async getAvailability() {
    if (!(await NfcManager.isSupported())) return 'unsupported';
    await NfcManager.start();
    return (await NfcManager.isEnabled()) ? 'enabled' : 'disabled';
  },

  subscribeToAvailability(onChange) {
    NfcManager.setEventListener(NfcEvents.StateChanged, onChange);
    return () => NfcManager.setEventListener(NfcEvents.StateChanged, null);
  },

  async openSettings() {
    await NfcManager.goToNfcSetting();
  },

  async writeUri(uri, options) {
    await sessionMutex.acquire();
    const result = await writeNextTag(uri, options).catch(classifyError);
    // Closing takes a second or more, so only the next write waits for it.
    void closeSession(result, options.getStatusMessage(result)).finally(() =>
      sessionMutex.release(),
    );
    return result;
  },
};
