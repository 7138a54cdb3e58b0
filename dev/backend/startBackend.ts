import { networkInterfaces } from 'node:os';
import { bundleFunctions } from '../../scripts/bundleFunctions';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../environment';
import { checkPrerequisites } from './checkPrerequisites';
import { DEV_FUNCTIONS_DIRECTORY } from './paths';
import { startEmulators } from './startEmulators';
import { startMailServer } from './startMailServer';

/** Keeps Google's auth library from probing the cloud metadata server. */
const OFFLINE_ENVIRONMENT = { METADATA_SERVER_DETECTION: 'none' };

/** The variables that point the Admin SDK and the rules test library at the emulators. */
export const EMULATOR_ENVIRONMENT = {
  ...OFFLINE_ENVIRONMENT,
  GCLOUD_PROJECT: PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
};

interface BackendOptions {
  /** Binds the emulators to every network interface, so that a phone can reach them. */
  lan?: boolean;
  emulatorNames?: readonly string[];
  /** Stops the backend, also during start-up. */
  signal?: AbortSignal;
}

interface Backend {
  /** The address at which the apps reach the emulators. */
  host: string;
  /** Resolves when everything has stopped, for whatever reason. */
  stopped: Promise<unknown>;
  stop: () => Promise<void>;
}

function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lanInterface) throw new Error('--lan needs a network interface with an IPv4 address');
  return lanInterface.address;
}

/** Production projects have this setting on, and it changes the error codes of sign-in. */
async function enableEmailPrivacy(): Promise<void> {
  const configUrl = `http://${EMULATOR_ENVIRONMENT.FIREBASE_AUTH_EMULATOR_HOST}/emulator/v1/projects/${PROJECT_ID}/config`;
  const response = await fetch(configUrl, {
    method: 'PATCH',
    headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
    body: JSON.stringify({ emailPrivacyConfig: { enableImprovedEmailPrivacy: true } }),
  });
  if (!response.ok) throw new Error(`PATCH ${configUrl} responded with status ${response.status}`);
}

/** Starts the emulators with the development functions and no data, and the local mail server. */
export async function startBackend({
  lan = false,
  emulatorNames = ['auth', 'firestore', 'functions'],
  signal,
}: BackendOptions = {}): Promise<Backend> {
  checkPrerequisites();
  const host = lan ? getLanAddress() : LOOPBACK_HOST;
  await bundleFunctions('dev/functions/index.ts', DEV_FUNCTIONS_DIRECTORY);

  const emulators = await startEmulators({
    configFileName: lan ? 'firebase.lan.json' : 'firebase.dev.json',
    emulatorNames,
    environment: { ...OFFLINE_ENVIRONMENT, PUBLIC_HOST: host },
    signal,
  });
  let stopped = emulators.exited;
  async function stopBackend(): Promise<void> {
    emulators.stop();
    await stopped;
  }

  try {
    stopped = stopped.finally(await startMailServer());
    if (emulatorNames.includes('auth')) await enableEmailPrivacy();
  } catch (error) {
    await stopBackend();
    throw error;
  }
  return { host, stopped, stop: stopBackend };
}
