import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pick } from 'es-toolkit';
import { build } from 'esbuild';
import functionsPackage from '../functions/package.json';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');

/** The Functions runtime loads these packages itself, so they are installed and not bundled. */
const EXTERNAL_PACKAGES = ['firebase-admin', 'firebase-functions'] as const;

/**
 * Writes a directory that the Firebase CLI can deploy or emulate, since neither resolves npm
 * workspaces. Both paths are relative to the repository. The entry's default export holds the functions.
 */
export async function bundleFunctions(
  entryPath = 'functions/src/index.ts',
  outputDirectory = 'build/functions',
): Promise<void> {
  const outputPath = path.join(ROOT_DIRECTORY, outputDirectory);
  const packageManifest = {
    name: 'tidystamp-functions',
    private: true,
    main: 'index.js',
    engines: { node: '22' },
    dependencies: pick(functionsPackage.dependencies, EXTERNAL_PACKAGES),
  };

  await mkdir(outputPath, { recursive: true });
  await writeFile(path.join(outputPath, 'package.json'), JSON.stringify(packageManifest, null, 2));
  await build({
    stdin: {
      contents: `module.exports = require('./${entryPath}').default;`,
      resolveDir: ROOT_DIRECTORY,
    },
    absWorkingDir: ROOT_DIRECTORY,
    outfile: path.join(outputPath, packageManifest.main),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: [...EXTERNAL_PACKAGES],
    logLevel: 'warning',
  });
}
