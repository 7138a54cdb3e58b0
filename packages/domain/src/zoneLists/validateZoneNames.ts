import { LIMITS } from '../limits';
import { getNameKey } from '../text/normalization';

export type ZoneNameError = 'multiple_columns' | 'too_long' | 'already_exists' | 'duplicate';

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
    if (name.includes('\t')) return 'multiple_columns';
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
