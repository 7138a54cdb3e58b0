import '@expo/metro-runtime';
import { App } from '@tidystamp/companion';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { connectToEmulators } from '../apps/connectToEmulators';
import { getDevelopmentHost } from '../apps/getDevelopmentHost';
import type * as PlatformSetup from './phoneSetup';

// The phone's libraries throw when a browser evaluates them, so only one set-up is loaded.
const { authPersistence, deviceAdapters, defineBackgroundUploadTask }: typeof PlatformSetup =
  Platform.OS === 'web' ? require('./browserSetup') : require('./phoneSetup');

const dependencies = {
  firebaseClient: connectToEmulators(getDevelopmentHost(), authPersistence),
  deviceAdapters,
  buildInfo: {
    version: Constants.expoConfig?.version ?? '',
    privacyUrl: 'https://example.com/privacy',
    supportUrl: 'https://example.com/support',
  },
};

defineBackgroundUploadTask(dependencies);
registerRootComponent(() => <App {...dependencies} />);
