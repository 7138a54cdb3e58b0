import { screen } from '@testing-library/react-native';
import { zone } from '../../testSupport/records';
import { renderScreen } from '../../testSupport/renderScreen';
import { fillField, pressButton, pressControl } from '../../testSupport/userActions';
import { ZoneFormScreen } from './ZoneFormScreen';

jest.mock('expo-crypto', () => require('node:crypto'));

async function saveWithName(name) {
  await fillField('Zone name', name);
  await pressButton('Save zone');
}

beforeEach(() => jest.useFakeTimers());

test('a new zone gets the type that its name suggests', async () => {
  const { callFunction } = renderScreen(ZoneFormScreen, { params: { siteId: 'gym' } });

  await saveWithName('Baño 2');

  expect(callFunction.mock.calls).toMatchObject([['saveZone', { type: 'restroom' }]]);
});

test('a chosen type overrides the suggestion', async () => {
  const { callFunction } = renderScreen(ZoneFormScreen, { params: { siteId: 'gym' } });
  await pressButton('Type: Other');
  await pressControl('radio', 'Other');

  await saveWithName('Kitchen storage');

  expect(callFunction.mock.calls).toMatchObject([['saveZone', { type: 'other' }]]);
});

test('a renamed zone keeps its id and type', async () => {
  const { callFunction } = renderScreen(ZoneFormScreen, {
    params: { siteId: 'gym', zoneId: 'lobby' },
    records: { zones: [zone] },
  });

  await saveWithName('Kitchen entrance');

  expect(callFunction.mock.calls).toMatchObject([['saveZone', { zoneId: 'lobby', type: 'lobby' }]]);
});

test('a name that is taken stays in the field, with the reason', async () => {
  const callFunction = jest.fn().mockRejectedValue({ details: { reason: 'zone_name_taken' } });
  renderScreen(ZoneFormScreen, { params: { siteId: 'gym' }, callFunction });

  await saveWithName('lobby');

  expect(await screen.findByText(/already has a zone with that name/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('lobby')).toBeOnTheScreen();
});
