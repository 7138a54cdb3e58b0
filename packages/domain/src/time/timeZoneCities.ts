import type { Language } from '../records';

/** The time zone database names cities in English, without accents. */
const SPANISH_CITY_NAMES: Record<string, string> = {
  Asuncion: 'Asunción',
  Bogota: 'Bogotá',
  Canary: 'Canarias',
  Cancun: 'Cancún',
  Ciudad_Juarez: 'Ciudad Juárez',
  Cordoba: 'Córdoba',
  Havana: 'La Habana',
  Lisbon: 'Lisboa',
  London: 'Londres',
  Los_Angeles: 'Los Ángeles',
  Mazatlan: 'Mazatlán',
  Merida: 'Mérida',
  Mexico_City: 'Ciudad de México',
  New_York: 'Nueva York',
  Panama: 'Panamá',
  Paris: 'París',
};

/** "America/New_York" becomes "New York" or "Nueva York". */
export function getTimeZoneCity(timeZone: string, language: Language): string {
  const cityId = timeZone.slice(timeZone.lastIndexOf('/') + 1);
  const translatedName = language === 'es' ? SPANISH_CITY_NAMES[cityId] : undefined;
  return translatedName ?? cityId.replace(/_/g, ' ');
}
