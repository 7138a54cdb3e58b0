import { execFileSync } from 'node:child_process';

/** Runs the Expo CLI in `projectDirectory`. Its output is shown only when it fails. */
export function runExpo(projectDirectory: string, commandArguments: string[]): void {
  console.log(`${projectDirectory}: expo ${commandArguments.join(' ')}`);
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  });
}
