import { openSettings } from 'expo-linking';
import type { DeviceAdapters } from './deviceAdapters';
import { phoneCamera } from './phoneCamera';
import { subscribeToPhoneLinks } from './phoneLinks';
import { phoneNfcReader } from './phoneNfcReader';
import { phonePhotoStore } from './phonePhotoStore';
import { phoneUploadStorage } from './phoneUploadStorage';

export const phoneAdapters: DeviceAdapters = {
  camera: phoneCamera,
  nfcReader: phoneNfcReader,
  photoStore: phonePhotoStore,
  uploadStorage: phoneUploadStorage,
  subscribeToLinks: subscribeToPhoneLinks,
  openAppSettings: openSettings,
};
