import type { NfcAvailability, NfcWriter } from '@tidystamp/manager/device/nfcWriter';

export const browserNfcWriter: NfcWriter = {
  async getAvailability() {
    return (localStorage.getItem('standIn:nfcAvailability') ?? 'enabled') as NfcAvailability;
  },
};
