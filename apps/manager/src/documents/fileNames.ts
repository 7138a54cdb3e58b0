import { getNameKey } from '@tidystamp/domain';

/** Reserved by file systems, or rejected by the URI parser of expo-file-system on Android. */
const RESERVED_CHARACTERS = /[\\/:*?"<>|[\]^]+/g;
/** Everything but controls and lone surrogates is printable. */
const UNPRINTABLE_CHARACTERS = /[^\u0020-\u007E\u00A0-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;
/** Keeps a name with two user-supplied parts within a file system's 255 bytes. */
const MAX_PART_BYTES = 96;

function truncateToBytes(text: string, maxByteCount: number): string {
  const encoder = new TextEncoder();
  const characters = [...text];
  while (encoder.encode(characters.join('')).length > maxByteCount) characters.pop();
  return characters.join('');
}

function sanitizePart(part: string): string {
  const safeText = part
    .replace(/\s+/g, ' ')
    .replace(UNPRINTABLE_CHARACTERS, '')
    .replace(RESERVED_CHARACTERS, '-');
  return truncateToBytes(safeText, MAX_PART_BYTES).trim();
}

/** "Label - Lobby - Gym North". `documentType` leads, so no name starts with "." or "=". */
export function buildBaseName(documentType: string, ...details: string[]): string {
  return [documentType, ...details].map(sanitizePart).join(' - ');
}

/** Returns a function that appends " (2)" to a repeated name. File systems ignore case. */
export function createNameDeduplicator(): (baseName: string) => string {
  const useCounts = new Map<string, number>();
  return (baseName) => {
    const useCount = (useCounts.get(getNameKey(baseName)) ?? 0) + 1;
    useCounts.set(getNameKey(baseName), useCount);
    return useCount === 1 ? baseName : `${baseName} (${useCount})`;
  };
}
