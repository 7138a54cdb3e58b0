import { defineTranslations } from '@tidystamp/ui/translations';

export const teamTexts = defineTranslations({ en: {}, es: {} });
