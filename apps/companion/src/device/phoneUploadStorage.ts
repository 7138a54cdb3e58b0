import AsyncStorage from '@react-native-async-storage/async-storage';
import { reportError } from '@tidystamp/client';
import { Storage } from 'expo-sqlite/kv-store';
import { isItemKey } from '../services/uploads/itemStorage';
import type { KeyValueStorage } from './deviceAdapters';

/** Version 1.0.0 stored items in AsyncStorage. Each is removed there only after it is copied. */
async function migrateItems(): Promise<void> {
  for (const key of (await AsyncStorage.getAllKeys()).filter(isItemKey)) {
    const value = await AsyncStorage.getItem(key);
    if (value !== null) await Storage.setItem(key, value);
    await AsyncStorage.removeItem(key);
  }
}

/** SQLite, because Android's AsyncStorage deletes its database when a full phone cannot open it. */
export const phoneUploadStorage: KeyValueStorage = {
  async getAllKeys() {
    // The next launch repeats a failed migration, which must not withhold the items in SQLite.
    await migrateItems().catch(reportError);
    return Storage.getAllKeys();
  },
  multiGet: (keys) => Storage.multiGet(keys),
  setItem: (key, value) => Storage.setItem(key, value),
  removeItem: (key) => Storage.removeItem(key),
};
