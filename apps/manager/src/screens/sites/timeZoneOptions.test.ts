import { matchesSearch } from '@tidystamp/domain';
import { listTimeZoneOptions } from './timeZoneOptions';

test.each(['Europe/Madrid', 'Asia/Calcutta', 'America/Detroit', 'UTC', 'Etc/GMT+5'])(
  'offers the pinned time zone %s once, first',
  (timeZone) => {
    const values = listTimeZoneOptions([timeZone], 'en').map(({ value }) => value);

    expect(values.lastIndexOf(timeZone)).toBe(0);
  },
);

test('describes an alias with the offset and cities of its group', () => {
  expect(listTimeZoneOptions(['Asia/Calcutta'], 'en')[0].description).toMatch(
    /^UTC\+5:30 · .*Mumbai/,
  );
});

test("omits the label's own city from the description", () => {
  expect(listTimeZoneOptions(['America/Ciudad_Juarez'], 'en')[0].description).toBe('UTC−7');
});

test.each([
  ['houston', 'America/Chicago'],
  ['monterrey', 'America/Mexico_City'],
  ['nueva york', 'America/New_York'],
  ['espana', 'Europe/Madrid'],
])('the search for %j finds %s', (searchQuery, expectedTimeZone) => {
  const matches = listTimeZoneOptions([], 'en').filter(({ keywords }) =>
    matchesSearch(keywords, searchQuery),
  );

  expect(matches.map(({ value }) => value)).toContain(expectedTimeZone);
});
