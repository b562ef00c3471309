import {defineConfig} from '@playwright/test';

import {BROWSER_OPTIONS, defineServers} from './e2e/support/environment';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  outputDir: 'build/test-results',
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  timeout: 90_000,
  expect: {timeout: 15_000},
  use: {...BROWSER_OPTIONS, screenshot: 'only-on-failure'},
  webServer: defineServers({isSeeded: false}),
});
