import { screen, waitFor } from '@testing-library/react-native';
import { useSessionStore } from '../../store/sessionStore';
import { renderScreen } from '../../testSupport/renderScreen';
import { fillField, pressButton } from '../../testSupport/userActions';
import { JoinScreen } from './JoinScreen';

const inviteCode = 'a'.repeat(32);
const invite = { organizationName: 'Brightside Cleaning', email: 'sam@example.com' };

function renderJoin({
  signedInEmail,
  openedInvite = { status: 'complete', inviteCode },
  callFunction = jest.fn().mockResolvedValue(invite),
}) {
  useSessionStore.setState({
    authAccount: signedInEmail ? { uid: 'uid', email: signedInEmail } : null,
  });
  const onClose = jest.fn();
  renderScreen(() => <JoinScreen openedInvite={openedInvite} onClose={onClose} />, {
    callFunction,
  });
  return { callFunction, onClose };
}

beforeEach(() => jest.useFakeTimers());

test.each([
  ['invite_expired', /This link has expired/],
  ['invite_revoked', /This link was canceled/],
  ['invite_already_used', /already used. Sign in/],
])('explains %s', async (reason, expectedText) => {
  renderJoin({ callFunction: jest.fn().mockRejectedValue({ details: { reason } }) });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('explains an incomplete link', async () => {
  renderJoin({ openedInvite: { status: 'incomplete' } });

  expect(await screen.findByText(/Part of the link was cut off/)).toBeOnTheScreen();
});

test('retries the lookup after a network failure', async () => {
  const callFunction = jest
    .fn()
    .mockRejectedValueOnce({ code: 'functions/internal' })
    .mockResolvedValue(invite);
  renderJoin({ callFunction });

  await pressButton('Try again');

  expect(await screen.findByText('Join Brightside Cleaning')).toBeOnTheScreen();
});

test('asks an account with another email to sign out', async () => {
  renderJoin({ signedInEmail: 'alex@example.com' });

  expect(await screen.findByRole('button', { name: 'Sign out and continue' })).toBeOnTheScreen();
});

test('the invited account joins without a password when it is signed in', async () => {
  const { callFunction } = renderJoin({ signedInEmail: invite.email });

  await fillField('Your name', 'Sam Rivera');
  await pressButton('Join');

  expect(callFunction).toHaveBeenCalledWith('acceptSupervisorInvite', {
    inviteCode,
    name: 'Sam Rivera',
    language: 'en',
  });
});

test('explains that the email already belongs to an organization', async () => {
  const callFunction = jest
    .fn()
    .mockResolvedValueOnce(invite)
    .mockRejectedValue({ details: { reason: 'already_in_organization' } });
  renderJoin({ signedInEmail: invite.email, callFunction });

  await fillField('Your name', 'Sam Rivera');
  await pressButton('Join');

  expect(await screen.findByText(/already belongs to an organization/)).toBeOnTheScreen();
});

test('closes when a signed-in user opens a used invite', async () => {
  const callFunction = jest.fn().mockRejectedValue({ details: { reason: 'invite_already_used' } });

  const { onClose } = renderJoin({ signedInEmail: invite.email, callFunction });

  await waitFor(() => expect(onClose).toHaveBeenCalled());
});

test('asks before closing with a typed name', async () => {
  const { onClose } = renderJoin({});

  await fillField('Your name', 'Sam');
  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});
