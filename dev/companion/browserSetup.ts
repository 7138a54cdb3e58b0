import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DeviceAdapters } from '@tidystamp/companion/device/deviceAdapters';
import { forwardConnectionEvents } from '../apps/forwardConnectionEvents';
import { browserCamera, showCameraSettings } from './standIns/browserCamera';
import { subscribeToBrowserLinks } from './standIns/browserLinks';
import { browserNfcReader } from './standIns/browserNfcReader';
import { browserPhotoStore } from './standIns/browserPhotoStore';

export { browserLocalPersistence as authPersistence } from 'firebase/auth';

forwardConnectionEvents();

export const deviceAdapters: DeviceAdapters = {
  camera: browserCamera,
  nfcReader: browserNfcReader,
  photoStore: browserPhotoStore,
  uploadStorage: AsyncStorage,
  subscribeToLinks: subscribeToBrowserLinks,
  openAppSettings: showCameraSettings,
};

export function defineBackgroundUploadTask(): void {
  // A hidden tab keeps running the queue's own timers, and a closed tab can run nothing.
}
