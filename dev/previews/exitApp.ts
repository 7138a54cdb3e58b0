import type { Page } from '@playwright/test';

const LISTENER_REMOVAL_DURATION_MS = 400;

/**
 * Call it before a page of the manager app is closed or reloaded. The Firestore emulator keeps the
 * listeners of a page that is gone, and reruns their queries after every write.
 */
export async function exitApp(page: Page): Promise<void> {
  await page.evaluate(() => window.dispatchEvent(new Event('standIn:exit')));
  await page.waitForTimeout(LISTENER_REMOVAL_DURATION_MS);
}
