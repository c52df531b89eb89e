import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions } from './support/chromium';

/** A test runs at a phone's width. One tagged @desktop runs wide instead, and checks 1 to 5 at both, as do all with SCREENSHOTS. */
export default defineConfig({
  testDir: 'browser',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    launchOptions: chromiumLaunchOptions,
    // Installing it costs each test a second. The tests that reload with no network turn it on.
    serviceWorkers: 'block',
    locale: 'es-CL',
    timezoneId: 'America/Santiago',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'faults', testDir: 'faults' },
    { name: 'phone', grepInvert: /@desktop/, use: { viewport: { width: 390, height: 844 }, hasTouch: true } },
    {
      name: 'desktop',
      grep: process.env.SCREENSHOTS ? undefined : /@desktop|check [1-5]:/,
      grepInvert: /@phone/,
      use: { viewport: { width: 1440, height: 900 } },
    },
  ],
});
