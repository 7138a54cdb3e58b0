export type NfcAvailability = 'enabled' | 'disabled' | 'unsupported';

export type NfcWriteResult =
  'written' | 'cancelled' | 'read_only' | 'too_small' | 'unsupported_tag' | 'connection_lost';

export type NfcWriteStatus = 'waiting' | NfcWriteResult;

export interface NfcWriteOptions {
  /** Stops waiting for a tag; the result is then `cancelled`. */
  signal: AbortSignal;
  /** The text of the system's NFC sheet on iOS. */
  getStatusMessage: (status: NfcWriteStatus) => string;
}

export interface NfcWriter {
  getAvailability: () => Promise<NfcAvailability>;
  /** Calls `onChange` when NFC is turned on or off. Returns the function that unsubscribes. */
  subscribeToAvailability: (onChange: () => void) => () => void;
  openSettings: () => Promise<void>;
  /** Waits for a tag and replaces its content with one NDEF URI record. Never rejects. */
  writeUri: (uri: string, options: NfcWriteOptions) => Promise<NfcWriteResult>;
}
