import { defineTranslations } from '@tidystamp/ui/translations';

export const resultTexts = defineTranslations({
  en: {
    cleaned: '{{zone}} cleaned',
    recorded: 'Cleaning recorded',
    duplicate: 'Already recorded',
    saved: 'Scan saved',
    unknownLabel: "This phone doesn't know this label yet. History will show whether it counted.",
    statuses: { waiting: 'Saved on this phone', sent: 'Sent to your manager' },
    notSaved: 'Scan not saved',
    notSavedMessage: "Your phone couldn't save it. Free up some space, then scan again.",
    nextZone: 'Next: {{zone}}',
    scanNext: 'Scan next zone',
    scanAgain: 'Scan again',
    reportProblem: 'Report a problem here',
  },
  es: {
    cleaned: 'Limpiaste {{zone}}',
    recorded: 'Limpieza registrada',
    duplicate: 'Ya está registrado',
    saved: 'Escaneo guardado',
    unknownLabel: 'Este teléfono aún no conoce esta etiqueta. En Historial verás si contó.',
    statuses: { waiting: 'Guardado en este teléfono', sent: 'Enviado a tu gerente' },
    notSaved: 'No se guardó',
    notSavedMessage: 'Tu teléfono no pudo guardar el escaneo. Libera espacio y escanea de nuevo.',
    nextZone: 'Sigue: {{zone}}',
    scanNext: 'Escanear otra zona',
    scanAgain: 'Escanear de nuevo',
    reportProblem: 'Reportar un problema',
  },
});
