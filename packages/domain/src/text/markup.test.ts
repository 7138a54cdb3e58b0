import { escapeMarkup } from './markup';

test('escapeMarkup escapes tags and quotes', () => {
  expect(escapeMarkup('<b>"A" & B</b>')).toBe('&lt;b&gt;&quot;A&quot; &amp; B&lt;/b&gt;');
});

test('escapeMarkup removes only the characters that XML forbids', () => {
  expect(escapeMarkup('Baño\u0007 2º 🚻\uD800')).toBe('Baño 2º 🚻');
});
