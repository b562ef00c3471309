import {test as base, expect} from '@playwright/test';

import {ALL_HINT_IDS} from '../../testing/hintIds';
import {createApiClient, createFund, requestTokens} from './api';
import {PREVIEW_URL} from './environment';

// These come from the browser, its emulated settings or libraries' web builds, not from the app.
const PREVIEW_ONLY_MESSAGES = [
  /Failed to load resource|WebSocket connection/,
  /(pointerEvents|style props?) (is|are) deprecated/,
  /Reduced motion setting/,
  /could not find scrollable ref/,
];

function collectConsoleProblems(context, problems) {
  context.on('weberror', webError => problems.push(webError.error().stack));
  context.on('console', message => {
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && !PREVIEW_ONLY_MESSAGES.some(pattern => pattern.test(message.text()))) {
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
