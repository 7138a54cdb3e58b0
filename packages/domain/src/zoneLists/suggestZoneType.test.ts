import { suggestZoneType } from './suggestZoneType';

test.each([
  ['Restroom 2', 'restroom'],
  ["Women's room", 'restroom'],
  ['BAÑOS piso 3', 'restroom'],
  ['Lobby WC', 'restroom'],
  ['Baño del vestíbulo', 'restroom'],
  ['Main entrance', 'lobby'],
  ['Recepción', 'lobby'],
  ["Men's locker room", 'locker_room'],
  ['Vestidores', 'locker_room'],
  ['Breakroom', 'break_room'],
  ['Sala de descanso', 'break_room'],
  ['3rd floor kitchenette', 'kitchen'],
  ['Cocina', 'kitchen'],
  ['Showcase', 'other'],
  ['Huerto urbano', 'other'],
  ['101', 'other'],
])('suggests for %j the type %s', (name, expectedType) => {
  expect(suggestZoneType(name)).toBe(expectedType);
});
