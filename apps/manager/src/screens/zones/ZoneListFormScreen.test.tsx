import { fireEventAsync, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { zone } from '../../testSupport/records';
import { renderScreen } from '../../testSupport/renderScreen';
import { fillField, pressButton } from '../../testSupport/userActions';
import { ZoneListFormScreen } from './ZoneListFormScreen';

jest.mock('expo-crypto', () => require('node:crypto'));

async function enterList(listText, callFunction = jest.fn()) {
  renderScreen(ZoneListFormScreen, {
    params: { siteId: 'gym' },
    records: { zones: [zone] },
    callFunction,
  });
  await fillField('Zone names, one per line', zone.name);
  await screen.findByText('This site already has this zone.');
  await fillField('Zone names, one per line', listText);
  return callFunction;
}

beforeEach(() => jest.useFakeTimers());

test('saves a pasted list in one request, with suggested and changed types', async () => {
  const callFunction = await enterList('1. Cocina\r\n\r\n2. 101\r\n');
  await pressButton(/101/);
  await fireEventAsync.press(await screen.findByRole('radio', { name: 'Break room' }));

  await pressButton('Add 2 zones');

  const zones = [
    { name: 'Cocina', type: 'kitchen' },
    { name: '101', type: 'break_room' },
  ];
  expect(callFunction.mock.calls).toMatchObject([['createZones', { siteId: 'gym', zones }]]);
});

test.each([
  ['collides with an existing name', 'Kitchen\nlobby', /"lobby": This site already has this zone/],
  ['repeats a name', 'Kitchen\nkitchen', /"kitchen": This name is repeated/],
  [
    'passes the zone limit',
    range(500).join('\n'),
    /at most 500 zones, and this list would make 501/,
  ],
  ['is blank', '\n', /Enter at least one zone name/],
])('a list that %s creates nothing and says why', async (_description, listText, message) => {
  const callFunction = await enterList(listText);

  await pressButton(/^Add (\d+ )?zones$/);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(callFunction).not.toHaveBeenCalled();
});

test('removing the marked lines keeps the others', async () => {
  await enterList('Lobby\nKitchen\nkitchen\nGym');

  await pressButton('Remove 2 marked lines');

  expect(screen.getByLabelText('Zone names, one per line').props.value).toBe('Kitchen\nGym');
});

test('a retry after a failure repeats the same zone ids', async () => {
  const callFunction = jest.fn().mockRejectedValueOnce({ code: 'functions/internal' });
  await enterList('Kitchen\nGym', callFunction);

  await pressButton('Add 2 zones');
  await pressButton('Add 2 zones');

  expect(callFunction).toHaveBeenNthCalledWith(2, ...callFunction.mock.calls[0]);
});
