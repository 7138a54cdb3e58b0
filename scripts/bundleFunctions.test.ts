import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { requestSchemas } from '@tidystamp/domain';
import { bundleFunctions } from './bundleFunctions';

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

test('the production bundle holds no module from dev/ or test/', async () => {
  const bundle = await readFile(BUNDLE_PATH, 'utf8');

  // esbuild precedes each module with a comment that holds its path.
  expect(bundle.match(/^\/\/ functions\/.*/gm)).not.toBeNull();
  expect(bundle.match(/^\/\/ (dev|test)\/.*/gm)).toBeNull();
});
