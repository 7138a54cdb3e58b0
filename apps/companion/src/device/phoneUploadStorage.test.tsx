import AsyncStorage from '@react-native-async-storage/async-storage';
import { Storage } from 'expo-sqlite/kv-store';
import { readItems, writeItem } from '../services/uploads/itemStorage';
import { createMemoryStorage } from '../testSupport/createTestPhone';
import storedItemsV1 from '../testSupport/storedItems.v1.json';
import { phoneUploadStorage } from './phoneUploadStorage';

jest.mock('expo-sqlite/kv-store', () => ({ Storage: {} }));

const expectedItems = Object.values(storedItemsV1).map(({ item }) => item);

async function listItems() {
  return (await readItems(phoneUploadStorage, 'rosa')).items;
}

beforeEach(async () => {
  Object.assign(Storage, createMemoryStorage(new Map()));
  await AsyncStorage.clear();
});

test("an item outlives the deletion of AsyncStorage's database", async () => {
  await writeItem(phoneUploadStorage, expectedItems[0]);

  await AsyncStorage.clear();

  expect(await listItems()).toEqual([expectedItems[0]]);
});

test('an item is read while AsyncStorage fails', async () => {
  await writeItem(phoneUploadStorage, expectedItems[0]);

  AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('disk is full'));

  expect(await listItems()).toEqual([expectedItems[0]]);
});

describe('the items of version 1.0.0', () => {
  beforeEach(() =>
    AsyncStorage.multiSet(
      Object.entries(storedItemsV1).map(([key, value]) => [key, JSON.stringify(value)]),
    ),
  );

  test('are read whole', async () => {
    expect(await listItems()).toEqual(expectedItems);
  });

  test('leave AsyncStorage, and its other values stay', async () => {
    await AsyncStorage.setItem('session', '{}');

    await listItems();

    expect(await AsyncStorage.getAllKeys()).toEqual(['session']);
  });

  test('are read whole after a migration that failed', async () => {
    Storage.setItem.mockRejectedValueOnce(new Error('disk is full'));
    expect(await listItems()).toEqual([]);

    expect(await listItems()).toEqual(expectedItems);
  });
});
