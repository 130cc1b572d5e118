import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './tests/support/browser/chromium';
import { TEST_TIME_ZONE } from './tests/support/testDefaults';

export default defineConfig({
  testMatch: '*.spec.ts',
  reporter: 'list',
  // The timeouts allow for a two-core machine that also runs the emulators.
  timeout: 300_000,
  expect: { timeout: 60_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: TEST_TIME_ZONE,
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
    launchOptions: getLaunchOptions(),
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e' },
    { name: 'screenshots', testDir: 'tests/screenshots', timeout: 900_000, fullyParallel: true },
  ],
});
