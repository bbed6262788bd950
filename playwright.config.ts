import { defineConfig } from '@playwright/test';
import { buildLaunchOptions } from './dev/chromium';

export default defineConfig({
  testMatch: '**/__tests__/**/*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: buildLaunchOptions(),
    locale: 'en-GB',
    timezoneId: 'UTC',
    screenshot: 'only-on-failure',
  },
});
