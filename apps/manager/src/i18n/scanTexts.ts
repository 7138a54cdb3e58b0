import { defineTranslations } from '@tidystamp/ui/translations';

export const scanTexts = defineTranslations({ en: {}, es: {} });
