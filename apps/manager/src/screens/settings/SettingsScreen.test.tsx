import { fireEventAsync, screen } from '@testing-library/react-native';
import { updateProfile } from '../../services/profile';
import { useConnectionStore } from '../../store/connectionStore';
import { renderScreen } from '../../testSupport/renderScreen';
import { pressButton } from '../../testSupport/userActions';
import { SettingsScreen } from './SettingsScreen';

jest.mock('../../services/profile');

beforeEach(() => {
  jest.useFakeTimers();
  updateProfile.mockReset();
  useConnectionStore.setState({ isServerReachable: true });
});

async function renderSettings({ permission = 'granted', ...options } = {}) {
  const notifications = {
    getPermission: async () => permission,
    requestPermission: jest.fn().mockResolvedValue('granted'),
  };
  renderScreen(SettingsScreen, {
    deviceAdapters: { notifications },
    records: { organizations: [{ id: 'brightside', name: 'Brightside Cleaning' }] },
    ...options,
  });
  await screen.findByText(/Brightside Cleaning/);
  return { notifications };
}

test('the switch turns alerts off', async () => {
  await renderSettings();

  await fireEventAsync.press(screen.getByRole('switch'));

  expect(updateProfile).toHaveBeenCalledWith(undefined, 'alex', { pushEnabled: false });
});

test('the switch writes nothing offline and explains why', async () => {
  useConnectionStore.setState({ isServerReachable: false });
  await renderSettings();

  await fireEventAsync.press(screen.getByRole('switch'));

  expect(updateProfile).not.toHaveBeenCalled();
  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
});

test('shows a write that timed out', async () => {
  updateProfile.mockRejectedValue({ code: 'deadline-exceeded' });
  await renderSettings();

  await fireEventAsync.press(screen.getByRole('switch'));

  expect(await screen.findByText(/We can't reach Tidystamp/)).toBeOnTheScreen();
});

test('asks again for a missing notification permission', async () => {
  const { notifications } = await renderSettings({ permission: 'requestable' });

  await pressButton('Allow notifications');

  expect(notifications.requestPermission).toHaveBeenCalled();
});

test('lists only the configured links', async () => {
  await renderSettings({ buildInfo: { privacyUrl: 'https://example.com/privacy' } });

  expect(screen.getByText('Privacy policy')).toBeOnTheScreen();
  expect(screen.queryByText('Contact support')).toBeNull();
});

test('a supervisor has no Supervisors row', async () => {
  await renderSettings({ user: { role: 'supervisor' } });

  expect(screen.queryByText('Supervisors')).toBeNull();
});
