import { defineTranslations } from '@tidystamp/ui/translations';

export const setupTexts = defineTranslations({ en: {}, es: {} });
