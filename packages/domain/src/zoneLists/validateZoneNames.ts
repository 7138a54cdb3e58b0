import { LIMITS } from '../limits';
import { getNameKey } from '../text/normalization';
import { isColumnHeader } from './columnHeader';

/** A tab, or a delimiter without the space that a person would type, as in "Lobby,Ground floor". */
const COLUMN_DELIMITER = /\t|[,;]\S/;
/** "Lobby, Kitchen, Gym", but not "Restroom, 2nd floor". */
const INLINE_LIST = /[,;].+[,;]/;
const HEADING = /^#+ |:$/;
const MAX_TITLE_LINE_COUNT = 2;

export type ZoneNameError =
  'multiple_columns' | 'multiple_names' | 'heading' | 'too_long' | 'already_exists' | 'duplicate';

export interface ValidatedZoneName {
  name: string;
  error: ZoneNameError | null;
}

/** Checks the result of `parseZoneList`. Of equal names, the first is valid. */
export function validateZoneNames(
  names: readonly string[],
  existingNames: readonly string[],
): ValidatedZoneName[] {
  const existingKeys = new Set(existingNames.map(getNameKey));
  const precedingKeys = new Set<string>();
  // A column header below the first line shows that the lines above it are a title.
  const headerIndex = names.slice(0, MAX_TITLE_LINE_COUNT + 1).findIndex(isColumnHeader);

  function findError(name: string, nameKey: string, index: number): ZoneNameError | null {
    if (COLUMN_DELIMITER.test(name)) return 'multiple_columns';
    if (names.length === 1 && INLINE_LIST.test(name)) return 'multiple_names';
    if (index <= headerIndex || HEADING.test(name)) return 'heading';
    if (name.length > LIMITS.nameLength) return 'too_long';
    if (existingKeys.has(nameKey)) return 'already_exists';
    return precedingKeys.has(nameKey) ? 'duplicate' : null;
  }

  return names.map((name, index) => {
    const nameKey = getNameKey(name);
    const error = findError(name, nameKey, index);
    precedingKeys.add(nameKey);
    return { name, error };
  });
}
