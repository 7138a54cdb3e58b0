import { defineTranslations } from '@tidystamp/ui/translations';

export const settingsTexts = defineTranslations({
  en: {
    title: 'Settings',
    language: 'Language',
    support: 'Help',
    privacy: 'Privacy policy',
    version: 'Tidystamp Crew {{version}}',
    signOut: 'Sign out',
    signOutAnyway: 'Sign out anyway',
    signOutTitle: 'Sign out?',
    signOutMessage: "You'll need a link from your manager to sign in again.",
    unsentWarning_one:
      "{{count}} scan or report hasn't been sent. Your manager won't get it until you sign in again on this phone, and a scan sent too late doesn't count.",
    unsentWarning_other:
      "{{count}} scans or reports haven't been sent. Your manager won't get them until you sign in again on this phone, and a scan sent too late doesn't count.",
  },
  es: {
    title: 'Ajustes',
    language: 'Idioma',
    support: 'Ayuda',
    privacy: 'Política de privacidad',
    version: 'Tidystamp Crew {{version}}',
    signOut: 'Cerrar sesión',
    signOutAnyway: 'Cerrar de todos modos',
    signOutTitle: '¿Cerrar sesión?',
    signOutMessage: 'Necesitarás un enlace de tu gerente para volver a entrar.',
    unsentWarning_one:
      'Falta enviar {{count}} escaneo o reporte. Tu gerente no lo recibirá hasta que vuelvas a entrar en este teléfono, y un escaneo enviado muy tarde no cuenta.',
    unsentWarning_other:
      'Falta enviar {{count}} escaneos o reportes. Tu gerente no los recibirá hasta que vuelvas a entrar en este teléfono, y un escaneo enviado muy tarde no cuenta.',
  },
});
