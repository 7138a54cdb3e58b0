import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The machine that serves the app's bundle also runs the emulators. */
export function getDevelopmentHost(): string {
  if (Platform.OS === 'web') return window.location.hostname;
  return new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;
}
