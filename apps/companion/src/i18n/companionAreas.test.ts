import { listPlaceholders } from '@tidystamp/ui/testSupport/listPlaceholders';
import { companionAreas } from './companionAreas';

test('every text has the same placeholders in both languages', () => {
  expect(listPlaceholders(companionAreas, 'es')).toEqual(listPlaceholders(companionAreas, 'en'));
});
