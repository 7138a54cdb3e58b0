// Exports the development entries as static browser builds. Usage: buildPreviews.ts [app name]
import { runExpo } from '../../scripts/runExpo';
import { APP_NAMES, getPreviewDirectory } from '../previews/previewApps';

const requestedName = process.argv[2];

for (const appName of APP_NAMES.filter((name) => !requestedName || name === requestedName)) {
  const outputDirectory = getPreviewDirectory(appName);
  runExpo(`dev/${appName}`, [
    'export',
    '-p',
    'web',
    '--no-minify',
    '--output-dir',
    outputDirectory,
  ]);
}
