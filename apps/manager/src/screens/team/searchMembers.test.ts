import { searchMembers } from './searchMembers';

const members = [
  { name: 'Ana Núñez', phone: null, email: 'ana@example.com', status: 'disabled' },
  { name: 'Rosa Ortega', phone: '(202) 555-0142', email: null, status: 'active' },
];

function searchNames(searchQuery) {
  return searchMembers(members, searchQuery).map((member) => member.name);
}

test.each([
  ['nunez', ['Ana Núñez']],
  ['ANA@example', ['Ana Núñez']],
  ['555-0142', ['Rosa Ortega']],
  ['2025550142', ['Rosa Ortega']],
  ['null', []],
])('the query "%s" matches %j', (searchQuery, expectedNames) => {
  expect(searchNames(searchQuery)).toEqual(expectedNames);
});

test('lists disabled members last', () => {
  expect(searchNames('')).toEqual(['Rosa Ortega', 'Ana Núñez']);
});
