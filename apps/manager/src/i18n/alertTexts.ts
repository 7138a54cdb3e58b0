import { defineTranslations } from '@tidystamp/ui/translations';

export const alertTexts = defineTranslations({ en: {}, es: {} });
