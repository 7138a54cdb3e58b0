import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildTagUri } from '@tidystamp/domain';
import * as Linking from 'expo-linking';
import { setTimeout as delay } from 'node:timers/promises';
import { subscribeToPhoneLinks } from './phoneLinks';

jest.mock('expo-linking', () => ({
  getLinkingURL: jest.fn(),
  clearInitialURL: jest.fn(),
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digestStringAsync: async (algorithm, text) => require('node:crypto').hash(algorithm, text),
}));

const ACCESS_LINK = `tidystamp://join?member=${'A'.repeat(32)}`;

async function launchApp(url) {
  const onLink = jest.fn();
  Linking.getLinkingURL.mockReturnValue(url);
  subscribeToPhoneLinks(onLink);
  await delay(0);
  return onLink;
}

beforeEach(() => AsyncStorage.clear());

test('skips an access link that Android delivers again to the restored app', async () => {
  await launchApp(`${ACCESS_LINK}&openedAt=1`);
  await launchApp(`${ACCESS_LINK}&openedAt=2`);

  expect(await launchApp(`${ACCESS_LINK}&openedAt=1`)).not.toHaveBeenCalled();
});

test('delivers the same access link when the member opens it again', async () => {
  await launchApp(`${ACCESS_LINK}&openedAt=1`);

  expect(await launchApp(`${ACCESS_LINK}&openedAt=2`)).toHaveBeenCalledTimes(1);
});

test("delivers a tag's link at every launch", async () => {
  const tagUri = buildTagUri('A'.repeat(22));
  await launchApp(tagUri);

  expect(await launchApp(tagUri)).toHaveBeenCalledWith(tagUri);
});

test('delivers an access link when storage refuses the write', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));

  expect(await launchApp(ACCESS_LINK)).toHaveBeenCalledWith(ACCESS_LINK);
});
