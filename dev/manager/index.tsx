import '@expo/metro-runtime';
import { App } from '@tidystamp/manager';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { connectToEmulators } from '../apps/connectToEmulators';
import { getDevelopmentHost } from '../apps/getDevelopmentHost';
import { connectFirestoreToEmulator } from './connectFirestoreToEmulator';
import type * as PlatformSetup from './phoneSetup';

// The phone's libraries throw when a browser evaluates them, so only one set-up is loaded.
const { AppWrapper, authPersistence, deviceAdapters }: typeof PlatformSetup =
  Platform.OS === 'web' ? require('./browserSetup') : require('./phoneSetup');

const host = getDevelopmentHost();
const firebaseClient = connectToEmulators(host, authPersistence);
connectFirestoreToEmulator(firebaseClient.app, host);

const buildInfo = {
  version: Constants.expoConfig?.version ?? '',
  privacyUrl: 'https://example.com/privacy',
  supportUrl: 'https://example.com/support',
};

registerRootComponent(() => (
  <AppWrapper>
    <App firebaseClient={firebaseClient} deviceAdapters={deviceAdapters} buildInfo={buildInfo} />
  </AppWrapper>
));
