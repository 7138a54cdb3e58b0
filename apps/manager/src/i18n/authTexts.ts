import { defineTranslations } from '@tidystamp/ui/translations';

export const authTexts = defineTranslations({
  en: {
    headline: 'Proof that every zone was cleaned',
    signInSubtitle: 'Sign in to Tidystamp',
    name: 'Your name',
    organizationName: 'Organization name',
    email: 'Email',
    password: 'Password',
    passwordHint: 'At least {{minLength}} characters.',
    language: 'Language',
    signIn: 'Sign in',
    signOut: 'Sign out',
    createAccount: 'Create account',
    forgotPassword: 'Forgot password',
    invitedHint: 'Invited as a supervisor? Open the link in your invitation email instead.',
    reset: {
      introduction: "Enter your email and we'll send you a link to choose a new password.",
      submit: 'Send link',
      sentTitle: 'Check your email',
      sentMessage:
        'If {{email}} has an account, a link to choose a new password is on its way. Look in spam too.',
    },
    organization: {
      title: 'Finish setting up',
      introduction: "You're signed in as {{email}}. Name your organization to get started.",
      submit: 'Create organization',
    },
    removed: {
      title: 'Your access has ended',
      message:
        'A manager removed {{email}} from their organization, so its sites no longer show here.',
      rejoinHint: 'To join again, ask for a new invitation and open its link on this phone.',
      createOrganization: 'Create my own organization',
    },
    join: {
      title: 'Invitation',
      heading: 'Join {{organizationName}}',
      introduction: "You're invited as a supervisor. You'll sign in with {{email}}.",
      passwordHint:
        'At least {{minLength}} characters. If you already have an account, use its password.',
      submit: 'Join',
      wrongPassword: 'This email already has an account. Enter its password to join.',
      discardMessage: "You haven't joined yet. You can open the invitation link again later.",
      unusableTitle: "This invitation can't be used",
      incompleteLink: 'Part of the link was cut off. Tap the link in the original email.',
      otherAccountTitle: 'This is for another account',
      otherAccountMessage:
        "{{organizationName}} invited {{invitedEmail}}, and you're signed in as {{currentEmail}}.",
      switchAccount: 'Sign out and continue',
      continueToApp: 'Continue to Tidystamp',
    },
  },
  es: {
    headline: 'La prueba de que cada zona se limpió',
    signInSubtitle: 'Inicia sesión en Tidystamp',
    name: 'Tu nombre',
    organizationName: 'Nombre de la organización',
    email: 'Correo',
    password: 'Contraseña',
    passwordHint: 'Al menos {{minLength}} caracteres.',
    language: 'Idioma',
    signIn: 'Iniciar sesión',
    signOut: 'Cerrar sesión',
    createAccount: 'Crear cuenta',
    forgotPassword: 'Olvidé mi contraseña',
    invitedHint: '¿Te invitaron a supervisar? Mejor abre el enlace de tu correo de invitación.',
    reset: {
      introduction: 'Escribe tu correo y te enviaremos un enlace para elegir una contraseña nueva.',
      submit: 'Enviar enlace',
      sentTitle: 'Revisa tu correo',
      sentMessage:
        'Si {{email}} tiene una cuenta, recibirás un enlace para elegir una contraseña nueva. Revisa también el correo no deseado.',
    },
    organization: {
      title: 'Completa tu cuenta',
      introduction: 'Iniciaste sesión como {{email}}. Ponle nombre a tu organización para empezar.',
      submit: 'Crear organización',
    },
    removed: {
      title: 'Tu acceso terminó',
      message:
        'Un gerente quitó a {{email}} de su organización, así que sus sitios ya no aparecen aquí.',
      rejoinHint:
        'Para volver a unirte, pide una invitación nueva y abre su enlace en este teléfono.',
      createOrganization: 'Crear mi organización',
    },
    join: {
      title: 'Invitación',
      heading: 'Únete a {{organizationName}}',
      introduction: 'Te invitaron a supervisar. Entrarás con {{email}}.',
      passwordHint:
        'Al menos {{minLength}} caracteres. Si ya tienes una cuenta, usa su contraseña.',
      submit: 'Unirme',
      wrongPassword: 'Este correo ya tiene una cuenta. Escribe su contraseña para unirte.',
      discardMessage: 'Aún no te has unido. Puedes volver a abrir el enlace más tarde.',
      unusableTitle: 'No se puede usar esta invitación',
      incompleteLink: 'Al enlace le falta una parte. Toca el enlace en el correo original.',
      otherAccountTitle: 'Es para otra cuenta',
      otherAccountMessage:
        '{{organizationName}} invitó a {{invitedEmail}}, y tú iniciaste sesión como {{currentEmail}}.',
      switchAccount: 'Cerrar sesión y seguir',
      continueToApp: 'Ir a Tidystamp',
    },
  },
});
