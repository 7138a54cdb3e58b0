import { normalizeText } from '../text/normalization';
import { isColumnHeader } from './columnHeader';
import { removeListMarkers } from './listMarkers';

const LINE_BREAK = /[\r\n\v\f\u0085\u2028\u2029]/;
/** A spreadsheet quotes a copied cell that holds a line break or a quote, and doubles the quote. */
const QUOTED_CELL = /^[ \t]*"((?:[^"]|"")*)"[ \t,;]*$/gm;
/** Chat apps copy formatting as Markdown. */
const BOLD_TEXT = /(\*{1,2})([^*\s][^*\r\n]*)\1/g;
const CODE_FENCE = /^```\w*$/gm;
const TRAILING_SEPARATORS = /[\s,;]+$/;

function unquoteCell(_quotedCell: string, cellText: string): string {
  return cellText.replace(/""/g, '"').replace(/\s+/g, ' ');
}

/** Keeps a tab between two columns, which `validateZoneNames` reports. */
function collapseWhitespace(name: string): string {
  return name.replace(/\s+/g, (whitespace) => (whitespace.includes('\t') ? '\t' : ' '));
}

/** The names in a typed or pasted list that has one zone on each line. */
export function parseZoneList(listText: string): string[] {
  const lines = normalizeText(listText)
    .replace(QUOTED_CELL, unquoteCell)
    .replace(BOLD_TEXT, '$2')
    .replace(CODE_FENCE, '')
    .split(LINE_BREAK)
    .map((line) => line.trim().replace(TRAILING_SEPARATORS, ''))
    .filter(Boolean);
  return removeListMarkers(isColumnHeader(lines[0] ?? '') ? lines.slice(1) : lines)
    .map(collapseWhitespace)
    .filter(Boolean);
}
