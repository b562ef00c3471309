import {defineConfig} from '@playwright/test';

import {BROWSER_OPTIONS, defineServers} from '../support/environment';

const VIEWPORTS = [
  {width: 390, height: 844},
  {width: 360, height: 640},
];

export default defineConfig({
  testMatch: '*.screens.ts',
  outputDir: '../../build/test-results',
  reporter: 'list',
  workers: 1,
  timeout: 180_000,
  expect: {timeout: 20_000},
  // Reduced motion makes every animation finish at once.
  use: {...BROWSER_OPTIONS, deviceScaleFactor: 1.5, contextOptions: {reducedMotion: 'reduce'}},
  projects: VIEWPORTS.flatMap(viewport =>
    (['light', 'dark'] as const).map(colorScheme => ({
      name: `${colorScheme}-${viewport.width}`,
      use: {colorScheme, viewport},
    })),
  ),
  webServer: defineServers({isSeeded: true}),
});
