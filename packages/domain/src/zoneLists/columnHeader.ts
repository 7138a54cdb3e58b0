import { getSearchKey } from '../text/normalization';

const COLUMN_HEADER =
  /^((zone|area|room|zona)s?|((zone|area|room) )?names?|nombres?( de( la)? zona)?):?$/;

export function isColumnHeader(line: string): boolean {
  return COLUMN_HEADER.test(getSearchKey(line));
}
