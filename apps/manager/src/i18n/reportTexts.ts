import { defineTranslations } from '@tidystamp/ui/translations';

export const reportTexts = defineTranslations({
  en: {
    calendar: {
      title: 'Choose dates',
      hint: 'Tap the first day, then the last.',
      summary_one: '{{range}} · {{count}} day',
      summary_other: '{{range}} · {{count}} days',
      tooLong: 'Choose at most {{maxDayCount}} days.',
      apply: 'Apply',
      clear: 'Any date',
    },
  },
  es: {
    calendar: {
      title: 'Elige las fechas',
      hint: 'Toca el primer día y luego el último.',
      summary_one: '{{range}} · {{count}} día',
      summary_other: '{{range}} · {{count}} días',
      tooLong: 'Elige como máximo {{maxDayCount}} días.',
      apply: 'Aplicar',
      clear: 'Cualquier fecha',
    },
  },
});
