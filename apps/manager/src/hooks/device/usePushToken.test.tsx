import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';
import { registerPushToken } from '../../services/pushRegistration';
import { advanceTime } from '../../testSupport/advanceTime';
import { renderScreen } from '../../testSupport/renderScreen';
import { usePushTokenRegistration, usePushTokenRelease } from './usePushToken';

const TOKEN = 'ios:first';

function SignedInProbe() {
  usePushTokenRegistration();
  return null;
}

function SignedOutProbe() {
  usePushTokenRelease(null);
  return null;
}

function renderProbe(Probe, user = {}) {
  const notifications = {
    getPermission: jest.fn(async () => 'granted'),
    subscribeToPushToken: jest.fn((_channelName, onToken) => onToken(TOKEN)),
    dismissAll: jest.fn(),
  };
  return { notifications, ...renderScreen(Probe, { user, deviceAdapters: { notifications } }) };
}

async function renderRegistered() {
  const view = renderProbe(SignedInProbe);
  await waitFor(() =>
    expect(view.callFunction).toHaveBeenCalledWith('registerPushToken', { pushToken: TOKEN }),
  );
  view.callFunction.mockClear();
  return view;
}

async function waitUntilStored(text) {
  await waitFor(async () => expect(await AsyncStorage.getItem('pushTokens')).toContain(text));
}

beforeEach(async () => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});

test('a refreshed token replaces the previous one', async () => {
  const { notifications, callFunction } = await renderRegistered();

  act(() => notifications.subscribeToPushToken.mock.lastCall[1]('ios:second'));

  await waitFor(() =>
    expect(callFunction.mock.calls).toEqual([
      ['registerPushToken', { pushToken: 'ios:second' }],
      ['unregisterPushToken', { pushToken: TOKEN }],
    ]),
  );
});

test("a permission revoked in the phone's settings removes the token", async () => {
  const { notifications, callFunction } = await renderRegistered();

  notifications.getPermission.mockResolvedValue('blocked');
  focusManager.setFocused(false);
  focusManager.setFocused(true);

  await waitFor(() =>
    expect(callFunction).toHaveBeenCalledWith('unregisterPushToken', { pushToken: TOKEN }),
  );
});

test('a token that the server already holds causes no request', async () => {
  const { callFunction } = renderProbe(SignedInProbe, { pushTokens: [TOKEN] });

  await waitUntilStored(TOKEN);

  expect(callFunction).not.toHaveBeenCalled();
});

test('an offline sign-out removes the token when the connection returns', async () => {
  await registerPushToken(jest.fn(), TOKEN, false);
  onlineManager.setOnline(false);
  const { callFunction } = renderProbe(SignedOutProbe);
  await waitUntilStored('"activeToken":null');

  act(() => onlineManager.setOnline(true));

  await waitFor(() =>
    expect(callFunction.mock.calls).toEqual([['unregisterPushToken', { pushToken: TOKEN }]]),
  );
});

test("a sign-out dismisses the account's delivered notifications", () => {
  expect(renderProbe(SignedOutProbe).notifications.dismissAll).toHaveBeenCalled();
});

test("registers again while the user's record does not show the token", async () => {
  const { callFunction } = await renderRegistered();

  await advanceTime(5_000);

  expect(callFunction).toHaveBeenCalledWith('registerPushToken', { pushToken: TOKEN });
});
