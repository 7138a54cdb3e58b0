import AsyncStorage from '@react-native-async-storage/async-storage';
import { delay } from 'es-toolkit/promise';
import {
  markActiveTokenObsolete,
  registerPushToken,
  unregisterObsoleteTokens,
} from './pushRegistration';

const TOKEN = 'ios:first';

let ownersByToken;

function createCaller(userId) {
  return async (name, { pushToken }) => {
    if (name === 'registerPushToken') ownersByToken.set(pushToken, userId);
    else ownersByToken.delete(pushToken);
  };
}

async function failRequest() {
  throw new Error('network unavailable');
}

async function signInAndOut() {
  await registerPushToken(createCaller('alex'), TOKEN, false);
  await markActiveTokenObsolete();
}

beforeEach(async () => {
  ownersByToken = new Map();
  await AsyncStorage.clear();
});

test('a removal that failed is sent by the next attempt', async () => {
  await signInAndOut();
  await expect(unregisterObsoleteTokens(failRequest)).rejects.toThrow();

  await unregisterObsoleteTokens(createCaller(null));

  expect(ownersByToken.size).toBe(0);
});

test("a pending removal leaves the next user's registration", async () => {
  await signInAndOut();
  await registerPushToken(createCaller('sam'), TOKEN, false);

  await unregisterObsoleteTokens(createCaller('sam'));

  expect(ownersByToken.get(TOKEN)).toBe('sam');
});

test("a slow removal finishes before the next user's registration", async () => {
  await signInAndOut();
  const callSlowly = (name, request) => delay(0).then(() => createCaller(null)(name, request));

  await Promise.all([
    unregisterObsoleteTokens(callSlowly),
    registerPushToken(createCaller('sam'), TOKEN, false),
  ]);

  expect(ownersByToken.get(TOKEN)).toBe('sam');
});

test("a removal stays pending when the next user's registration fails", async () => {
  await signInAndOut();
  await expect(registerPushToken(failRequest, TOKEN, false)).rejects.toThrow();

  await unregisterObsoleteTokens(createCaller('sam'));

  expect(ownersByToken.size).toBe(0);
});

test('a sign-out removes a registration whose response was lost', async () => {
  const loseResponse = (name, request) => createCaller('alex')(name, request).then(failRequest);
  await expect(registerPushToken(loseResponse, TOKEN, false)).rejects.toThrow();

  await markActiveTokenObsolete();
  await unregisterObsoleteTokens(createCaller(null));

  expect(ownersByToken.size).toBe(0);
});

test('unreadable storage does not prevent a registration', async () => {
  await AsyncStorage.setItem('pushTokens', '{"activeToken":');

  await registerPushToken(createCaller('alex'), TOKEN, false);

  expect(ownersByToken.get(TOKEN)).toBe('alex');
});
