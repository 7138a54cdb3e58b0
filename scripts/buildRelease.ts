import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { bundleFunctions } from './bundleFunctions';
import { assertProductionSources, listEsbuildSources } from './productionSources';
import { runExpo } from './runExpo';

function printBundleSize(bundlePath: string): void {
  const megabytes = (statSync(bundlePath).size / 1e6).toFixed(1);
  console.log(`${megabytes} MB  ${path.relative('.', bundlePath)}`);
}

function buildApp(appName: string): void {
  const outputDirectory = path.resolve('build/release', appName);
  runExpo(`apps/${appName}`, ['export', '--source-maps', '--output-dir', outputDirectory]);

  for (const platform of ['android', 'ios']) {
    const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
    const bundleName = readdirSync(bundleDirectory).find((name) => name.endsWith('.hbc'));
    if (!bundleName) throw new Error(`${bundleDirectory} has no Hermes bundle`);

    const bundlePath = path.join(bundleDirectory, bundleName);
    assertProductionSources(
      bundlePath,
      JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources,
    );
    printBundleSize(bundlePath);
  }
}

async function buildFunctions(): Promise<void> {
  await bundleFunctions();
  const bundlePath = 'build/functions/index.js';
  assertProductionSources(bundlePath, listEsbuildSources(readFileSync(bundlePath, 'utf8')));
  printBundleSize(bundlePath);
}

buildApp('manager');
buildApp('companion');
void buildFunctions();
