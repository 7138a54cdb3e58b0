import { reportError } from '@tidystamp/client';
import { Platform } from 'react-native';
import NfcManager, {
  Ndef,
  NfcAdapter,
  NfcError,
  NfcEvents,
  NfcTech,
  type TagEvent,
} from 'react-native-nfc-manager';
import type {
  ContinuousNfcReader,
  NfcAvailability,
  NfcReader,
  OnDemandNfcReader,
} from './deviceAdapters';

async function getAvailability(): Promise<NfcAvailability> {
  if (!(await NfcManager.isSupported())) return 'unsupported';
  await NfcManager.start();
  return (await NfcManager.isEnabled()) ? 'enabled' : 'disabled';
}

function getTagPayload(tag: TagEvent | null): string {
  const uriRecord = tag?.ndefMessage?.find((record) =>
    Ndef.isType(record, Ndef.TNF_WELL_KNOWN, Ndef.RTD_URI),
  );
  return uriRecord ? Ndef.uri.decodePayload(Uint8Array.from(uriRecord.payload)) : '';
}

const androidReader: ContinuousNfcReader = {
  mode: 'continuous',
  getAvailability,
  openNfcSettings: () => NfcManager.goToNfcSetting(),
  subscribeToTags(onPayload) {
    NfcManager.setEventListener(NfcEvents.DiscoverTag, (tag) => onPayload(getTagPayload(tag)));
    // Foreground dispatch would deliver the tag as an intent, which also arrives as an opened link.
    NfcManager.registerTagEvent({
      isReaderModeEnabled: true,
      readerModeFlags:
        NfcAdapter.FLAG_READER_NFC_A |
        NfcAdapter.FLAG_READER_NFC_B |
        NfcAdapter.FLAG_READER_NFC_F |
        NfcAdapter.FLAG_READER_NFC_V,
    }).catch(reportError);
    return () => {
      NfcManager.setEventListener(NfcEvents.DiscoverTag, null);
      NfcManager.unregisterTagEvent().catch(reportError);
    };
  },
};

const iosReader: OnDemandNfcReader = {
  mode: 'onDemand',
  getAvailability,
  async readTag(prompt) {
    try {
      await NfcManager.requestTechnology(NfcTech.Ndef, { alertMessage: prompt });
      return getTagPayload(await NfcManager.getTag());
    } catch (error) {
      if (error instanceof NfcError.UserCancel || error instanceof NfcError.Timeout) return null;
      throw error;
    } finally {
      await NfcManager.cancelTechnologyRequest();
    }
  },
};

export const phoneNfcReader: NfcReader = Platform.OS === 'android' ? androidReader : iosReader;
