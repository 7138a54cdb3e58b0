/**
 * A browser cannot open the app's scheme, so the preview takes links in its own URL:
 * `#member=<inviteCode>`, or `#` followed by any `tidystamp://` link.
 */
export function subscribeToBrowserLinks(onLink: (url: string) => void): () => void {
  function deliverLink(): void {
    const { hash, href, pathname, search } = window.location;
    if (hash === '' && search === '') return;
    window.history.replaceState(null, '', pathname);
    onLink(hash.startsWith('#tidystamp://') ? hash.slice(1) : href);
  }

  deliverLink();
  window.addEventListener('hashchange', deliverLink);
  return () => window.removeEventListener('hashchange', deliverLink);
}
