import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../testSupport/renderScreen';
import { SitesScreen } from './SitesScreen';

test('prompts for the first site when there is none', async () => {
  renderScreen(SitesScreen);

  expect(await screen.findByText('Create your first site')).toBeOnTheScreen();
});

test('shows a failed load as an error', async () => {
  renderScreen(SitesScreen, { records: { sites: new Error('listener failed') } });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
