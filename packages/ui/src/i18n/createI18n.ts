import { LANGUAGES, type Language } from '@tidystamp/domain';
import { createInstance, type i18n } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { commonTexts } from './commonTexts';
import { failureTexts } from './failureTexts';
import type { AreaTranslations, NamespaceOf } from './translations';
import { validationTexts } from './validationTexts';

export const commonAreas = { ...commonTexts, failures: failureTexts, validation: validationTexts };

declare module 'i18next' {
  interface ResourceNamespaceMap {
    common: NamespaceOf<typeof commonAreas>;
  }
}

function selectLanguage(areas: AreaTranslations, language: Language): Record<string, object> {
  return Object.fromEntries(Object.entries(areas).map(([area, texts]) => [area, texts[language]]));
}

/** Creates an instance with the `common` namespace and the app's own. */
export function createI18n(namespace: string, areas: AreaTranslations, language: Language): i18n {
  const resources = LANGUAGES.map((resourceLanguage) => [
    resourceLanguage,
    {
      common: selectLanguage(commonAreas, resourceLanguage),
      [namespace]: selectLanguage(areas, resourceLanguage),
    },
  ]);
  const instance = createInstance();
  void instance.use(initReactI18next).init({
    lng: language,
    resources: Object.fromEntries(resources),
    initAsync: false,
    // React Native renders strings as text. Documents escape their values with escapeMarkup.
    interpolation: { escapeValue: false },
  });
  return instance;
}
