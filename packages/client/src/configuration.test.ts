import { parseConfiguration } from './configuration';

const settings = {
  FIREBASE_API_KEY: 'key',
  FIREBASE_PROJECT_ID: 'project',
  FIREBASE_APP_ID: 'app',
};

test.each(Object.keys(settings))('fails with the name of the missing setting %s', (name) => {
  expect(() => parseConfiguration({ ...settings, [name]: '' })).toThrow(
    `Build setting ${name} is missing`,
  );
});

test('accepts a configuration without the optional settings', () => {
  expect(parseConfiguration(settings)).toEqual(settings);
});
