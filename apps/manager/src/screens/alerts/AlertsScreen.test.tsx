import { focusManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { updateProfile } from '../../services/profile';
import { newYorkSite } from '../../testSupport/records';
import { renderScreen } from '../../testSupport/renderScreen';
import { pressButton, pressControl } from '../../testSupport/userActions';
import { AlertsScreen } from './AlertsScreen';

jest.mock('../../services/profile');

const missedSlot = {
  id: 'noon',
  siteId: newYorkSite.id,
  zoneId: 'lobby',
  zoneName: 'Lobby',
  dueStart: new Date('2027-01-08T12:00-05:00'),
  dueEnd: new Date('2027-01-08T14:00-05:00'),
  missedAt: new Date('2027-01-08T14:30-05:00'),
  acknowledgedBy: null,
};

function renderAlerts({ user, params, ...records } = {}) {
  return renderScreen(AlertsScreen, {
    user,
    params,
    records: { sites: [newYorkSite], slots: [missedSlot], ...records },
    deviceAdapters: { notifications: { getPermission: async () => 'blocked' } },
  });
}

async function waitUntilLoaded() {
  await screen.findByText('Expected 12:00 – 2:00 PM');
  await screen.findByLabelText('Open menu, 1 unread alert');
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2031-06-01T00:00Z') });
  updateProfile.mockClear();
  focusManager.setFocused(true);
});

test("marks alerts read with the server's time when the phone's clock is years ahead", async () => {
  renderAlerts();

  await waitUntilLoaded();

  expect(updateProfile.mock.lastCall[2]).toEqual({ alertsReadAt: missedSlot.missedAt });
});

test('leaves alerts unread while the app is in the background', async () => {
  focusManager.setFocused(false);
  renderAlerts();

  await waitUntilLoaded();

  expect(updateProfile).not.toHaveBeenCalled();
});

test('leaves alerts unread while the filter is on another site', async () => {
  renderAlerts({
    params: { siteId: 'harbor' },
    sites: [newYorkSite, { ...newYorkSite, id: 'harbor' }],
  });

  await waitUntilLoaded();

  expect(updateProfile).not.toHaveBeenCalled();
});

test('a supervisor cannot acknowledge', async () => {
  renderAlerts({ user: { role: 'supervisor', siteIds: [newYorkSite.id] } });

  await waitUntilLoaded();

  expect(screen.queryAllByRole('button', { name: /^Acknowledge/ })).toEqual([]);
});

test("a deleted site's alert is labelled and can still be acknowledged", async () => {
  const { callFunction } = renderAlerts({ sites: [{ ...newYorkSite, archived: true }] });
  await screen.findByText('Gym North (deleted)');

  await pressButton(/^Acknowledge Lobby/);
  await pressButton('Mark as acknowledged');

  expect(callFunction).toHaveBeenCalledWith('acknowledgeAlerts', {
    slotIds: ['noon'],
    missReason: null,
  });
});

test('a failed acknowledgement keeps the chosen reason', async () => {
  renderAlerts().callFunction.mockRejectedValue({ code: 'functions/internal' });
  await pressButton(/^Acknowledge Lobby/);
  await pressControl('radio', 'No access');

  await pressButton('Mark as acknowledged');

  expect(await screen.findByText(/We can't reach Tidystamp/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'No access' })).toBeChecked();
});

test('shows a failed load as an error', async () => {
  renderAlerts({ slots: new Error('listener failed') });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
