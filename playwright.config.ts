import { defineConfig } from '@playwright/test';
import { PORTS } from './dev/environment';
import { getChromiumLaunchOptions } from './dev/previews/chromium';

export default defineConfig({
  outputDir: 'build/playwright',
  reporter: 'list',
  // The emulator locks a whole collection for a query in a transaction, which stalls other tests.
  workers: 1,
  forbidOnly: true,
  timeout: 240_000,
  expect: { timeout: 45_000 },
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
  },
  webServer: { command: 'tsx dev/scripts/servePreviews.ts', port: PORTS.printService },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots', timeout: 600_000 },
  ],
});
