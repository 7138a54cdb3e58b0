import AsyncStorage from '@react-native-async-storage/async-storage';
import { reportError } from '@tidystamp/client';
import { parseInviteLink } from '@tidystamp/domain';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import * as Linking from 'expo-linking';

/**
 * Android delivers the launching link again when it restores a killed app, which would undo a
 * sign-out. The invite page adds the time to each URL that it opens, so an equal URL is a repeat.
 */
async function recordLaunchLink(url: string): Promise<{ isRepeat: boolean }> {
  if (parseInviteLink(url, 'member').status !== 'complete') return { isRepeat: false };
  try {
    const storageKey = `launchLink:${await digestStringAsync(CryptoDigestAlgorithm.SHA256, url)}`;
    if ((await AsyncStorage.getItem(storageKey)) !== null) return { isRepeat: true };
    await AsyncStorage.setItem(storageKey, 'delivered');
  } catch (error) {
    reportError(error);
  }
  return { isRepeat: false };
}

export function subscribeToPhoneLinks(onLink: (url: string) => void): () => void {
  const launchUrl = Linking.getLinkingURL();
  // expo-linking caches the latest link, and would return it to the next subscriber too.
  Linking.clearInitialURL();
  if (launchUrl !== null) {
    void recordLaunchLink(launchUrl).then(({ isRepeat }) => {
      if (!isRepeat) onLink(launchUrl);
    });
  }

  const subscription = Linking.addEventListener('url', ({ url }) => {
    Linking.clearInitialURL();
    onLink(url);
  });
  return () => subscription.remove();
}
