import type { DeviceAdapters } from './deviceAdapters';
import { phoneDocuments } from './phoneDocuments';
import { phoneNfcWriter } from './phoneNfcWriter';
import { phoneNotifications } from './phoneNotifications';
import { shareText } from './shareText';

export const phoneAdapters: DeviceAdapters = {
  documents: phoneDocuments,
  nfcWriter: phoneNfcWriter,
  notifications: phoneNotifications,
  shareText,
};
