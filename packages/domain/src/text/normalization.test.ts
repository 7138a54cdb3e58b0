import { getNameKey, matchesSearch } from './normalization';

test('name keys ignore case, repeated spaces and Unicode composition', () => {
  expect(getNameKey(' BAN\u0303O \u00A0 2 ')).toBe(getNameKey('Baño 2'));
});

test('search ignores accents and word order', () => {
  expect(matchesSearch('Baño principal', 'princ bano')).toBe(true);
});
