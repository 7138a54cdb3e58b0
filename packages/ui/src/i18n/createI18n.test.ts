import { listPlaceholders } from '../testSupport/listPlaceholders';
import { commonAreas, createI18n } from './createI18n';

afterEach(() => jest.restoreAllMocks());

test('the common texts have the same placeholders in both languages', () => {
  expect(listPlaceholders(commonAreas, 'es')).toEqual(listPlaceholders(commonAreas, 'en'));
});

test('plurals work without Intl.PluralRules, which Hermes lacks', () => {
  jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });
  const { t } = createI18n('app', {}, 'es');

  expect([1, 2].map((count) => t('common:time.daysAgo', { count }))).toEqual([
    'hace 1 día',
    'hace 2 días',
  ]);
});
