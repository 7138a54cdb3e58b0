import { waitFor } from '@testing-library/react-native';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import { phoneNotifications } from './phoneNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: jest.requireActual('expo-notifications/build/NotificationChannelManager.types')
    .AndroidImportance,
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  addPushTokenListener: jest.fn(() => ({ remove() {} })),
  clearLastNotificationResponse: () => (mockLastResponse = null),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: () => mockLastResponse,
  getNotificationChannelAsync: jest.fn(async () => null),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => mockCalls.push('requestPermission')),
  setNotificationChannelAsync: jest.fn(async (channelId) =>
    mockCalls.push(`createChannel ${channelId}`),
  ),
  setNotificationHandler: jest.fn(),
}));

let mockLastResponse;
let mockCalls;

const pushData = { type: 'missed', siteId: 'gym' };

function buildResponse(contentData, triggerFields) {
  const request = { content: { data: contentData }, trigger: { type: 'push', ...triggerFields } };
  return { notification: { request } };
}

/** The native module stores a response before it emits it. */
function emitResponse(response) {
  mockLastResponse = response;
  ExpoNotifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);
}

function collectTaps() {
  const taps = [];
  phoneNotifications.subscribeToTaps((data) => taps.push(data));
  return taps;
}

function collectTokens() {
  const tokens = [];
  phoneNotifications.subscribeToPushToken('Alerts', (pushToken) => tokens.push(pushToken));
  return tokens;
}

beforeEach(() => {
  jest.clearAllMocks();
  mockLastResponse = null;
  mockCalls = [];
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'requestable'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('maps the permission %j to %s', async (permissionStatus, expectedPermission) => {
  ExpoNotifications.getPermissionsAsync.mockResolvedValue(permissionStatus);

  expect(await phoneNotifications.getPermission()).toBe(expectedPermission);
});

test('a channel that is turned off blocks notifications on Android', async () => {
  const importance = ExpoNotifications.AndroidImportance.NONE;
  ExpoNotifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  ExpoNotifications.getNotificationChannelAsync.mockResolvedValueOnce({ importance });

  expect(await phoneNotifications.getPermission()).toBe(
    Platform.select({ android: 'blocked', ios: 'granted' }),
  );
});

test('creates the Android channel before it requests the permission', async () => {
  await phoneNotifications.requestPermission('Alerts');

  expect(mockCalls).toEqual(
    Platform.select({
      android: ['createChannel alerts', 'requestPermission'],
      ios: ['requestPermission'],
    }),
  );
});

test('emits the device token with its platform prefix', async () => {
  ExpoNotifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'a1' });

  const tokens = collectTokens();

  await waitFor(() => expect(tokens).toEqual([`${Platform.OS}:a1`]));
});

test('emits a later token after the first request failed', async () => {
  ExpoNotifications.getDevicePushTokenAsync.mockRejectedValue(new Error('E_REGISTRATION_FAILED'));
  const tokens = collectTokens();
  await waitFor(() => expect(ExpoNotifications.getDevicePushTokenAsync).toHaveBeenCalled());

  ExpoNotifications.addPushTokenListener.mock.lastCall[0]({ type: Platform.OS, data: 'b2' });

  expect(tokens).toEqual([`${Platform.OS}:b2`]);
});

test.each([
  ['the data of an FCM message', buildResponse(pushData, { remoteMessage: { data: pushData } })],
  [
    'the body key of an APNs payload',
    buildResponse(pushData, { payload: { aps: {}, body: pushData } }),
  ],
  ['the keys beside aps', buildResponse(null, { payload: { aps: {}, ...pushData } })],
])('a tap emits %s', (_description, response) => {
  const taps = collectTaps();

  emitResponse(response);

  expect(taps).toMatchObject([pushData]);
});

test('emits the tap that launched the app', () => {
  mockLastResponse = buildResponse(pushData);

  expect(collectTaps()).toEqual([pushData]);
});

test('does not emit a handled tap to the next subscriber', () => {
  collectTaps();
  emitResponse(buildResponse(pushData));

  expect(collectTaps()).toEqual([]);
});
