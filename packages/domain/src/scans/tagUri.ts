export const TAG_TOKEN_LENGTH = 22;

const TAG_URI_PREFIX = 'tidystamp://z/';
const TAG_URI_PATTERN = new RegExp(`^${TAG_URI_PREFIX}([A-Za-z0-9]{${TAG_TOKEN_LENGTH}})$`);

export function buildTagUri(tagToken: string): string {
  return TAG_URI_PREFIX + tagToken;
}

/** Returns the token of a QR or NFC payload, or null when the payload is not a zone label. */
export function parseTagUri(payload: string): string | null {
  return TAG_URI_PATTERN.exec(payload.trim())?.[1] ?? null;
}
