import { listPlaceholders } from '@tidystamp/ui/testSupport/listPlaceholders';
import { managerAreas } from './managerAreas';

test('every text has the same placeholders in both languages', () => {
  expect(listPlaceholders(managerAreas, 'es')).toEqual(listPlaceholders(managerAreas, 'en'));
});
