import { act, render, screen } from '@testing-library/react-native';
import { addEventListener } from 'expo-linking';
import { App } from './App';
import { fillField, pressButton } from './testSupport/userActions';

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
}));
jest.mock('expo-linking', () => ({
  getInitialURL: async () => null,
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
}));
jest.mock('./services/authentication', () => ({
  subscribeToAuthAccount: (_auth, onChange) => onChange(null),
}));

const INVITE_URL = `tidystamp-manager://join?supervisor=${'a'.repeat(32)}`;
const invite = { organizationName: 'Brightside Cleaning', email: 'sam@example.com' };

beforeEach(() => jest.useFakeTimers());

async function openCreateAccountForm() {
  render(
    <App
      firebaseClient={{ callFunction: async () => invite }}
      deviceAdapters={{
        notifications: { dismissAll: jest.fn() },
        documents: { deleteSharedFiles: jest.fn() },
      }}
    />,
  );
  await pressButton('Create account');
}

function openInviteLink() {
  const [, listener] = addEventListener.mock.lastCall;
  return act(async () => void listener({ url: INVITE_URL }));
}

test('an invite link replaces an unedited form without a question', async () => {
  await openCreateAccountForm();

  await openInviteLink();

  expect(await screen.findByRole('button', { name: 'Join' })).toBeOnTheScreen();
});

test('an invite link keeps an edited form when the user declines to discard it', async () => {
  await openCreateAccountForm();
  await fillField('Your name', 'Sam');

  await openInviteLink();
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Sam');
});

test('an invite link opens Join when the user discards an edited form', async () => {
  await openCreateAccountForm();
  await fillField('Your name', 'Sam');

  await openInviteLink();
  await pressButton('Discard');

  expect(await screen.findByRole('button', { name: 'Join' })).toBeOnTheScreen();
});
