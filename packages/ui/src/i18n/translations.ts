import type { Language } from '@tidystamp/domain';

export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', es: 'Español' };

/** Pairs an area's texts. The compiler rejects Spanish keys that differ from the English ones. */
export function defineTranslations<Texts>(translations: {
  en: Texts;
  es: NoInfer<Texts>;
}): Record<Language, Texts> {
  return translations;
}

export type AreaTranslations = Record<string, Record<Language, object>>;

/** The key structure of a namespace that consists of `Areas`. */
export type NamespaceOf<Areas extends AreaTranslations> = {
  [Area in keyof Areas]: Areas[Area]['en'];
};
