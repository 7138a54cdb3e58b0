import { screen } from '@testing-library/react-native';
import { site } from '../../testSupport/records';
import { renderScreen } from '../../testSupport/renderScreen';
import { fillField, pressButton } from '../../testSupport/userActions';
import { SiteFormScreen } from './SiteFormScreen';

jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Asia/Calcutta' }] }));

function renderEditForm(options) {
  return renderScreen(SiteFormScreen, {
    params: { siteId: 'gym' },
    records: { sites: [site] },
    ...options,
  });
}

beforeEach(() => jest.useFakeTimers());

test("a new site has the device's time zone, also when that is an alias", async () => {
  renderScreen(SiteFormScreen, { params: {} });

  expect(await screen.findByRole('button', { name: 'Time zone: Calcutta' })).toBeOnTheScreen();
});

test("an edit keeps the site's id and other fields", async () => {
  const { callFunction } = renderEditForm();

  await fillField('Site name', ' Gym South ');
  await pressButton('Save site');

  expect(callFunction).toHaveBeenCalledWith('saveSite', {
    siteId: 'gym',
    name: 'Gym South',
    address: site.address,
    timeZone: 'UTC',
  });
});

test('cancelling the confirmation deletes nothing', async () => {
  const { callFunction } = renderEditForm();

  await pressButton('Delete site');
  await pressButton('Cancel');

  expect(callFunction).not.toHaveBeenCalled();
});

test('a failed deletion says why', async () => {
  renderEditForm({ callFunction: jest.fn().mockRejectedValue({ code: 'functions/internal' }) });

  await pressButton('Delete site');
  await pressButton('Delete site');

  expect(await screen.findByText(/We can't reach Tidystamp/)).toBeOnTheScreen();
});
