import { defineConfig } from '@playwright/test';
import { PORTS } from './dev/environment';
import { getChromiumLaunchOptions } from './dev/previews/chromium';

export default defineConfig({
  outputDir: 'build/playwright',
  reporter: 'list',
  workers: '50%',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  webServer: { command: 'tsx dev/scripts/servePreviews.ts', port: PORTS.printService },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', grepInvert: /@exclusive/ },
    // These run the slot job with a future clock, which acts on every test's organization.
    { name: 'exclusive', testDir: 'test/e2e', grep: /@exclusive/, workers: 1 },
    { name: 'screenshots', testDir: 'test/screenshots', timeout: 600_000 },
  ],
});
