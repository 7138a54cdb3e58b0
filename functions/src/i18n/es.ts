import { LIMITS } from '@tidystamp/domain';
import type { Texts } from './en';

export const SPANISH_TEXTS: Texts = {
  email: { linkFallback: 'Si el botón no funciona, abre este enlace en tu teléfono:' },
  memberInvite: {
    formatSubject: (organizationName) => `Tu enlace de acceso para ${organizationName}`,
    formatHeading: (firstName) => `Hola, ${firstName}`,
    formatIntroduction: (organizationName) =>
      `${organizationName} usa Tidystamp Crew para registrar las limpiezas. Abre tu enlace en tu teléfono para empezar. No necesitas contraseña.`,
    action: 'Abrir mi enlace de acceso',
    footer: `Este enlace es solo para ti, no lo compartas. Funciona durante ${LIMITS.inviteValidityDays} días.`,
  },
  supervisorInvite: {
    formatSubject: (organizationName) => `Únete a ${organizationName} en Tidystamp`,
    formatIntroduction: (managerName) =>
      `${managerName} te invitó a supervisar. Abre la invitación en tu teléfono para ver las limpiezas, las alertas y los problemas de tus sitios.`,
    action: 'Aceptar invitación',
    footer: `Esta invitación funciona una sola vez y vence en ${LIMITS.inviteValidityDays} días. Si no la esperabas, puedes ignorarla.`,
  },
  missed: {
    formatSiteTitle: (missedCount, siteName) =>
      missedCount === 1
        ? `Limpieza no realizada en ${siteName}`
        : `${missedCount} limpiezas no realizadas en ${siteName}`,
    formatMultiSiteTitle: (missedCount, siteCount) =>
      `${missedCount} limpiezas no realizadas en ${siteCount} sitios`,
    formatRemainingZones: (zoneCount) =>
      zoneCount === 1 ? '1 zona más' : `${zoneCount} zonas más`,
    formatRemainingCleanings: (missedCount) =>
      missedCount === 1 ? 'Y 1 limpieza más' : `Y ${missedCount} limpiezas más`,
    footer:
      'Abre Alertas en Tidystamp para ver los detalles. Recibiste este correo porque no pudimos avisarte en tu teléfono. Puedes desactivar las alertas en Ajustes.',
  },
  issue: { formatTitle: (siteName) => `Nuevo problema en ${siteName}` },
  invitePage: {
    title: 'Tu enlace de Tidystamp',
    member: {
      heading: 'Tu enlace de acceso está listo',
      introduction:
        'Abre la app en este teléfono para empezar a registrar tus limpiezas. No necesitas contraseña.',
    },
    supervisor: {
      heading: 'Te invitaron a supervisar',
      introduction:
        'Abre la app en este teléfono para unirte a tu equipo y ver las limpiezas de tus sitios.',
    },
    incomplete: {
      heading: 'Este enlace está incompleto',
      introduction:
        'Le falta una parte. Toca el enlace en el mensaje original o pídele uno nuevo a tu gerente.',
    },
    openApp: 'Abrir la app',
    installHeading: '¿Aún no tienes la app?',
    formatInstallHint: (productName) => `Instala ${productName} y luego vuelve a esta página.`,
    appStore: 'Descargar en App Store',
    playStore: 'Descargar en Google Play',
    scriptDisabled: 'Activa JavaScript en tu navegador para abrir este enlace.',
  },
};
