import { parseZoneList } from './parseZoneList';
import { validateZoneNames } from './validateZoneNames';

function listErrors(listText, existingNames = []) {
  return validateZoneNames(parseZoneList(listText), existingNames).map(({ error }) => error);
}

test('marks every repetition of a name but the first, ignoring case and spaces', () => {
  expect(listErrors('Break room\nLobby\nbreak  ROOM')).toEqual([null, null, 'duplicate']);
});

test('marks a name that the site already has', () => {
  expect(listErrors('lobby\nKitchen', ['Lobby'])).toEqual(['already_exists', null]);
});

test('marks a name of more than 80 characters', () => {
  expect(listErrors(`${'a'.repeat(80)}\n${'b'.repeat(81)}`)).toEqual([null, 'too_long']);
});

test('marks a line copied from several columns', () => {
  expect(listErrors('Lobby\tGround floor')).toEqual(['multiple_columns']);
});
