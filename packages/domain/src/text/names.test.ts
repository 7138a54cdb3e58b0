import { getInitials, sortByName } from './names';

test('names sort with numbers in numeric order', () => {
  const zones = sortByName([{ name: 'Restroom 10' }, { name: 'restroom 2' }]);

  expect(zones.map((zone) => zone.name)).toEqual(['restroom 2', 'Restroom 10']);
});

test('initials keep a surrogate pair whole', () => {
  expect(getInitials('🚻 rosa ortega')).toBe('🚻R');
});

test('initials skip the particles of a Spanish name', () => {
  expect(getInitials('María de los Ángeles')).toBe('MÁ');
});
