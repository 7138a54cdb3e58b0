import { parseZoneList } from './parseZoneList';

const names = ['Lobby', '2nd floor', '101', 'Baño 2'];

function formatLines(formatLine) {
  return names.map((name, index) => formatLine(name, index + 1)).join('\n');
}

test.each([
  ['no markers', names.join('\n')],
  ['Windows line ends', `${names.join('\r\n')}\r\n`],
  ['carriage returns only', names.join('\r')],
  ['Unicode line separators', names.join('\u2028')],
  ['blank lines', `\n${names.join('\n \n\n')}\n\n`],
  ['indentation and repeated spaces', formatLines((name) => `  ${name.replace(' ', '   ')} `)],
  ['no-break spaces', formatLines((name) => name.replace(' ', '\u00A0'))],
  ['a byte order mark and decomposed accents', `\uFEFF${names.join('\n').normalize('NFD')}`],
  ['an empty last bullet', `${formatLines((name) => `- ${name}`)}\n- `],
  ['bold names from a chat', formatLines((name) => `* **${name}**`)],
  ['a code fence', ['```text', ...names, '```'].join('\n')],
  ['trailing commas', formatLines((name) => `${name},`)],
  ['spreadsheet cells beside empty ones', formatLines((name) => `\t${name}\t\t`)],
  ['quoted spreadsheet cells', names.map((name) => `"${name}"`).join('\r\n')],
  ['a line break inside a cell', 'Lobby\r\n"2nd\nfloor"\r\n101\r\nBaño 2\r\n'],
  ['an English column header', `Zone name\n${names.join('\n')}`],
  ['a Spanish heading', `Áreas:\n${names.join('\n')}`],
  ['letters', formatLines((name, number) => `${'abcd'[number - 1]}. ${name}`)],
  ['letters with a parenthesis', formatLines((name, number) => `${'abcd'[number - 1]}) ${name}`)],
])('reads a list with %s', (_description, listText) => {
  expect(parseZoneList(listText)).toEqual(names);
});

test.each(['- ', '* ', '• ', '•', '– ', '•\t', 'o\t', '\uF0B7\t', '☐ ', '- [ ] '])(
  'removes the bullet %j',
  (bullet) => {
    expect(parseZoneList(formatLines((name) => bullet + name))).toEqual(names);
  },
);

test.each(['#. ', '#) ', '(#) ', '#.- ', '#.\t', '0#. ', '# - ', '#: ', '#\t'])(
  'removes the numbering %j',
  (pattern) => {
    const listText = formatLines((name, number) => pattern.replace('#', number) + name);

    expect(parseZoneList(listText)).toEqual(names);
  },
);

test('removes numbering that has no space after it', () => {
  expect(parseZoneList('1.Lobby\n2)WC\n3.-cocina\n4.gym')).toEqual([
    'Lobby',
    'WC',
    'cocina',
    'gym',
  ]);
});

test.each([
  '2.01 Office',
  '1.er piso',
  '2.º piso',
  '2.B',
  '-1 Parking',
  '101. Office',
  '101 - Office',
  '3 East',
  "A. Smith's office",
  'Room "A"',
  'Zone 1',
])('keeps the name %j whole', (name) => {
  expect(parseZoneList(`${name}\nLobby`)).toEqual([name, 'Lobby']);
});

test('restores the quotes that a spreadsheet doubled', () => {
  expect(parseZoneList('"Room ""A"""')).toEqual(['Room "A"']);
});

test('finds no zone in blank text', () => {
  expect(parseZoneList(' \n\t\r\n')).toEqual([]);
});
