import { defineTranslations } from '@tidystamp/ui/translations';

export const settingsTexts = defineTranslations({
  en: {
    supervisorsSubtitle: 'Invite them and assign sites',
    preferences: 'Preferences',
    alerts: 'Notify me',
    alertsOn: 'Missed cleanings and issues',
    alertsOff: 'Missed cleanings still show in Alerts',
    permission: {
      title: 'Allow notifications',
      requestable: 'To get alerts on this phone',
      blocked: "They're blocked. Turn them on in phone settings",
    },
    account: 'Account',
    help: 'Help',
    support: 'Contact support',
    privacy: 'Privacy policy',
    signOutQuestion: 'Sign out?',
    signOutConsequence: 'This phone stops getting your alerts. Everything stays in your account.',
    version: 'Tidystamp {{version}}',
    wrongPassword: "That password isn't right.",
    profile: {
      title: 'Edit profile',
      organizationHint: 'It appears on certificates and invitations.',
    },
    password: {
      title: 'Change password',
      current: 'Current password',
      new: 'New password',
      submit: 'Save password',
      success: 'Password changed.',
    },
    deletion: {
      title: 'Delete account',
      owner: {
        heading: 'This also deletes {{organizationName}}',
        consequence:
          "Every site, scan, schedule, issue and photo is erased, along with the accounts of your supervisors and team. This can't be undone.",
      },
      supervisor: {
        heading: 'This deletes only your account',
        consequence:
          "You lose access to {{organizationName}}, which keeps its sites and records. This can't be undone.",
      },
      accountOnly: "This erases the account of {{email}}. It can't be undone.",
      exportFirst: 'Export my records first',
      exportHint:
        'The export has the scans of the last {{dayCount}} days. For earlier ones, choose other dates in Reports.',
      nameHint: 'Type "{{organizationName}}" to confirm.',
      nameMismatch: "Type the organization's name as it appears above.",
      submit: 'Delete forever',
      success: 'Your account was deleted.',
      resumeTitle: 'Finish deleting your account',
      resumeMessage:
        "Your organization's deletion started but hasn't finished. Enter your password to delete the rest.",
    },
  },
  es: {
    supervisorsSubtitle: 'Invítalos y asígnales sitios',
    preferences: 'Preferencias',
    alerts: 'Avisarme',
    alertsOn: 'Limpiezas sin hacer y problemas nuevos',
    alertsOff: 'Las limpiezas sin hacer siguen en Alertas',
    permission: {
      title: 'Permitir notificaciones',
      requestable: 'Para recibir alertas en este teléfono',
      blocked: 'Están bloqueadas. Actívalas en los ajustes del teléfono',
    },
    account: 'Cuenta',
    help: 'Ayuda',
    support: 'Contactar a soporte',
    privacy: 'Política de privacidad',
    signOutQuestion: '¿Cerrar sesión?',
    signOutConsequence:
      'Este teléfono dejará de recibir tus alertas. Todo queda guardado en tu cuenta.',
    version: 'Tidystamp {{version}}',
    wrongPassword: 'La contraseña no es correcta.',
    profile: {
      title: 'Editar perfil',
      organizationHint: 'Aparece en los certificados y las invitaciones.',
    },
    password: {
      title: 'Cambiar contraseña',
      current: 'Contraseña actual',
      new: 'Contraseña nueva',
      submit: 'Guardar contraseña',
      success: 'Contraseña cambiada.',
    },
    deletion: {
      title: 'Eliminar cuenta',
      owner: {
        heading: 'También se elimina {{organizationName}}',
        consequence:
          'Se borran todos los sitios, escaneos, horarios, problemas y fotos, y las cuentas de tus supervisores y tu equipo. No se puede deshacer.',
      },
      supervisor: {
        heading: 'Solo se elimina tu cuenta',
        consequence:
          'Perderás el acceso a {{organizationName}}, que conserva sus sitios y registros. No se puede deshacer.',
      },
      accountOnly: 'Se borrará la cuenta de {{email}}. No se puede deshacer.',
      exportFirst: 'Exportar mis datos',
      exportHint:
        'La exportación incluye los escaneos de los últimos {{dayCount}} días. Para los anteriores, elige otras fechas en Informes.',
      nameHint: 'Escribe "{{organizationName}}" para confirmar.',
      nameMismatch: 'Escribe el nombre de la organización como aparece arriba.',
      submit: 'Eliminar para siempre',
      success: 'Tu cuenta fue eliminada.',
      resumeTitle: 'Termina de eliminar tu cuenta',
      resumeMessage:
        'La eliminación de tu organización empezó, pero no ha terminado. Escribe tu contraseña para eliminar el resto.',
    },
  },
});
