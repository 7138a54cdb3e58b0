import AsyncStorage from '@react-native-async-storage/async-storage';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { createFakeAuth, signInWithCustomToken } from '../testSupport/fakeAuth';
import storedItems from '../testSupport/storedItems.v1.json';
import { defineBackgroundUploadTask } from './backgroundUploadTask';

jest.mock('firebase/auth', () => require('../testSupport/fakeAuth'));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));

/** A headless launch: Auth has no user until its stored session has been read. */
async function runHeadlessTask(storedMemberId) {
  const auth = createFakeAuth(null);
  auth.authStateReady = () =>
    Promise.resolve().then(() => signInWithCustomToken(auth, storedMemberId));
  const callFunction = jest.fn(async () => ({ valid: true, rejectReason: null }));
  defineBackgroundUploadTask({
    firebaseClient: { auth, callFunction },
    deviceAdapters: { uploadStorage: AsyncStorage },
  });

  const [, runTask] = defineTask.mock.lastCall;
  return { result: await runTask(), callFunction };
}

beforeEach(async () => {
  const [[scanKey, storedScan]] = Object.entries(storedItems);
  await AsyncStorage.setItem(scanKey, JSON.stringify(storedScan));
});

test('registers the task that it defines', () => {
  defineBackgroundUploadTask({});

  expect(registerTaskAsync).toHaveBeenLastCalledWith(defineTask.mock.lastCall[0], {
    minimumInterval: 15,
  });
});

test('uploads a stored scan with no app rendered', async () => {
  const { result, callFunction } = await runHeadlessTask('rosa');

  expect(callFunction.mock.calls).toMatchObject([['submitScan', { memberId: 'rosa' }]]);
  expect(result).toBe(BackgroundTaskResult.Success);
});

test('uploads nothing while signed out', async () => {
  const { callFunction } = await runHeadlessTask(null);

  expect(callFunction).not.toHaveBeenCalled();
});
