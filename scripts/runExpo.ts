import { execFileSync } from 'node:child_process';

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');
export const EXPO_ENVIRONMENT = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // The repository has one tsconfig.json; Expo would generate another in each project.
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};

/** Runs the Expo CLI in `projectDirectory` and returns its standard output. */
export function runExpo(projectDirectory: string, commandArguments: string[]): string {
  process.stdout.write(`${projectDirectory}: expo ${commandArguments.join(' ')}\n`);
  return execFileSync(process.execPath, [EXPO_CLI_PATH, ...commandArguments], {
    cwd: projectDirectory,
    env: EXPO_ENVIRONMENT,
    encoding: 'utf8',
  });
}
