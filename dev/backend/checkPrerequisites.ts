import { spawnSync } from 'node:child_process';

const PREREQUISITES = [
  { checkCommand: 'java -version', description: 'Java (https://adoptium.net)' },
  {
    checkCommand: 'command -v firebase',
    description: 'the Firebase CLI (npm install --global firebase-tools)',
  },
];

export function checkPrerequisites(): void {
  const missingDescriptions = PREREQUISITES.filter(
    ({ checkCommand }) => spawnSync(checkCommand, { shell: true }).status !== 0,
  ).map(({ description }) => description);
  if (missingDescriptions.length > 0) {
    throw new Error(`The emulators need ${missingDescriptions.join(' and ')} on PATH`);
  }
}
