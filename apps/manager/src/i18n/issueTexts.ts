import { defineTranslations } from '@tidystamp/ui/translations';

export const issueTexts = defineTranslations({ en: {}, es: {} });
