import { buildBaseName, createNameDeduplicator } from './fileNames';

test.each([
  ['<b>A & B</b>', 'Label - -b-A & B-b-'],
  ['=1+1', 'Label - =1+1'],
  ['Baño 2º 🚻', 'Label - Baño 2º 🚻'],
  ['Lobby/East', 'Label - Lobby-East'],
  ['../..\\Lobby', 'Label - ..-..-Lobby'],
  ['Bell\u0007room', 'Label - Bellroom'],
  ['Tower [B]\n2|3', 'Label - Tower -B- 2-3'],
])('the name %j becomes the file name %j', (name, expectedBaseName) => {
  expect(buildBaseName('Label', name)).toBe(expectedBaseName);
});

test('two names of 80 emoji fit in 255 bytes without a split character', () => {
  const fileName = `${buildBaseName('Etiqueta', '🚻'.repeat(80), '🏢'.repeat(80))}.pdf`;

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  expect(fileName).toMatch(/^Etiqueta - 🚻+ - 🏢+\.pdf$/u);
});

test('repeated names are numbered, ignoring case', () => {
  const names = ['Gym', 'Office', 'gym', 'Gym'].map(createNameDeduplicator());

  expect(names).toEqual(['Gym', 'Office', 'gym (2)', 'Gym (3)']);
});
