import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSessionStore } from './sessionStore';

const authAccount = { uid: 'alex', email: 'alex@example.com' };

async function restoreAccount({ storedAccount, reportedAccount }) {
  await useSessionStore.setState({ authAccount: reportedAccount });
  await AsyncStorage.setItem('session', JSON.stringify({ state: { authAccount: storedAccount } }));
  await useSessionStore.persist.rehydrate();
  return useSessionStore.getState().authAccount;
}

test('uses the stored account until Auth reports one', async () => {
  expect(await restoreAccount({ storedAccount: authAccount })).toEqual(authAccount);
});

test('keeps a sign-out that Auth reported before the stored account was read', async () => {
  expect(await restoreAccount({ storedAccount: authAccount, reportedAccount: null })).toBeNull();
});

test('ignores a malformed stored account', async () => {
  expect(await restoreAccount({ storedAccount: { uid: 7 } })).toBeUndefined();
});
