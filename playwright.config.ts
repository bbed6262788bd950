import { defineConfig } from '@playwright/test';
import { buildLaunchOptions } from './dev/chromium';

const ACCEPTANCE_TESTS = '__tests__/acceptance/**/*.spec.ts';

export default defineConfig({
  projects: [
    { name: 'build', testMatch: '__tests__/acceptance/support/buildPreview.setup.ts' },
    { name: 'acceptance', testMatch: ACCEPTANCE_TESTS, dependencies: ['build'] },
    { name: 'pages', testMatch: '**/__tests__/**/*.spec.ts', testIgnore: ACCEPTANCE_TESTS },
  ],
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: buildLaunchOptions(),
    actionTimeout: 20_000,
    locale: 'en-GB',
    timezoneId: 'UTC',
    screenshot: 'only-on-failure',
  },
});
