import { getSearchKey, getTimeZoneCity, type Language } from '@tidystamp/domain';
import type { Option } from '@tidystamp/ui';
import { rawTimeZones, type RawTimeZone } from '@vvo/tzdb';
import { compact, uniqBy } from 'es-toolkit/array';

const MAX_LISTED_CITY_COUNT = 2;

/** The database names places in English only. */
const SPANISH_KEYWORDS: Record<string, string> = {
  'America/Mexico_City': 'CDMX',
  'Atlantic/Canary': 'Islas Canarias',
  BR: 'Brasil',
  DO: 'República Dominicana',
  ES: 'España',
  GB: 'Reino Unido',
  US: 'Estados Unidos',
};

/** "UTC−5" or "UTC+5:30". */
function formatUtcOffset(offsetMinutes: number): string {
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  return `UTC${offsetMinutes < 0 ? '−' : '+'}${hours}${minutes > 0 ? `:${minutes}` : ''}`;
}

function buildOption(
  timeZone: string,
  entry: RawTimeZone | undefined,
  language: Language,
): Option<string> {
  const option = { value: timeZone, label: getTimeZoneCity(timeZone, language) };
  if (!entry) return option;
  const otherCities = entry.mainCities
    .filter((city) => getSearchKey(city) !== getSearchKey(getTimeZoneCity(timeZone, 'en')))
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
      getTimeZoneCity(timeZone, 'es'),
      SPANISH_KEYWORDS[entry.name],
      SPANISH_KEYWORDS[entry.countryCode],
    ].join(' '),
  };
}

/**
 * `pinnedTimeZones`, then the rest from west to east. A pinned one is offered under its own name
 * even when the database lists it only as an alias, as it does America/Detroit, or not at all.
 */
export function listTimeZoneOptions(
  pinnedTimeZones: string[],
  language: Language,
): Option<string>[] {
  const pinnedOptions = pinnedTimeZones.map((timeZone) =>
    buildOption(
      timeZone,
      rawTimeZones.find(({ name }) => name === timeZone) ??
        rawTimeZones.find(({ group }) => group.includes(timeZone)),
      language,
    ),
  );
  const allOptions = rawTimeZones.map((entry) => buildOption(entry.name, entry, language));
  return uniqBy([...pinnedOptions, ...allOptions], (option) => option.value);
}
