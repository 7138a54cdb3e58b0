import type { BuildInfo, FirebaseClient } from '@tidystamp/client';
import type { DeviceAdapters } from './device/deviceAdapters';

/** What an entry point hands to the app and to its background task. */
export interface Dependencies {
  firebaseClient: FirebaseClient;
  deviceAdapters: DeviceAdapters;
  buildInfo: BuildInfo;
}
