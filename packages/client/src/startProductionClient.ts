import Constants from 'expo-constants';
import { initializeApp } from 'firebase/app';
import { parseConfiguration, type BuildInfo } from './configuration';
import { startCrashReporting } from './crashReporting';
import { createFirebaseClient, type FirebaseClient } from './firebaseClient';
import { phoneAuthPersistence } from './phoneAuthPersistence';

interface ProductionClient {
  firebaseClient: FirebaseClient;
  buildInfo: BuildInfo;
}

/** Reads the build's settings, starts crash reporting and connects to Firebase. */
export function startProductionClient(): ProductionClient {
  const configuration = parseConfiguration(Constants.expoConfig?.extra);
  startCrashReporting(configuration.SENTRY_DSN);

  const app = initializeApp({
    apiKey: configuration.FIREBASE_API_KEY,
    projectId: configuration.FIREBASE_PROJECT_ID,
    appId: configuration.FIREBASE_APP_ID,
  });
  return {
    firebaseClient: createFirebaseClient(app, phoneAuthPersistence),
    buildInfo: {
      version: Constants.expoConfig?.version ?? '',
      privacyUrl: configuration.PRIVACY_URL,
      supportUrl: configuration.SUPPORT_URL,
    },
  };
}
