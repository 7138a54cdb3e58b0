import { test as baseTest, expect } from '@playwright/test';
import { clearDatabase } from '../../../dev/backend/emulatorApi';
import { exitApp } from '../../../dev/previews/exitApp';

export { expect };

async function unloadApp(page) {
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.context().setOffline(false);
  await exitApp(page);
}

export const test = baseTest.extend({
  /** Starts on an empty database, and fails the test when the app throws an uncaught error. */
  isolatedApp: [
    async ({ page }, runTest) => {
      // The emulator scans a whole collection for each query, so earlier records would slow the test.
      await clearDatabase();
      const uncaughtErrors = [];
      const recordError = (error) => uncaughtErrors.push(error.stack);

      page.on('pageerror', recordError);
      await runTest();
      page.off('pageerror', recordError);

      await unloadApp(page);
      expect(uncaughtErrors).toEqual([]);
    },
    // An automatic fixture runs before a beforeEach hook creates its records.
    { auto: true },
  ],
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
