import type { Language } from '@tidystamp/domain';
import { getCalendars, getLocales } from 'expo-localization';

export function getDeviceLanguage(): Language {
  return getLocales()[0].languageCode === 'es' ? 'es' : 'en';
}

export function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}
