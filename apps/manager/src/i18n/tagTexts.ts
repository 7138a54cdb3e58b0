import { defineTranslations } from '@tidystamp/ui/translations';

export const tagTexts = defineTranslations({
  en: {
    title: 'Write NFC tag',
    statuses: {
      waiting: {
        title: 'Hold the phone to the tag',
        message: 'Keep it still until it vibrates. This replaces anything already on the tag.',
      },
      written: {
        title: 'Tag written',
        message: 'Stick it in the zone, away from metal. Cleaners can tap it right away.',
      },
      cancelled: {
        title: 'Nothing was written',
        message: 'Writing stopped before a tag was found.',
      },
      read_only: {
        title: 'This tag is locked',
        message: "It's read-only and can't be changed. Use another tag.",
      },
      too_small: {
        title: 'This tag is too small',
        message: "The zone's code doesn't fit on it. Use an NTAG213 or larger tag.",
      },
      unsupported_tag: {
        title: "This tag can't be used",
        message: "This phone can't write to it. Use an NTAG213, 215 or 216 tag.",
      },
      stale_code: {
        title: "The zone's code just changed",
        message: "This tag has the old code, which doesn't count. Write it again.",
      },
      connection_lost: {
        title: 'The tag moved away',
        message: "Writing didn't finish. Try again and keep the phone still on the tag.",
      },
    },
    notRecorded:
      "The tag works, but the zone isn't marked as tagged yet. You don't need the tag to try again.",
    retryRecord: 'Mark as tagged',
    recording: 'Saving',
    allTagged: 'Every zone at this site has a tag.',
    qrCode: 'QR code for {{zoneName}}',
    nextZone: 'Next: {{zoneName}}',
    nextZoneHint: 'Move the phone away from this tag first.',
    unavailable: {
      disabled: {
        title: 'NFC is turned off',
        message: "Turn it on to write a tag, or use the zone's QR code instead.",
      },
      unsupported: {
        title: "This phone can't write NFC tags",
        message: "Use the zone's QR code instead. It counts the same as a tag.",
      },
    },
    openSettings: 'Open NFC settings',
    useQrCode: 'Print the QR code',
  },
  es: {
    title: 'Grabar etiqueta NFC',
    statuses: {
      waiting: {
        title: 'Acerca el teléfono a la etiqueta',
        message: 'No lo muevas hasta que vibre. Se reemplaza lo que ya tenga la etiqueta.',
      },
      written: {
        title: 'Etiqueta grabada',
        message: 'Pégala en la zona, lejos del metal. El equipo ya puede usarla.',
      },
      cancelled: {
        title: 'No se grabó nada',
        message: 'La grabación se detuvo antes de encontrar una etiqueta.',
      },
      read_only: {
        title: 'Esta etiqueta está bloqueada',
        message: 'Es de solo lectura y no se puede cambiar. Usa otra etiqueta.',
      },
      too_small: {
        title: 'Esta etiqueta tiene poca memoria',
        message: 'El código de la zona no cabe. Usa una etiqueta NTAG213 o superior.',
      },
      unsupported_tag: {
        title: 'Esta etiqueta no sirve',
        message: 'Este teléfono no puede grabarla. Usa una etiqueta NTAG213, 215 o 216.',
      },
      stale_code: {
        title: 'El código de la zona cambió',
        message: 'Esta etiqueta tiene el código anterior, que ya no cuenta. Grábala de nuevo.',
      },
      connection_lost: {
        title: 'La etiqueta se alejó',
        message: 'La grabación no terminó. Inténtalo de nuevo sin mover el teléfono.',
      },
    },
    notRecorded:
      'La etiqueta funciona, pero falta registrarla en la zona. No la necesitas para reintentar.',
    retryRecord: 'Registrar etiqueta',
    recording: 'Guardando',
    allTagged: 'Todas las zonas de este sitio tienen etiqueta.',
    qrCode: 'Código QR de {{zoneName}}',
    nextZone: 'Siguiente: {{zoneName}}',
    nextZoneHint: 'Antes, aleja el teléfono de esta etiqueta.',
    unavailable: {
      disabled: {
        title: 'El NFC está desactivado',
        message: 'Actívalo para grabar una etiqueta o usa el código QR de la zona.',
      },
      unsupported: {
        title: 'Este teléfono no graba etiquetas NFC',
        message: 'Usa el código QR de la zona. Cuenta igual que una etiqueta.',
      },
    },
    openSettings: 'Abrir ajustes de NFC',
    useQrCode: 'Imprimir el código QR',
  },
});
