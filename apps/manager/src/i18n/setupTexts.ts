import { defineTranslations } from '@tidystamp/ui/translations';

export const setupTexts = defineTranslations({
  en: {
    title: 'Set up this site',
    progress: '{{doneCount}} of {{totalCount}} steps done',
    dismiss: 'Hide checklist',
    completedStep: '{{step}}: done',
    steps: {
      zones: 'Add zones',
      labels: 'Print labels',
      cleaner: 'Add a cleaner',
      schedule: 'Set a schedule',
      scan: 'Get the first scan',
    },
  },
  es: {
    title: 'Prepara este sitio',
    progress: '{{doneCount}} de {{totalCount}} pasos listos',
    dismiss: 'Ocultar los pasos',
    completedStep: '{{step}}: listo',
    steps: {
      zones: 'Agrega zonas',
      labels: 'Imprime las etiquetas',
      cleaner: 'Agrega a tu equipo',
      schedule: 'Crea un horario',
      scan: 'Recibe el primer escaneo',
    },
  },
});
