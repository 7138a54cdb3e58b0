import { escapeMarkup } from './markup';
import { getInitials, sortByName } from './names';
import { getNameKey, matchesSearch } from './normalization';

test('name keys ignore case, repeated spaces and Unicode composition', () => {
  expect(getNameKey(' BAN\u0303O \u00A0 2 ')).toBe(getNameKey('Baño 2'));
});

test('search ignores accents and word order', () => {
  expect(matchesSearch('Baño principal', 'princ bano')).toBe(true);
});

test('names sort with numbers in numeric order', () => {
  const zones = sortByName([{ name: 'Restroom 10' }, { name: 'restroom 2' }]);

  expect(zones.map((zone) => zone.name)).toEqual(['restroom 2', 'Restroom 10']);
});

test('initials keep a surrogate pair whole', () => {
  expect(getInitials('🚻 rosa ortega')).toBe('🚻R');
});

test('escapeMarkup escapes tags and quotes', () => {
  expect(escapeMarkup('<b>"A" & B</b>')).toBe('&lt;b&gt;&quot;A&quot; &amp; B&lt;/b&gt;');
});

test('escapeMarkup removes only the characters that XML forbids', () => {
  expect(escapeMarkup('Baño\u0007 2º 🚻\uD800')).toBe('Baño 2º 🚻');
});
