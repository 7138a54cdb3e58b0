import { defineConfig } from '@playwright/test';
import { PORTS } from './dev/environment';
import { getChromiumLaunchOptions } from './dev/previews/chromium';

export default defineConfig({
  outputDir: 'build/playwright',
  reporter: 'list',
  workers: '50%',
  fullyParallel: true,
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
    { name: 'e2e', testDir: 'test/e2e', grepInvert: /@exclusive/ },
    // These act on every test's organization, or occupy the Functions emulator for long.
    { name: 'exclusive', testDir: 'test/e2e', grep: /@exclusive/, workers: 1 },
    { name: 'screenshots', testDir: 'test/screenshots', timeout: 600_000 },
  ],
});
