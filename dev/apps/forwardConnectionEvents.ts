/** In Chromium NetInfo listens to `navigator.connection`, which misses some of these events. */
export function forwardConnectionEvents(): void {
  const { connection } = navigator as { connection?: EventTarget };
  for (const eventName of ['online', 'offline']) {
    window.addEventListener(eventName, () => connection?.dispatchEvent(new Event('change')));
  }
}
