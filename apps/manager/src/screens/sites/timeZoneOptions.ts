import { getSearchKey, getTimeZoneCity } from '@tidystamp/domain';
import type { Option } from '@tidystamp/ui';
import { rawTimeZones, type RawTimeZone } from '@vvo/tzdb';
import { compact, uniqBy } from 'es-toolkit/array';

const MAX_LISTED_CITY_COUNT = 2;

/** The database names places in English only. */
const SPANISH_KEYWORDS: Record<string, string> = {
  'America/Havana': 'La Habana',
  'America/Mexico_City': 'Ciudad de México CDMX',
  'America/New_York': 'Nueva York',
  'Atlantic/Canary': 'Islas Canarias',
  'Europe/London': 'Londres Reino Unido',
  BR: 'Brasil',
  DO: 'República Dominicana',
  ES: 'España',
  US: 'Estados Unidos',
};

/** "UTC−5" or "UTC+5:30". */
function formatUtcOffset(offsetMinutes: number): string {
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  return `UTC${offsetMinutes < 0 ? '−' : '+'}${hours}${minutes > 0 ? `:${minutes}` : ''}`;
}

function buildOption(timeZone: string, entry: RawTimeZone | undefined): Option<string> {
  const option = { value: timeZone, label: getTimeZoneCity(timeZone) };
  if (!entry) return option;
  const otherCities = entry.mainCities
    .filter((city) => getSearchKey(city) !== getSearchKey(option.label))
    .slice(0, MAX_LISTED_CITY_COUNT)
    .join(', ');
  return {
    ...option,
    description: compact([formatUtcOffset(entry.rawOffsetInMinutes), otherCities]).join(' · '),
    keywords: [
      entry.countryName,
      entry.alternativeName,
      entry.abbreviation,
      ...entry.mainCities,
      ...entry.group,
      SPANISH_KEYWORDS[entry.name],
      SPANISH_KEYWORDS[entry.countryCode],
    ].join(' '),
  };
}

/**
 * `pinnedTimeZones`, then the rest from west to east. A pinned one is offered under its own name
 * even when the database lists it only as an alias, as it does America/Detroit, or not at all.
 */
export function listTimeZoneOptions(pinnedTimeZones: string[]): Option<string>[] {
  const pinnedOptions = pinnedTimeZones.map((timeZone) =>
    buildOption(
      timeZone,
      rawTimeZones.find(({ name }) => name === timeZone) ??
        rawTimeZones.find(({ group }) => group.includes(timeZone)),
    ),
  );
  const allOptions = rawTimeZones.map((entry) => buildOption(entry.name, entry));
  return uniqBy([...pinnedOptions, ...allOptions], (option) => option.value);
}
