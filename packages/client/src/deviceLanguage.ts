import type { Language } from '@tidystamp/domain';
import { getLocales } from 'expo-localization';

export function getDeviceLanguage(): Language {
  return getLocales()[0].languageCode === 'es' ? 'es' : 'en';
}
