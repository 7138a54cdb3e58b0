import type { PageLayout } from '../device/documents';

const MARGIN = 40;
const LETTER: PageLayout = { width: 612, height: 792, margin: MARGIN };
const A4: PageLayout = { width: 595, height: 842, margin: MARGIN };

const LETTER_REGION_CODES = 'BZ CA CL CO CR DO GT MX NI PA PH PR SV US VE'.split(' ');

/** `regionCode` is an ISO 3166-1 code, or null when the phone reports no region. */
export function getPageLayout(regionCode: string | null): PageLayout {
  return regionCode !== null && LETTER_REGION_CODES.includes(regionCode) ? LETTER : A4;
}
