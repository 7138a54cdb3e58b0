import type { Documents } from './documents';
import type { NfcWriter } from './nfcWriter';
import type { Notifications } from './notifications';

/** The phone features that the app reaches only through an adapter from its entry point. */
export interface DeviceAdapters {
  documents: Documents;
  nfcWriter: NfcWriter;
  notifications: Notifications;
  /** Opens the share sheet with `message`. */
  shareText: (message: string) => Promise<void>;
}
