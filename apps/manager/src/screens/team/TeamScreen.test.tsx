import { screen } from '@testing-library/react-native';
import { subMinutes } from 'date-fns/subMinutes';
import { NOW } from '../../testSupport/records';
import { renderScreen } from '../../testSupport/renderScreen';
import { fillField } from '../../testSupport/userActions';
import { TeamScreen } from './TeamScreen';

const members = [
  { id: 'dan', name: 'Dan Weber', status: 'invited', lastScanAt: null },
  { id: 'rosa', name: 'Rosa Ortega', status: 'active', lastScanAt: subMinutes(NOW, 190) },
];

beforeEach(() => jest.useFakeTimers({ now: NOW }));

test("a row shows the member's status and last scan", async () => {
  renderScreen(TeamScreen, { records: { members } });

  expect(await screen.findByRole('button', { name: 'Rosa Ortega' })).toHaveTextContent(
    /Active.*Last scan 3 h ago/,
  );
});

test('a search hides the other members', async () => {
  renderScreen(TeamScreen, { records: { members } });

  await fillField('Search team', 'rosa');

  expect(screen.getByText('Rosa Ortega')).toBeOnTheScreen();
  expect(screen.queryByText('Dan Weber')).toBeNull();
});

test('a supervisor has no add button', async () => {
  renderScreen(TeamScreen, { records: { members }, user: { role: 'supervisor' } });

  await screen.findByText('Rosa Ortega');

  expect(screen.queryByRole('button', { name: 'Add member' })).toBeNull();
});

test('shows a failed load as an error', async () => {
  renderScreen(TeamScreen, { records: { members: new Error('listener failed') } });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
