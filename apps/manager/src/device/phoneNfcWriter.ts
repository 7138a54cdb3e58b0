import NfcManager from 'react-native-nfc-manager';
import type { NfcWriter } from './nfcWriter';

export const phoneNfcWriter: NfcWriter = {
  async getAvailability() {
    if (!(await NfcManager.isSupported())) return 'unsupported';
    return (await NfcManager.isEnabled()) ? 'enabled' : 'disabled';
  },
};
