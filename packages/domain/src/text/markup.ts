import { escape } from 'es-toolkit/string';

/** Characters that XML 1.0 forbids: controls, lone surrogates, U+FFFE and U+FFFF. */
const FORBIDDEN_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

/** Makes `text` safe as element content or a quoted attribute value, in HTML and XML. */
export function escapeMarkup(text: string): string {
  return escape(text.replace(FORBIDDEN_CHARACTERS, ''));
}
