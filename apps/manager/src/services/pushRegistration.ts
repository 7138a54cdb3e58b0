import AsyncStorage from '@react-native-async-storage/async-storage';
import type { CallFunction } from '@tidystamp/domain';
import { compact, uniq, without } from 'es-toolkit/array';
import { limitAsync } from 'es-toolkit/promise';
import { array, object, string, type InferType } from 'yup';

const STORAGE_KEY = 'pushTokens';

const storedTokensSchema = object({
  /** The token that the server may hold for the signed-in user. */
  activeToken: string().nullable().default(null),
  /** Tokens whose removal the server has not confirmed. */
  obsoleteTokens: array(string().required()).default([]),
}).json();

type StoredTokens = InferType<typeof storedTokensSchema>;

/** Users of one phone share its token, so a removal must never overlap a registration. */
const runExclusively = limitAsync((task: () => Promise<void>) => task(), 1);

async function readTokens(): Promise<StoredTokens> {
  const storedText = await AsyncStorage.getItem(STORAGE_KEY);
  return storedTokensSchema.validate(storedText).catch(() => storedTokensSchema.getDefault());
}

function writeTokens(tokens: StoredTokens): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(tokens));
}

async function replaceActiveToken(activeToken: string | null): Promise<StoredTokens> {
  const storedTokens = await readTokens();
  const obsoleteTokens = uniq(compact([...storedTokens.obsoleteTokens, storedTokens.activeToken]));
  await writeTokens({ activeToken, obsoleteTokens });
  return { activeToken, obsoleteTokens };
}

/**
 * Gives `pushToken` to the signed-in user, which takes it from any earlier user and so replaces a
 * pending removal. It is stored first, because a request can succeed and lose its response.
 */
export function registerPushToken(
  callFunction: CallFunction,
  pushToken: string,
  isOnServer: boolean,
): Promise<void> {
  return runExclusively(async () => {
    const { obsoleteTokens } = await replaceActiveToken(pushToken);
    if (!isOnServer) await callFunction('registerPushToken', { pushToken });
    await writeTokens({
      activeToken: pushToken,
      obsoleteTokens: without(obsoleteTokens, pushToken),
    });
  });
}

/** Needs no connection. `unregisterObsoleteTokens` then tells the server. */
export function markActiveTokenObsolete(): Promise<void> {
  return runExclusively(async () => {
    await replaceActiveToken(null);
  });
}

export function unregisterObsoleteTokens(callFunction: CallFunction): Promise<void> {
  return runExclusively(async () => {
    const { activeToken, obsoleteTokens } = await readTokens();
    for (const pushToken of obsoleteTokens) {
      await callFunction('unregisterPushToken', { pushToken });
    }
    await writeTokens({ activeToken, obsoleteTokens: [] });
  });
}
