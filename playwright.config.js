import { defineConfig } from '@playwright/test';
import { launchOptions } from './dev/launcher/browser.js';
import { addresses } from './test/support/addresses.js';

export default defineConfig({
  // The tests share one set of emulators, and each starts by emptying it.
  workers: 1,
  // Lets shards share out tests, not whole files.
  fullyParallel: true,
  outputDir: `test-results/${addresses.ports.app}`,
  retries: 0,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: { launchOptions: launchOptions(), actionTimeout: 30_000, screenshot: 'only-on-failure' },
  projects: [
    { name: 'journeys', testDir: 'e2e/journeys', testIgnore: 'accessibility.spec.js' },
    // Last, because the emulator keeps the listeners of every page that it opens, and slows.
    { name: 'accessibility', testDir: 'e2e/journeys', testMatch: 'accessibility.spec.js' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 600_000 },
  ],
});
