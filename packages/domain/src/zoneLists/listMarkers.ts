/** Dashes and asterisks before a digit stay, as in "-1 Parking". Word copies bullets as U+F0xx. */
const BULLET =
  /^(?:[•◦‣⁃∙·●○■□▪▫►▸➢➤→✓✔✅☐☑\uF000-\uF0FF]\uFE0F?|[-–—*+>](?!\d)|\[[ xX]?\]|o\t)\s*/;
/** "1.", "1)", "(1)", "1.-" or "a)". A period needs a space or a word after it: not "2.01" or "1.er". */
const NUMBERING = /^(?:\(?(\d+)(?:\.-|\.?\)|\.(?=\s|$|[a-záéíóúñ]{3}))\s*|\(?[a-z]\)\s+)/i;
/** A larger number is a room's, as in "101. Office", unless the list is that long. */
const MAX_SHORT_LIST_NUMBER = 99;
/** "1 - ", "1: ", "a. " or a column of row numbers. */
const AMBIGUOUS_NUMBERING = /^(?:(\d+)(?: ?[-–—:]\s+|\t\s*)|([a-z])\.\s+)/i;

function removeMarkers(line: string, lineCount: number): string {
  if (BULLET.test(line)) return removeMarkers(line.replace(BULLET, ''), lineCount);
  const listNumber = Number(NUMBERING.exec(line)?.[1] ?? 0);
  const isRoomNumber = listNumber > Math.max(lineCount, MAX_SHORT_LIST_NUMBER);
  return isRoomNumber ? line : line.replace(NUMBERING, '');
}

function isNumberedByIndex(line: string, index: number): boolean {
  const [, digits, letter] = AMBIGUOUS_NUMBERING.exec(line) ?? [];
  const expectedLetter = String.fromCharCode('a'.charCodeAt(0) + index);
  return Number(digits) === index + 1 || letter?.toLowerCase() === expectedLetter;
}

/**
 * Removes bullets and numbering. A prefix that could belong to a name, as in "2 - East wing" or
 * "A. Smith's office", is removed only when it counts up from the first line to the last.
 */
export function removeListMarkers(lines: readonly string[]): string[] {
  if (lines.length > 1 && lines.every(isNumberedByIndex)) {
    return lines.map((line) => line.replace(AMBIGUOUS_NUMBERING, ''));
  }
  return lines.map((line) => removeMarkers(line, lines.length));
}
