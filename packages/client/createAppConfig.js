const SETTING_NAMES = [
  'FIREBASE_API_KEY',
  'FIREBASE_PROJECT_ID',
  'FIREBASE_APP_ID',
  'SENTRY_DSN',
  'PRIVACY_URL',
  'SUPPORT_URL',
];

/** The Expo config that both apps share. `usageTexts` holds the iOS permission texts by language. */
function createAppConfig({
  identifier,
  iconBackgroundColor,
  usageTexts,
  android,
  plugins,
  ...app
}) {
  return {
    ...app,
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: { en: { ios: usageTexts.en }, es: { ios: usageTexts.es } },
    ios: {
      bundleIdentifier: identifier,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: { ...usageTexts.en, CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: identifier,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: iconBackgroundColor,
      },
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
      ...android,
    },
    plugins: [
      [
        'expo-splash-screen',
        { image: './assets/splash.png', imageWidth: 160, backgroundColor: iconBackgroundColor },
      ],
      ['expo-localization', { supportedLocales: ['en', 'es'] }],
      [
        'react-native-nfc-manager',
        // The App Store rejects an upload that has the NDEF entitlement.
        { nfcPermission: usageTexts.en.NFCReaderUsageDescription, includeNdefEntitlement: false },
      ],
      ...plugins,
    ],
    extra: Object.fromEntries(SETTING_NAMES.map((name) => [name, process.env[name]])),
  };
}

module.exports = { createAppConfig };
