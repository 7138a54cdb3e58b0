import { defineTranslations } from '@tidystamp/ui/translations';

export const todayTexts = defineTranslations({
  en: {
    title: 'Today',
    greeting: 'Hi, {{name}}',
    report: 'Report',
    scanZone: 'Scan zone',
    chooseSite: 'Your sites',
    progress_one: '{{doneCount}} of {{count}} cleaning done today',
    progress_other: '{{doneCount}} of {{count}} cleanings done today',
    nothingScheduled: 'Nothing scheduled today',
    zones: 'Zones',
    groups: {
      due: 'Due now',
      later: 'Later',
      done: 'Done',
      missed: 'Missed',
      unscheduled: 'Other zones',
    },
    dueBy_one: 'Due by {{time}}',
    dueBy_other: 'Due by {{time}}',
    againAt_one: 'Again at {{time}}',
    againAt_other: 'Again at {{time}}',
    lastCleaned: 'Cleaned {{timeAgo}}',
    neverCleaned: 'No cleanings yet',
    updated: 'Updated {{timeAgo}}. You can keep scanning.',
    delayedScans_one:
      '{{count}} scan has waited over {{warningHours}} hours. Connect to the internet now: scans stop counting after {{limitHours}} hours.',
    delayedScans_other:
      '{{count}} scans have waited over {{warningHours}} hours. Connect to the internet now: scans stop counting after {{limitHours}} hours.',
    checkAgain: 'Check again',
    noSites: { title: 'No sites yet', message: 'Ask your manager to add you to a site.' },
    noZones: { title: 'No zones yet', message: "Your manager hasn't added zones to this site." },
    notLoaded: {
      title: "We couldn't load your zones",
      message: 'You can still scan. Your scans are saved on this phone.',
    },
  },
  es: {
    title: 'Hoy',
    greeting: 'Hola, {{name}}',
    report: 'Reportar',
    scanZone: 'Escanear zona',
    chooseSite: 'Tus sitios',
    progress_one: '{{doneCount}} de {{count}} limpieza hecha hoy',
    progress_other: '{{doneCount}} de {{count}} limpiezas hechas hoy',
    nothingScheduled: 'Nada programado hoy',
    zones: 'Zonas',
    groups: {
      due: 'Toca limpiar ahora',
      later: 'Más tarde',
      done: 'Hecho',
      missed: 'Sin hacer',
      unscheduled: 'Otras zonas',
    },
    dueBy_one: 'Antes de la {{time}}',
    dueBy_other: 'Antes de las {{time}}',
    againAt_one: 'Otra vez a la {{time}}',
    againAt_other: 'Otra vez a las {{time}}',
    lastCleaned: 'Se limpió {{timeAgo}}',
    neverCleaned: 'Aún sin limpiezas',
    updated: 'Actualizado {{timeAgo}}. Puedes seguir escaneando.',
    delayedScans_one:
      '{{count}} escaneo lleva más de {{warningHours}} horas sin enviarse. Conéctate a internet ya: después de {{limitHours}} horas deja de contar.',
    delayedScans_other:
      '{{count}} escaneos llevan más de {{warningHours}} horas sin enviarse. Conéctate a internet ya: después de {{limitHours}} horas dejan de contar.',
    checkAgain: 'Volver a revisar',
    noSites: {
      title: 'Aún no tienes sitios',
      message: 'Pide a tu gerente que te asigne un sitio.',
    },
    noZones: {
      title: 'Aún no hay zonas',
      message: 'Tu gerente no ha agregado zonas a este sitio.',
    },
    notLoaded: {
      title: 'No pudimos cargar tus zonas',
      message: 'Aún puedes escanear. Todo se guarda en este teléfono.',
    },
  },
});
