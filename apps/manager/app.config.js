const { createAppConfig } = require('@tidystamp/client/createAppConfig');
const { version } = require('./package.json');

const BRAND_COLOR = '#0B4550';

module.exports = createAppConfig({
  name: 'Tidystamp',
  slug: 'tidystamp',
  scheme: 'tidystamp-manager',
  identifier: 'app.tidystamp.manager',
  version,
  iconBackgroundColor: BRAND_COLOR,
  usageTexts: {
    en: { NFCReaderUsageDescription: "Tidystamp writes a zone's code to an NFC tag." },
    es: { NFCReaderUsageDescription: 'Tidystamp graba el código de una zona en una etiqueta NFC.' },
  },
  // expo-notifications declares it to restore scheduled notifications, and the app schedules none.
  blockedPermissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
  android: { googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined },
  plugins: [
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: BRAND_COLOR, defaultChannel: 'alerts' },
    ],
  ],
});
