import type { Language, LocalDateRange, Site } from '@tidystamp/domain';
import type { TFunction } from 'i18next';

/** What every section of a certificate needs besides its rows. */
export interface CertificateContext {
  organizationName: string;
  site: Pick<Site, 'name' | 'address' | 'timeZone'>;
  range: LocalDateRange;
  createdAt: Date;
  language: Language;
  /** Fixed to `language`, which can differ from the app's. */
  t: TFunction<['manager', 'common']>;
}
