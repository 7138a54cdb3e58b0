import { normalizeText } from '../text/normalization';

/** Reads "90" or "90 min". Any other text is NaN, which the schedule schema refuses. */
export function parseMinutes(text: string): number {
  return Number(/^(\d+)\s*(?:m|mins?|minut[eo]s?)?\.?$/i.exec(normalizeText(text))?.[1]);
}
