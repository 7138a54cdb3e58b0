import { defineTranslations } from '@tidystamp/ui/translations';

export const settingsTexts = defineTranslations({ en: {}, es: {} });
