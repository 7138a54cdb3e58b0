import { difference, uniq } from 'es-toolkit/array';
import { pickBy } from 'es-toolkit/object';
import { existsSync, readFileSync } from 'node:fs';
import { runExpo } from './runExpo';

const SHARED_PERMISSIONS = ['ACCESS_NETWORK_STATE', 'INTERNET', 'NFC', 'VIBRATE'];

/** Gradle merges a linked library's manifest into the app's, which introspection does not show. */
function readLibraryPermissions(packageName) {
  const manifestPath = `node_modules/${packageName}/android/src/main/AndroidManifest.xml`;
  if (!existsSync(manifestPath)) return [];
  const matches = readFileSync(manifestPath, 'utf8').matchAll(
    /<uses-permission[^>]*android:name="([^"]+)"/g,
  );
  return [...matches].map((match) => match[1]);
}

function listMergedPermissions({ modResults, autolinkedModules, packageJsonPath }) {
  // `autolinkedModules` lists Expo modules only.
  const { dependencies } = JSON.parse(readFileSync(packageJsonPath, 'utf8'));
  const libraryNames = [...autolinkedModules, ...Object.keys(dependencies)];
  const entries = modResults.android.manifest.manifest['uses-permission'].map((entry) => entry.$);
  const blockedNames = entries
    .filter((entry) => entry['tools:node'] === 'remove')
    .map((entry) => entry['android:name']);
  const declaredNames = [
    ...entries.map((entry) => entry['android:name']),
    ...libraryNames.flatMap(readLibraryPermissions),
  ];
  return difference(uniq(declaredNames), blockedNames)
    .map((name) => name.replace('android.permission.', ''))
    .sort();
}

describe.each([
  {
    appName: 'manager',
    ownPermission: 'POST_NOTIFICATIONS',
    usageKeys: ['NFCReaderUsageDescription'],
  },
  {
    appName: 'companion',
    ownPermission: 'CAMERA',
    usageKeys: [
      'NFCReaderUsageDescription',
      'NSCameraUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ],
  },
])('the native config of $appName', ({ appName, ownPermission, usageKeys }) => {
  let config;
  let usageTexts;

  beforeAll(() => {
    config = JSON.parse(runExpo(`apps/${appName}`, ['config', '--type', 'introspect', '--json']));
    // Expo applies the dev launcher's plugin wherever it resolves. A release build strips its text.
    usageTexts = pickBy(
      config._internal.modResults.ios.infoPlist,
      (text, key) => key.endsWith('UsageDescription') && !text.includes('Expo Dev Launcher'),
    );
  });

  test('has only the Android permissions that the app uses', () => {
    expect(listMergedPermissions(config._internal)).toEqual(
      [...SHARED_PERMISSIONS, ownPermission].sort(),
    );
  });

  test.each(['camera', 'camera.autofocus', 'nfc'])('does not require %s hardware', (feature) => {
    expect(config._internal.modResults.android.manifest.manifest['uses-feature']).toContainEqual({
      $: { 'android:name': `android.hardware.${feature}`, 'android:required': 'false' },
    });
  });

  test("raises the size limit of Android's AsyncStorage", () => {
    expect(config._internal.modResults.android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '50',
    });
  });

  test('has only the iOS usage texts that the app needs', () => {
    expect(Object.keys(usageTexts).sort()).toEqual(usageKeys);
  });

  test.each(usageKeys)('has %s in English and Spanish', (key) => {
    expect(config.locales.en.ios[key]).toBe(usageTexts[key]);
    expect(config.locales.es.ios[key]).toMatch(/^Tidystamp /);
    expect(config.locales.es.ios[key]).not.toBe(usageTexts[key]);
  });
});
