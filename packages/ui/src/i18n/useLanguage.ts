import type { Language } from '@tidystamp/domain';
import { useTranslation } from 'react-i18next';

export function useLanguage(): Language {
  return useTranslation('common').i18n.language as Language;
}
