import { test as baseTest, expect } from '@playwright/test';
import { PROJECT_ID } from '../../../dev/environment';
import { requestFirestoreEmulator } from '../backend/emulatorProjects';

export { expect };

export const test = baseTest.extend({
  /** The emulator scans a whole collection for each query, so earlier records would slow a test. */
  emptyDatabase: [
    async ({ page }, runTest) => {
      await requestFirestoreEmulator('DELETE', `${PROJECT_ID}/databases/(default)/documents`);
      await runTest();
      // Unloading the app ends its listeners, which the emulator would otherwise keep evaluating.
      await page.unrouteAll({ behavior: 'ignoreErrors' });
      await page.context().setOffline(false);
      await page.goto('about:blank');
    },
    { auto: true },
  ],
  /** Fails the test when the app throws an uncaught error. */
  page: async ({ page }, runTest) => {
    const uncaughtErrors = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack));
    await runTest(page);
    expect(uncaughtErrors).toEqual([]);
  },
});

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

/** Screens lower in the navigation stack stay in the DOM, hidden. */
export function getVisibleText(scope, text) {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

/** Restarts the app without a network. Its own files still load, as they do on a phone. */
export async function restartOffline(page) {
  const { origin } = new URL(page.url());
  await page.route(`${origin}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  // Chromium treats a fulfilled document as public, and would block its requests to loopback.
  await page.context().grantPermissions(['local-network-access']);
  await page.context().setOffline(true);
  await page.goto(origin);
}

export function readStorage(page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

/** The query cache is written at most once a second. */
export async function waitUntilStored(page, text) {
  await expect.poll(() => readStorage(page)).toContain(text);
}
