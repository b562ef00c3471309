import {test as base, expect} from '@playwright/test';

import {ALL_HINT_IDS} from '../../testing/hintIds';
import {createApiClient, createFund, requestTokens} from './api';
import {PREVIEW_URL} from './environment';

// Chromium logs each failed request, and react-native-web deprecates props that libraries pass.
const EXPECTED_CONSOLE_MESSAGE =
  /Failed to load resource|WebSocket connection|Reduced motion setting|(pointerEvents|style props?) (is|are) deprecated/;

function collectConsoleProblems(context, problems) {
  context.on('weberror', webError => problems.push(webError.error().stack));
  context.on('console', message => {
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && !EXPECTED_CONSOLE_MESSAGE.test(message.text())) {
      problems.push(message.text());
    }
  });
}

export const test = base.extend({
  /** Fails any test during which the app logs an error or a warning. */
  consoleProblems: [
    async ({context}, provide) => {
      const problems = [];
      collectConsoleProblems(context, problems);
      await provide(problems);
      expect(problems).toEqual([]);
    },
    {auto: true},
  ],

  fund: async ({}, provide) => provide(await createFund()),

  /** Opens the app at `path` on a device of its own, signed in as `account`, with no hints. */
  openApp: async ({browser, consoleProblems}, provide) => {
    const contexts = [];
    await provide(
      async (account, path = '/', {seenHints = ALL_HINT_IDS, ...contextOptions} = {}) => {
        await (await createApiClient(account)).patch('/me', {seenHints});
        const tokenEntry = {
          name: 'dealwave.tokens',
          value: JSON.stringify(await requestTokens(account)),
        };
        const storageState = {
          cookies: [],
          origins: [{origin: PREVIEW_URL, localStorage: [tokenEntry]}],
        };
        const context = await browser.newContext({storageState, ...contextOptions});
        contexts.push(context);
        collectConsoleProblems(context, consoleProblems);
        const page = await context.newPage();
        await page.goto(path);
        return page;
      },
    );
    await Promise.all(contexts.map(context => context.close()));
  },
});

export {expect};
