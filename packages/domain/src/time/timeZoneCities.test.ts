import { getTimeZoneCity } from './timeZoneCities';

test.each([
  ['America/Mexico_City', 'en', 'Mexico City'],
  ['America/Mexico_City', 'es', 'Ciudad de México'],
  ['America/Argentina/Buenos_Aires', 'es', 'Buenos Aires'],
])('names %s in %s as %s', (timeZone, language, expectedName) => {
  expect(getTimeZoneCity(timeZone, language)).toBe(expectedName);
});
