import { defineTranslations } from '@tidystamp/ui/translations';

export const supervisorTexts = defineTranslations({ en: {}, es: {} });
