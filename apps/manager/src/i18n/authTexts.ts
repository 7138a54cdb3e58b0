import { defineTranslations } from '@tidystamp/ui/translations';

export const authTexts = defineTranslations({
  en: {
    headline: 'Proof that every zone was cleaned',
    signInSubtitle: 'Sign in to Tidystamp',
    email: 'Email',
    password: 'Password',
    signIn: 'Sign in',
  },
  es: {
    headline: 'La prueba de que cada zona se limpió',
    signInSubtitle: 'Inicia sesión en Tidystamp',
    email: 'Correo',
    password: 'Contraseña',
    signIn: 'Iniciar sesión',
  },
});
