import { assertProductionSources } from './productionSources';

const productionPaths = ['/apps/manager/index.ts', '/node_modules/library/dev/index.js'];

test.each(['/dev/environment.ts', 'dev/functions/index.ts', '/packages/ui/src/testSupport/a.ts'])(
  'rejects a bundle that contains %s',
  (sourcePath) => {
    expect(() => assertProductionSources('app.hbc', [...productionPaths, sourcePath])).toThrow(
      sourcePath,
    );
  },
);

test('rejects an empty source list, which would prove nothing', () => {
  expect(() => assertProductionSources('app.hbc', [])).toThrow('lists no source');
});

test("accepts a library's own dev directory", () => {
  expect(() => assertProductionSources('app.hbc', productionPaths)).not.toThrow();
});
