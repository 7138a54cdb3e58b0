/** Zero-width spaces and direction marks, which chat apps and contact lists add to copied text. */
const INVISIBLE_CHARACTERS = /[\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;
const COMBINING_MARKS = /[\u0300-\u036F]/g;

export function normalizeText(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').normalize('NFC').trim();
}

export function normalizeEmail(email: string): string {
  return normalizeText(email).toLowerCase();
}

/** Two names are duplicates when their keys are equal: case and repeated spaces are ignored. */
export function getNameKey(name: string): string {
  return normalizeText(name).replace(/\s+/g, ' ').toLowerCase();
}

/** A name key without accents, so that "bano" finds "Baño". */
export function getSearchKey(text: string): string {
  return getNameKey(text).normalize('NFD').replace(COMBINING_MARKS, '');
}

/** True when `text` contains every word of `searchQuery`, in any order. */
export function matchesSearch(text: string, searchQuery: string): boolean {
  const searchKey = getSearchKey(text);
  return getSearchKey(searchQuery)
    .split(' ')
    .every((word) => searchKey.includes(word));
}
