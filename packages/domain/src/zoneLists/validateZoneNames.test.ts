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

test.each(['Lobby\tGround floor', 'Lobby,Ground floor', 'Lobby;1', '"Lobby","Ground floor"'])(
  'marks the columns in %j',
  (line) => {
    expect(listErrors(line)).toEqual(['multiple_columns']);
  },
);

test('marks a list that is typed on one line', () => {
  expect(listErrors('Lobby, Kitchen, Gym')).toEqual(['multiple_names']);
});

test('accepts commas inside the names of a list', () => {
  expect(listErrors('Restroom, 2nd floor\nOffices 1,2,3')).toEqual([null, null]);
});

test.each(['Ground floor:', '## Ground floor'])('marks the heading %j', (heading) => {
  expect(listErrors(`${heading}\n#4 Lobby`)).toEqual(['heading', null]);
});

test('marks a column header below a title', () => {
  expect(listErrors('Gym North\n\nZone name\nLobby')).toEqual([null, 'heading', null]);
});
