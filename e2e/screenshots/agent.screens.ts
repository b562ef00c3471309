import {askAgent, openAgent} from '../support/agent';
import {createApplication, getSeededAccount} from '../support/api';
import {expect, test} from '../support/fixtures';
import {captureScreen} from './capture';

const STARTUPS = [
  {name: 'Quillon', scoreTotal: 88, sector: 'Security', currency: 'USD', askAmount: 1_200_000},
  {name: 'Voltgrid', scoreTotal: 84, sector: 'Climate', currency: 'EUR', askAmount: 750_000},
  {name: 'Ledgerly', scoreTotal: 78, sector: 'Fintech', currency: 'GBP', askAmount: 500_000},
];

/** A run without a model ends too soon to capture, so its response is rewritten and reloaded. */
async function reloadWithRunState(page, changeRun) {
  await page.route('**/agent/runs?*', async route => {
    const response = await route.fetch();
    const {items} = await response.json();
    await route.fulfill({response, json: {items: items.map(changeRun), nextCursor: null}});
  });
  await page.reload();
}

function rewindSecondThread({threads: [first, second], ...run}) {
  const steps = second.steps.map((step, index) => ({...step, done: index === 0}));
  const threads = [first, {...second, steps, progress: 1 / steps.length}];
  return {...run, state: 'running', threads, actions: []};
}

test('Agent consent and greeting', async ({fund, openApp}) => {
  const page = await openApp(fund.manager, '/assistant', {seenHints: []});
  await captureScreen(page.getByText('Turn on AI features?'), 'agent-consent');

  await page.getByRole('button', {name: 'Decline'}).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page.getByText('AI features are off'), 'agent-declined');

  await page.getByRole('button', {name: 'Turn on'}).click();
  await page.getByRole('button', {name: 'Accept'}).click();
  await captureScreen(page.getByText('Type or talk'), 'agent-greeting');

  await page.getByRole('button', {name: 'History'}).click();
  await captureScreen(page.getByText('No conversations yet'), 'agent-history-empty');
});

test('Agent runs', async ({fund, openApp}) => {
  await Promise.all(STARTUPS.map(facts => createApplication(fund, facts)));
  const page = await openAgent(openApp, fund.manager);
  await askAgent(page, 'Which new applications have a good vibe?');
  await captureScreen(page.getByText('I did not understand'), 'agent-not-understood');

  await page.getByRole('button', {name: 'New conversation'}).click();
  await askAgent(page, 'Show new applications above 75 and move Voltgrid to in review');
  await captureScreen(page.getByRole('table'), 'agent-answer');

  await page.getByRole('button', {name: 'Reject'}).scrollIntoViewIfNeeded();
  await captureScreen(page.getByRole('button', {name: 'Reject'}), 'agent-action');

  await page.getByRole('button', {name: 'Confirm', exact: true}).click();
  await captureScreen(page.getByText('Confirmed'), 'agent-confirmed');

  await reloadWithRunState(page, run => ({...run, isVoice: true}));
  await captureScreen(page.getByText('Correct what I heard'), 'agent-voice');

  await reloadWithRunState(page, rewindSecondThread);
  await captureScreen(page.getByText('Working in 2 threads'), 'agent-working');

  const failure = {state: 'failed', errorCode: 'model_timeout', actions: []};
  await reloadWithRunState(page, run => ({...run, ...failure}));
  await captureScreen(page.getByText('I could not answer this'), 'agent-failed');
  await page.unrouteAll({behavior: 'wait'});
});

test('Agent history', async ({openApp}) => {
  const page = await openApp(getSeededAccount('director'), '/assistant/history');
  await captureScreen(page.getByText('3 days ago'), 'agent-history');

  await page.getByText('3 days ago').click();
  await captureScreen(page.getByText('Compare Voltgrid and Ledgerly'), 'agent-comparison');

  await page.context().setOffline(true);
  await captureScreen(page.getByText('The agent needs a connection.'), 'agent-offline');
});
