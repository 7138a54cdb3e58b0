import { defineTranslations } from '@tidystamp/ui/translations';

export const labelTexts = defineTranslations({ en: {}, es: {} });
