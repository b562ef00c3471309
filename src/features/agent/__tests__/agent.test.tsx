import {screen, waitFor} from '@testing-library/react-native';

import {buildErrorResponse, stubApi} from '@testing/apiServer';
import {buildPage, buildUser} from '@testing/builders';
import {emitEvent} from '@testing/FakeWebSocket';
import {renderApp} from '@testing/renderApp';
import {setNetworkConnected} from '@testing/runtime';

const HOUR_MS = 3_600_000;

function buildThread(doneCount) {
  const steps = ['Search', 'Summarise'].map((text, index) => ({text, done: index < doneCount}));
  return {id: 'thread-1', title: 'New applications', steps, progress: doneCount / steps.length};
}

function buildRun(overrides = {}) {
  return {
    id: 'run-1',
    version: 1,
    conversationId: 'conversation-1',
    prompt: 'Show new applications',
    isVoice: false,
    state: 'done',
    threads: [],
    answerMarkdown: '',
    suggestions: [],
    errorCode: null,
    actions: [],
    ...overrides,
  };
}

function buildProposalRun(expiresInMs = HOUR_MS) {
  const payload = {
    kind: 'move_stage',
    applicationId: 'application-1',
    applicationName: 'Voltgrid',
    expectedStage: 'new',
    stage: 'in_review',
  };
  const expiresAt = new Date(Date.now() + expiresInMs).toISOString();
  return buildRun({actions: [{id: 'action-1', status: 'pending', payload, expiresAt}]});
}

async function renderConversation(...runs) {
  stubApi('GET /agent/runs', buildPage(runs));
  const profile = buildUser({aiConsent: true});
  const app = await renderApp({path: 'assistant/history/conversation-1', profile});
  await screen.findByText(runs[0]?.prompt ?? /How can I help/);
  return app;
}

const getInput = () => screen.getByLabelText('Ask about your deals');
const getButton = name => screen.getByRole('button', {name});

it('sends a suggested question and shows that it is being planned', async () => {
  stubApi('POST /agent/runs', ({body}) => buildRun({...body, state: 'planning'}));
  const {user} = await renderConversation();

  await user.press(getButton('Average score by sector'));

  expect(await screen.findByText('Planning the work')).toBeOnTheScreen();
});

it('keeps the typed question when sending fails', async () => {
  stubApi('POST /agent/runs', buildErrorResponse(500, 'unknown'));
  const {user} = await renderConversation();
  await user.paste(getInput(), 'Show my deals');

  await user.press(getButton('Send'));

  await screen.findByText(/Something went wrong/);
  expect(getInput()).toHaveDisplayValue('Show my deals');
});

it('shows the newest progress when events arrive out of order', async () => {
  const buildEvent = doneCount => ({
    type: 'agent.thread.updated',
    run: buildRun({state: 'running', version: 2 + doneCount, threads: [buildThread(doneCount)]}),
  });
  await renderConversation(buildRun({state: 'planning'}));

  await emitEvent(buildEvent(1));
  await emitEvent(buildEvent(0));

  expect(screen.getByRole('progressbar', {name: 'New applications'})).toHaveAccessibilityValue({
    now: 50,
  });
});

it('stops a run', async () => {
  stubApi('POST /agent/runs/:id/cancel', buildRun({state: 'cancelled', version: 2}));
  const {user} = await renderConversation(buildRun({state: 'planning'}));

  await user.press(getButton('Stop'));

  expect(await screen.findByText('Stopped')).toBeOnTheScreen();
});

it('retries a failed run in its place', async () => {
  const requests = stubApi('POST /agent/runs', ({body}) => buildRun(body));
  const {user} = await renderConversation(buildRun({state: 'failed', errorCode: 'model_busy'}));

  await user.press(getButton('Retry'));

  await waitFor(() => expect(screen.queryByText(/model is busy/)).toBeNull());
  expect(requests[0].body).toMatchObject({prompt: 'Show new applications', replacesRunId: 'run-1'});
});

it('hides a run while its replacement is being sent', async () => {
  stubApi('POST /agent/runs', () => new Promise(() => {}));
  const {user} = await renderConversation(buildRun({state: 'failed', errorCode: 'model_busy'}));

  await user.press(getButton('Retry'));

  await screen.findByText('Sending…');
  expect(screen.queryByText(/model is busy/)).toBeNull();
});

it('removes a proposal that was deleted on another device', async () => {
  await renderConversation(buildProposalRun());

  await emitEvent({
    type: 'agent.runs.deleted',
    conversationId: 'conversation-1',
    runIds: ['run-1'],
  });

  expect(screen.queryByRole('button', {name: 'Confirm'})).toBeNull();
});

it('links only to screens of the app and loads no image', async () => {
  const answerMarkdown = [
    '| Startup |\n| --- |\n| [Voltgrid](dealwave://applications/1) |\n| [Outside](https://a.example) |',
    '![Chart](https://a.example/chart.png)',
  ].join('\n\n');

  await renderConversation(buildRun({answerMarkdown}));

  expect(screen.getByRole('link')).toHaveTextContent('Voltgrid');
  expect(screen.queryByLabelText('Chart')).toBeNull();
});

it('shows escaped text as it was typed', async () => {
  await renderConversation(buildRun({answerMarkdown: '| Startup |\n| --- |\n| A\\|B \\*(c)\\* |'}));

  expect(screen.getByText('A|B *(c)*')).toBeOnTheScreen();
});

it('explains a stale proposal and no longer offers Confirm', async () => {
  const details = {actorName: 'Jonas', applicationName: 'Voltgrid', stage: 'passed'};
  stubApi('POST /agent/actions/:id/confirm', buildErrorResponse(409, 'stage_conflict', {details}));
  const {user} = await renderConversation(buildProposalRun());

  await user.press(getButton('Confirm'));

  expect(await screen.findByText('Jonas already moved Voltgrid to Passed.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Confirm'})).toBeNull();
});

it('shows a cached proposal as expired after its time', async () => {
  await renderConversation(buildProposalRun(-HOUR_MS));

  expect(screen.getByText('Expired after 24 h')).toBeOnTheScreen();
});

it('disables the input offline', async () => {
  await renderConversation();

  await setNetworkConnected(false);

  expect(getInput()).toBeDisabled();
});

it('cancels active runs when consent is withdrawn in Settings', async () => {
  stubApi('PATCH /me', buildUser({aiConsent: false}));
  const cancellations = stubApi('DELETE /agent/runs/active', null);
  const {user} = await renderApp({path: 'settings', profile: buildUser({aiConsent: true})});

  await user.press(await screen.findByRole('switch', {name: 'AI features'}));

  await screen.findByText(/AI features are off/);
  expect(cancellations).toHaveLength(1);
});
