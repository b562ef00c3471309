import {act, screen, waitFor, within} from '@testing-library/react-native';
import {View} from 'react-native';

import {moveStage} from '@core/applications/stageThunks';
import {operationFailed} from '@core/offlineQueue/queueSlice';
import {selectOperations} from '@core/offlineQueue/selectors';
import {stubApi} from '@testing/apiServer';
import {buildCard, buildUser} from '@testing/builders';
import {renderApp} from '@testing/renderApp';
import {setNetworkConnected} from '@testing/runtime';

async function queueMove(store) {
  await setNetworkConnected(false);
  await act(async () => store.dispatch(moveStage(buildCard(), 'in_review')));
  return selectOperations(store.getState()).at(-1);
}

it('tells screen readers the unread count of a tab', async () => {
  stubApi('GET /chats/unread-count', {count: 3});

  await renderApp({path: 'more'});

  expect(await screen.findByRole('tab', {name: 'Chats', value: {text: '3 unread'}})).toBeVisible();
});

describe('failed changes', () => {
  async function failMove(store) {
    const {id} = await queueMove(store);
    await act(async () => store.dispatch(operationFailed(id)));
  }

  async function reviewFailedMove() {
    const app = await renderApp({path: 'more'});
    await failMove(app.store);
    await app.user.press(screen.getByRole('button', {name: /1 change could not be sent/}));
    return app;
  }

  async function discardChange(user) {
    await user.press(within(screen.getByLabelText('Changes not sent')).getByText('Discard'));
    await user.press(screen.getByRole('button', {name: 'Discard'}));
  }

  it('sends a change again on Retry', async () => {
    const requests = stubApi('PATCH /applications/*', buildCard());
    const {user} = await reviewFailedMove();
    await setNetworkConnected(true);

    await user.press(screen.getByRole('button', {name: 'Retry'}));

    await waitFor(() => expect(requests).toHaveLength(1));
  });

  it('removes a change once Discard is confirmed', async () => {
    const {user, store} = await reviewFailedMove();

    await discardChange(user);

    expect(selectOperations(store.getState())).toEqual([]);
  });

  it('does not reopen the list for a later failure', async () => {
    const {user, store} = await reviewFailedMove();
    await discardChange(user);

    await failMove(store);

    expect(screen.queryByText('Changes not sent')).toBeNull();
  });
});

describe('first-open hint', () => {
  async function dismissHint() {
    View.prototype.measure.mockImplementation(onMeasure => onMeasure(0, 0, 300, 50, 16, 100));
    const app = await renderApp({path: 'more', profile: buildUser({seenHints: []})});
    await setNetworkConnected(false);
    await app.user.press(await screen.findByRole('button', {name: 'Got it'}));
    return app;
  }

  afterEach(() => jest.useRealTimers());

  it('is hidden while its control is scrolled out of view', async () => {
    View.prototype.measure.mockImplementation(onMeasure => onMeasure(0, 0, 300, 50, 16, 100));
    await renderApp({path: 'more', profile: buildUser({seenHints: []})});
    await screen.findByText('Got it');

    View.prototype.measure.mockImplementation(onMeasure => onMeasure(0, 0, 300, 50, 16, -100));

    await waitFor(() => expect(screen.queryByText('Got it')).toBeNull());
  });

  it('does not return when its screen is opened again offline', async () => {
    const {user} = await dismissHint();
    await user.press(screen.getByRole('tab', {name: 'Chats'}));
    jest.useFakeTimers({advanceTimers: true});

    await user.press(screen.getByRole('tab', {name: 'More'}));
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(screen.queryByRole('button', {name: 'Got it'})).toBeNull();
  });

  it('is stored for the other devices after reconnecting', async () => {
    const requests = stubApi('PUT /me/hints/:id', buildUser());
    await dismissHint();

    await setNetworkConnected(true);

    await waitFor(() => expect(requests.map(({params}) => params.id)).toEqual(['more']));
  });
});

describe('render error', () => {
  let errorLog;

  beforeEach(() => {
    // React logs every error that a boundary catches.
    errorLog = jest.spyOn(console, 'error').mockImplementation();
    stubApi('GET /me/devices', {items: [null]});
  });

  afterEach(() => errorLog.mockRestore());

  async function restartAfterError(user) {
    await user.press(await screen.findByRole('button', {name: 'Start again'}));
  }

  it('restarts at the tabs instead of the link that failed', async () => {
    const {user} = await renderApp({path: 'settings/devices'});

    await restartAfterError(user);

    expect(await screen.findByRole('tab', {name: 'More'})).toBeOnTheScreen();
  });

  it('removes the cached response from storage', async () => {
    const {user, storage} = await renderApp({path: 'settings/devices'});
    const readCache = () => storage.getItem('persist:cache');
    await waitFor(async () => expect(await readCache()).toContain('listDevices'));

    await restartAfterError(user);

    await waitFor(async () => expect(await readCache()).not.toContain('listDevices'));
  });

  it('keeps unsent changes', async () => {
    const {user, store} = await renderApp({path: 'settings/devices'});
    const operation = await queueMove(store);

    await restartAfterError(user);

    expect(selectOperations(store.getState())).toEqual([operation]);
  });
});
