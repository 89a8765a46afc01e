import {defineConfig} from '@playwright/test';
import which from 'which';

export default defineConfig({
  globalSetup: './test/e2e/support/globalSetup.ts',
  fullyParallel: true,
  workers: '100%',
  // The report lists a test that needed its retry as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {
    viewport: {width: 390, height: 844},
    colorScheme: 'dark',
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    contextOptions: {reducedMotion: 'reduce'},
    launchOptions: {
      // The headless shell opens a browser context with less work.
      executablePath:
        process.env.CHROMIUM_PATH ??
        which.sync('chromium-headless-shell', {nothrow: true}) ??
        which.sync('chromium'),
    },
  },
  projects: [
    {
      name: 'e2e',
      testDir: 'test/e2e',
      testMatch: '*.spec.ts',
      grepInvert: /@secondary-scene/,
    },
    {
      name: 'accessibility',
      testDir: 'test/e2e',
      testMatch: 'accessibility.spec.ts',
    },
    {name: 'screenshots', testDir: 'test/screenshots', testMatch: '*.spec.ts'},
  ],
});
