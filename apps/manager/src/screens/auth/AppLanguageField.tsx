import { Field, LanguageChips, useLanguage } from '@tidystamp/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** Changes the language of the app at once. A new user record takes it from `useLanguage`. */
export function AppLanguageField(): ReactNode {
  const { t, i18n } = useTranslation('manager');
  return (
    <Field label={t('auth.language')}>
      <LanguageChips value={useLanguage()} onChange={(language) => i18n.changeLanguage(language)} />
    </Field>
  );
}
