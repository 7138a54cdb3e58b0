import { screen } from '@testing-library/react-native';
import { NOW, site, supervisor, zone } from '../../testSupport/records';
import { renderScreen } from '../../testSupport/renderScreen';
import { fillField, pressButton } from '../../testSupport/userActions';
import { SitesScreen } from './SitesScreen';

const sites = [site, { ...site, id: 'cafe', name: 'Café Olivo', address: '310 Market Street' }];

async function searchSites(searchQuery) {
  renderScreen(SitesScreen, { records: { sites } });
  await pressButton('Search sites');
  await fillField('Search sites', searchQuery);
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));

test('prompts for the first site when there is none', async () => {
  renderScreen(SitesScreen);

  expect(await screen.findByText('Create your first site')).toBeOnTheScreen();
});

test('tells a supervisor without sites to ask the manager', async () => {
  renderScreen(SitesScreen, { user: { ...supervisor, siteIds: [] } });

  expect(await screen.findByText(/Ask your manager/)).toBeOnTheScreen();
});

test('shows a failed load as an error', async () => {
  renderScreen(SitesScreen, { records: { sites: new Error('listener failed') } });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('lists a site with its counts', async () => {
  renderScreen(SitesScreen, { records: { sites: [site], zones: [zone] } });

  expect(await screen.findByText('1 zone · 0 scans today')).toBeOnTheScreen();
});

test('shows failed counts as unavailable instead of zero', async () => {
  renderScreen(SitesScreen, { records: { sites: [site], slots: new Error('count failed') } });

  expect(await screen.findByText('Numbers not available')).toBeOnTheScreen();
  expect(
    await screen.findByText("We couldn't load today's numbers. Trying again…"),
  ).toBeOnTheScreen();
});

test.each(['cafe', 'market'])('the search for %j matches the name or the address', async (text) => {
  await searchSites(text);

  expect(screen.getByText('Café Olivo')).toBeOnTheScreen();
  expect(screen.queryByText('Gym North')).toBeNull();
});

test('Clear filters ends a search without results', async () => {
  await searchSites('airport');

  await pressButton('Clear filters');

  expect(await screen.findByText('Gym North')).toBeOnTheScreen();
});
