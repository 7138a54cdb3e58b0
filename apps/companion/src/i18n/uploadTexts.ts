import { defineTranslations } from '@tidystamp/ui/translations';

export const uploadTexts = defineTranslations({
  en: {
    statuses: { waiting: 'Waiting', sent: 'Sent', rejected: 'Not counted', failed: 'Not sent' },
    offline: 'Offline.',
    unreachable: "Can't reach Tidystamp.",
    keepScanning: 'You can keep scanning.',
    waitingScans_one: '{{count}} scan will be sent automatically.',
    waitingScans_other: '{{count}} scans will be sent automatically.',
    waitingReports_one: '{{count}} report will be sent automatically.',
    waitingReports_other: '{{count}} reports will be sent automatically.',
    refused: "Tidystamp couldn't accept this. It's still on your phone. Tell your manager.",
    rejections: {
      manual_not_allowed: 'Only a scanned label or a tapped tag counts.',
      unknown_code: "This label isn't one of your company's. Tell your manager.",
      stale_code: 'This is an old label. Look for the new one, or tell your manager.',
      zone_archived: 'This zone is no longer in use. Tell your manager.',
      not_assigned: "You aren't assigned to this site. Ask your manager to add you.",
      clock: "It was sent too late, or your phone's time is wrong. Check the date and time.",
    },
  },
  es: {
    statuses: {
      waiting: 'Por enviar',
      sent: 'Enviado',
      rejected: 'No cuenta',
      failed: 'No se envió',
    },
    offline: 'Sin conexión.',
    unreachable: 'Sin conexión con Tidystamp.',
    keepScanning: 'Puedes seguir escaneando.',
    waitingScans_one: '{{count}} escaneo se enviará solo.',
    waitingScans_other: '{{count}} escaneos se enviarán solos.',
    waitingReports_one: '{{count}} reporte se enviará solo.',
    waitingReports_other: '{{count}} reportes se enviarán solos.',
    refused: 'Tidystamp no pudo aceptarlo. Sigue en tu teléfono. Avisa a tu gerente.',
    rejections: {
      manual_not_allowed: 'Solo cuenta escanear el código o tocar la etiqueta NFC.',
      unknown_code: 'Esta etiqueta no es de tu empresa. Avisa a tu gerente.',
      stale_code: 'Esta etiqueta es antigua. Busca la nueva o avisa a tu gerente.',
      zone_archived: 'Esta zona ya no está en uso. Avisa a tu gerente.',
      not_assigned: 'No tienes asignado este sitio. Pide a tu gerente que te agregue.',
      clock: 'Se envió muy tarde o la hora de tu teléfono está mal. Revisa la fecha y la hora.',
    },
  },
});
