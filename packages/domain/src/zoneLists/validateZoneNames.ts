import { LIMITS } from '../limits';
import { getNameKey } from '../text/normalization';
import { isColumnHeader } from './columnHeader';

/** A tab, or a delimiter without a space: "Lobby,Ground floor" and "Lobby;1", but not "Rooms 1,2". */
const COLUMN_DELIMITER = /\t|;\S|\D,\S|,[^\s\d]/;
/** "Lobby, Kitchen, Gym", but not "Restroom, 2nd floor". */
const INLINE_LIST = /[,;].+[,;]/;
const HEADING = /^#+ |:$/;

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

  function findError(name: string, nameKey: string): ZoneNameError | null {
    if (COLUMN_DELIMITER.test(name)) return 'multiple_columns';
    if (names.length === 1 && INLINE_LIST.test(name)) return 'multiple_names';
    if (isColumnHeader(name) || HEADING.test(name)) return 'heading';
    if (name.length > LIMITS.nameLength) return 'too_long';
    if (existingKeys.has(nameKey)) return 'already_exists';
    return precedingKeys.has(nameKey) ? 'duplicate' : null;
  }

  return names.map((name) => {
    const nameKey = getNameKey(name);
    const error = findError(name, nameKey);
    precedingKeys.add(nameKey);
    return { name, error };
  });
}
