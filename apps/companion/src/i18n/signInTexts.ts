import { defineTranslations } from '@tidystamp/ui/translations';

export const signInTexts = defineTranslations({
  en: {
    headline: 'Clean it. Scan it.\nDone.',
    introduction: 'To start, open the link your manager sent you by WhatsApp or email.',
    signingIn: 'Signing you in…',
    scanLink: "Scan my manager's screen",
    pasteLink: 'Paste my link',
    scannerTitle: 'Scan your link',
    scannerInstruction: "Point the camera at your manager's screen",
    notALink: "That isn't an access link. Ask your manager to show your link as a QR code.",
    signInFirst: 'Sign in with your link first, then scan the label.',
    switchTitle: 'Switch to {{name}}?',
    switchMessage:
      "This link is for someone else, so you'll be signed out. Anything you haven't sent stays on this phone until you sign in again.",
    switchConfirm: 'Switch',
    failures: {
      link_absent: "There's no link to paste. Copy your manager's message, then try again.",
      link_incomplete: 'Part of this link is missing. Copy the whole message and paste it here.',
      invite_expired: 'This link has expired. Ask your manager for a new one.',
      invite_not_found: "We don't recognize this link. Ask your manager to send it again.",
      session_revoked:
        'Your manager canceled this link. Ask for a new one. Anything unsent stays on this phone until then.',
      member_disabled:
        'Your access is turned off. Ask your manager to turn it on and send you a new link.',
      network_unavailable:
        'You need internet to sign in. Connect to Wi-Fi or mobile data, then open your link again.',
      unexpected_error: "We couldn't sign you in. Open your link again in a moment.",
    },
  },
  es: {
    headline: 'Limpia. Escanea.\nListo.',
    introduction: 'Para empezar, abre el enlace que tu gerente te envió por WhatsApp o correo.',
    signingIn: 'Iniciando tu sesión…',
    scanLink: 'Escanear mi enlace',
    pasteLink: 'Pegar mi enlace',
    scannerTitle: 'Escanea tu enlace',
    scannerInstruction: 'Apunta la cámara a la pantalla de tu gerente',
    notALink:
      'Eso no es un enlace de acceso. Pide a tu gerente que muestre el tuyo como código QR.',
    signInFirst: 'Primero entra con tu enlace y luego escanea la etiqueta.',
    switchTitle: '¿Cambiar a {{name}}?',
    switchMessage:
      'Este enlace es de otra persona, así que se cerrará tu sesión. Lo que no hayas enviado se queda en este teléfono hasta que vuelvas a entrar.',
    switchConfirm: 'Cambiar',
    failures: {
      link_absent:
        'No hay un enlace para pegar. Copia el mensaje de tu gerente e inténtalo de nuevo.',
      link_incomplete: 'A este enlace le falta una parte. Copia el mensaje completo y pégalo aquí.',
      invite_expired: 'Este enlace venció. Pide uno nuevo a tu gerente.',
      invite_not_found: 'No reconocemos este enlace. Pide a tu gerente que lo envíe de nuevo.',
      session_revoked:
        'Tu gerente canceló este enlace. Pídele uno nuevo. Mientras tanto, lo que falte enviar se queda en este teléfono.',
      member_disabled:
        'Tu acceso está desactivado. Pide a tu gerente que lo active y te envíe un enlace nuevo.',
      network_unavailable:
        'Necesitas internet para entrar. Conéctate a wifi o datos móviles y abre tu enlace de nuevo.',
      unexpected_error: 'No pudimos iniciar tu sesión. Abre tu enlace de nuevo en un momento.',
    },
  },
});
