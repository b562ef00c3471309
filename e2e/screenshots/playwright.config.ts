import {defineConfig} from '@playwright/test';

import {BROWSER_OPTIONS, defineServers} from '../support/environment';

const REGULAR_VIEWPORT = {width: 390, height: 844};
const SMALL_VIEWPORT = {width: 360, height: 640};
// The preview scales text by the browser's font size: 21 px is 131% of the default.
const LARGE_TEXT_ARGUMENT = '--blink-settings=defaultFontSize=21';

const THEME_PROJECTS = [REGULAR_VIEWPORT, SMALL_VIEWPORT].flatMap(viewport =>
  (['light', 'dark'] as const).map(colorScheme => ({
    name: `${colorScheme}-${viewport.width}`,
    use: {colorScheme, viewport},
  })),
);
const LARGE_TEXT_PROJECT = {
  name: 'large-text',
  use: {
    viewport: SMALL_VIEWPORT,
    launchOptions: {...BROWSER_OPTIONS.launchOptions, args: [LARGE_TEXT_ARGUMENT]},
  },
};

export default defineConfig({
  testMatch: '*.screens.ts',
  outputDir: '../../build/test-results',
  reporter: 'list',
  workers: 1,
  timeout: 180_000,
  expect: {timeout: 20_000},
  // Reduced motion makes every animation finish at once.
  use: {...BROWSER_OPTIONS, deviceScaleFactor: 1.5, contextOptions: {reducedMotion: 'reduce'}},
  projects: [...THEME_PROJECTS, LARGE_TEXT_PROJECT],
  webServer: defineServers({isSeeded: true}),
});
