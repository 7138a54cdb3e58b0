import * as Linking from 'expo-linking';

export function subscribeToPhoneLinks(onLink: (url: string) => void): () => void {
  function deliverLink(url: string | null): void {
    if (url === null) return;
    // expo-linking caches the latest link, and would return it to the next subscriber too.
    Linking.clearInitialURL();
    onLink(url);
  }

  deliverLink(Linking.getLinkingURL());
  const subscription = Linking.addEventListener('url', ({ url }) => deliverLink(url));
  return () => subscription.remove();
}
