import { act, renderHook } from '@testing-library/react-native';
import { createUiWrapper } from '@tidystamp/ui/testSupport/renderWithUi';
import { addEventListener, getInitialURL } from 'expo-linking';
import { useOpenedInvite } from './useOpenedInvite';

jest.mock('expo-linking', () => ({
  getInitialURL: jest.fn(),
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const inviteCode = 'a'.repeat(32);
const inviteUrl = `tidystamp-manager://join?supervisor=${inviteCode}`;

async function launchWithUrl(url) {
  getInitialURL.mockResolvedValue(url);
  const { result } = renderHook(useOpenedInvite, { wrapper: createUiWrapper() });
  await act(getInitialURL);
  return result;
}

function emitUrl(url) {
  const [, listener] = addEventListener.mock.lastCall;
  act(() => void listener({ url }));
}

test('reads the invite from the link that launched the app', async () => {
  const result = await launchWithUrl(inviteUrl);

  expect(result.current.openedInvite).toEqual({ status: 'complete', inviteCode });
});

test('reads the invite from a link opened while the app runs', async () => {
  const result = await launchWithUrl(null);

  emitUrl(inviteUrl);

  expect(result.current.openedInvite).toEqual({ status: 'complete', inviteCode });
});

test('opens a dismissed invite again for the same link', async () => {
  const result = await launchWithUrl(inviteUrl);
  act(result.current.dismissInvite);

  emitUrl(inviteUrl);

  expect(result.current.openedInvite).toEqual({ status: 'complete', inviteCode });
});

test('ignores a link without an invite', async () => {
  const result = await launchWithUrl('tidystamp-manager://');

  expect(result.current.openedInvite).toBeNull();
});
