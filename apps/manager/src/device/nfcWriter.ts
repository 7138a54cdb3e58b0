export type NfcAvailability = 'enabled' | 'disabled' | 'unsupported';

export interface NfcWriter {
  getAvailability: () => Promise<NfcAvailability>;
}
