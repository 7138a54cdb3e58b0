import { defineTranslations } from '@tidystamp/ui/translations';

export const zoneTexts = defineTranslations({ en: {}, es: {} });
