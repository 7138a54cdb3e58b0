import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../testSupport/renderScreen';
import { fillField, pressButton } from '../../testSupport/userActions';
import { SupervisorFormScreen } from './SupervisorFormScreen';
import { SupervisorsScreen } from './SupervisorsScreen';

jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'UTC' }] }));

const sam = {
  id: 'sam',
  role: 'supervisor',
  name: 'Sam Rivera',
  email: 'sam@example.com',
  siteIds: ['gym'],
};
const records = { users: [sam], sites: [{ id: 'gym', name: 'Gym North' }] };

function renderWithInvite(email = 'kim@example.com') {
  const invite = { inviteId: 'invite', email, siteIds: ['gym'], expiresAt: '2020-01-23T12:00:00Z' };
  return renderScreen(SupervisorsScreen, {
    records,
    callFunction: jest.fn().mockResolvedValue({ invites: [invite] }),
  });
}

beforeEach(() => jest.useFakeTimers());

test('marks an expired invite', async () => {
  renderWithInvite();

  expect(await screen.findByText('Expired Jan 23')).toBeOnTheScreen();
});

test("keeps an invite's email on one line", async () => {
  renderWithInvite();

  expect(await screen.findByText('kim@example.com')).toHaveProp('numberOfLines', 1);
});

test('omits the invite of a supervisor who has joined', async () => {
  renderWithInvite(sam.email);

  await screen.findByText('Sam Rivera');

  expect(screen.queryByText('Pending invitations')).toBeNull();
});

test('resends an invite with the same sites', async () => {
  const { callFunction } = renderWithInvite();

  await pressButton('kim@example.com');
  await pressButton('Resend invitation');

  expect(callFunction).toHaveBeenCalledWith('inviteSupervisor', {
    email: 'kim@example.com',
    siteIds: ['gym'],
  });
});

test('cancels an invite after a confirmation', async () => {
  const { callFunction } = renderWithInvite();

  await pressButton('kim@example.com');
  await pressButton('Withdraw invitation');
  await screen.findByText('Withdraw this invitation?');
  await pressButton('Withdraw invitation');

  expect(callFunction).toHaveBeenCalledWith('cancelSupervisorInvite', { inviteId: 'invite' });
});

test('refuses to invite someone who is already in the organization', async () => {
  const { callFunction } = renderScreen(SupervisorFormScreen, { records, params: {} });

  await fillField('Email', ' Sam@Example.com');
  await pressButton('Send invitation');

  expect(await screen.findByText('This person is already in your organization.')).toBeOnTheScreen();
  expect(callFunction).not.toHaveBeenCalled();
});
