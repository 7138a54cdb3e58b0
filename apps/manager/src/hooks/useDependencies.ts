import type { BuildInfo, FirebaseClient } from '@tidystamp/client';
import { createContext, use } from 'react';
import type { DeviceAdapters } from '../device/deviceAdapters';

/** What an entry point hands to the app. */
export interface Dependencies {
  firebaseClient: FirebaseClient;
  deviceAdapters: DeviceAdapters;
  buildInfo: BuildInfo;
}

export const DependenciesContext = createContext<Dependencies | null>(null);

export function useDependencies(): Dependencies {
  const dependencies = use(DependenciesContext);
  if (!dependencies) throw new Error('useDependencies requires a DependenciesContext ancestor');
  return dependencies;
}
