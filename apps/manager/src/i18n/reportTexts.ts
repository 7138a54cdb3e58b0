import { defineTranslations } from '@tidystamp/ui/translations';

export const reportTexts = defineTranslations({ en: {}, es: {} });
