const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const SETTING_NAMES = [
  'FIREBASE_API_KEY',
  'FIREBASE_PROJECT_ID',
  'FIREBASE_APP_ID',
  'SENTRY_DSN',
  'PRIVACY_URL',
  'SUPPORT_URL',
];

/** Expo's template and the libraries' manifests declare these, and neither app uses them. */
const UNUSED_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

const OPTIONAL_FEATURES = [
  'android.hardware.camera',
  'android.hardware.camera.autofocus',
  'android.hardware.nfc',
];

/** iOS detects a Type 4 tag, such as an NTAG 424, only when the app lists this identifier. */
const NDEF_APPLICATION_ID = 'D2760000850101';

/** Google Play hides an app from devices that lack the hardware which its permissions imply. */
function withOptionalHardware(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    manifestConfig.modResults.manifest['uses-feature'] = OPTIONAL_FEATURES.map((name) => ({
      $: { 'android:name': name, 'android:required': 'false' },
    }));
    return manifestConfig;
  });
}

/** The default of 6 MB holds about 6,000 scans beside the cache, and then refuses every new one. */
const withStorageLimit = AndroidConfig.BuildProperties.createBuildGradlePropsConfigPlugin(
  [{ propName: 'AsyncStorage_db_size_in_MB', propValueGetter: () => '50' }],
  'withStorageLimit',
);

function createSentryPlugin() {
  return [
    '@sentry/react-native/expo',
    { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT },
  ];
}

/** The Expo config that both apps share. `usageTexts` holds the iOS permission texts by language. */
function createAppConfig({
  identifier,
  iconBackgroundColor,
  usageTexts,
  blockedPermissions = [],
  android,
  plugins,
  ...app
}) {
  const buildNumber = process.env.BUILD_NUMBER || '1';
  return {
    ...app,
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: { en: { ios: usageTexts.en }, es: { ios: usageTexts.es } },
    ios: {
      bundleIdentifier: identifier,
      buildNumber,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: { ...usageTexts.en, CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: identifier,
      versionCode: Number(buildNumber),
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: iconBackgroundColor,
      },
      blockedPermissions: [...UNUSED_PERMISSIONS, ...blockedPermissions],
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
        {
          nfcPermission: usageTexts.en.NFCReaderUsageDescription,
          selectIdentifiers: [NDEF_APPLICATION_ID],
          // The App Store rejects an upload that has the NDEF entitlement.
          includeNdefEntitlement: false,
        },
      ],
      withOptionalHardware,
      withStorageLimit,
      // This plugin makes a release build upload its source maps, and fail without credentials.
      ...(process.env.SENTRY_PROJECT ? [createSentryPlugin()] : []),
      ...plugins,
    ],
    extra: Object.fromEntries(SETTING_NAMES.map((name) => [name, process.env[name] || undefined])),
  };
}

module.exports = { createAppConfig };
