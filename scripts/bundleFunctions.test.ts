import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { requestSchemas } from '@tidystamp/domain';
import { bundleFunctions } from './bundleFunctions';
import { assertProductionSources, listEsbuildSources } from './productionSources';

const BUNDLE_PATH = path.resolve(__dirname, '../build/functions/index.js');

beforeAll(() => bundleFunctions());

test('the production bundle exports only the callables, the invite page and the slot job', () => {
  const expression = 'JSON.stringify(Object.keys(require(process.argv[1])))';

  const exportNames = JSON.parse(
    execFileSync(process.execPath, ['--print', expression, BUNDLE_PATH]),
  );

  expect(exportNames.sort()).toEqual(
    [...Object.keys(requestSchemas), 'serveInvitePage', 'runSlotJob'].sort(),
  );
});

test('the production bundle holds no development or test module', async () => {
  const sourcePaths = listEsbuildSources(await readFile(BUNDLE_PATH, 'utf8'));

  expect(sourcePaths).toContain('functions/src/index.ts');
  expect(() => assertProductionSources(BUNDLE_PATH, sourcePaths)).not.toThrow();
});
