import { defineTranslations } from '@tidystamp/ui/translations';

export const scheduleTexts = defineTranslations({ en: {}, es: {} });
