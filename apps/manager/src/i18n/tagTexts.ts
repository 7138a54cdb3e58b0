import { defineTranslations } from '@tidystamp/ui/translations';

export const tagTexts = defineTranslations({ en: {}, es: {} });
