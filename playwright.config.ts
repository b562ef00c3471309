import {defineConfig} from '@playwright/test';

import {BROWSER_OPTIONS, defineServers} from './e2e/support/environment';

export default defineConfig({
  testDir: 'e2e',
  // The recording tests mostly wait for real time to pass, so they start first, beside the others.
  projects: [
    {name: 'recordings', testMatch: 'recordings.spec.ts'},
    {name: 'app', testMatch: '*.spec.ts', testIgnore: 'recordings.spec.ts'},
  ],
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
