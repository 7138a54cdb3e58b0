import { screen } from '@testing-library/react-native';
import { reauthenticateUser } from '../../services/authentication';
import { renderScreen } from '../../testSupport/renderScreen';
import { fillField, pressButton } from '../../testSupport/userActions';
import { DeleteAccountScreen } from './DeleteAccountScreen';

jest.mock('../../services/authentication');

function renderDeletion(user) {
  return renderScreen(DeleteAccountScreen, {
    user,
    records: {
      organizations: [{ id: 'brightside', name: "María's Cleaning", ownerUserId: 'alex' }],
    },
  });
}

async function submitDeletion(typedName) {
  await fillField('Organization name', typedName);
  await fillField('Password', 'a password');
  await pressButton('Delete forever');
}

beforeEach(() => jest.useFakeTimers());

test("deletes nothing when the typed name is not the organization's", async () => {
  const { callFunction } = renderDeletion();

  await submitDeletion('María');

  expect(await screen.findByText(/Type the organization's name/)).toBeOnTheScreen();
  expect(callFunction).not.toHaveBeenCalled();
});

test('accepts the name as a phone keyboard types it', async () => {
  const { callFunction } = renderDeletion();

  await submitDeletion('Maria’s cleaning ');

  expect(callFunction).toHaveBeenCalledWith('deleteAccount', {});
});

test('deletes nothing when the password is wrong', async () => {
  reauthenticateUser.mockRejectedValueOnce({ code: 'auth/invalid-credential' });
  const { callFunction } = renderDeletion();

  await submitDeletion("María's Cleaning");

  expect(await screen.findByText("That password isn't right.")).toBeOnTheScreen();
  expect(callFunction).not.toHaveBeenCalled();
});

test('offers the owner the full export', async () => {
  const { navigationActions } = renderDeletion();

  await pressButton('Export my records first');

  expect(navigationActions[0].payload.params).toEqual({
    screen: 'Reports',
    params: { isFullExport: true },
  });
});

test('states which dates the export covers', async () => {
  renderDeletion();

  expect(await screen.findByText(/scans of the last 366 days/)).toBeOnTheScreen();
});

test('asks a supervisor for the password only', async () => {
  renderDeletion({ id: 'sam', role: 'supervisor' });

  await screen.findByLabelText('Password');

  expect(screen.queryByLabelText('Organization name')).toBeNull();
});
