import type { DeviceAdapters } from '@tidystamp/manager/device/deviceAdapters';
import { forwardConnectionEvents } from '../apps/forwardConnectionEvents';
import { browserDocuments } from './standIns/browserDocuments';
import { browserNfcWriter } from './standIns/browserNfcWriter';
import { browserNotifications } from './standIns/browserNotifications';
import { showShareSheet } from './standIns/showShareSheet';

export { browserLocalPersistence as authPersistence } from 'firebase/auth';
export { ExitBoundary as AppWrapper } from './ExitBoundary';

forwardConnectionEvents();

export const deviceAdapters: DeviceAdapters = {
  documents: browserDocuments,
  nfcWriter: browserNfcWriter,
  notifications: browserNotifications,
  shareText: showShareSheet,
};
