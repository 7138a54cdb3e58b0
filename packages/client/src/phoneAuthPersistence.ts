import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence, type Persistence } from 'firebase/auth';

// Only the React Native build of firebase/auth has this export, and its types omit it.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: typeof AsyncStorage): Persistence;
}

export const phoneAuthPersistence = getReactNativePersistence(AsyncStorage);
