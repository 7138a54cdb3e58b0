import { openSettings } from 'expo-linking';
import type { DeviceAdapters } from './deviceAdapters';
import { phoneCamera } from './phoneCamera';
import { subscribeToPhoneLinks } from './phoneLinks';
import { phoneNfcReader } from './phoneNfcReader';
import { phonePhotoStore } from './phonePhotoStore';

export const phoneAdapters: DeviceAdapters = {
  camera: phoneCamera,
  nfcReader: phoneNfcReader,
  photoStore: phonePhotoStore,
  subscribeToLinks: subscribeToPhoneLinks,
  openAppSettings: openSettings,
};
