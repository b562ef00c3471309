import {waitFor} from '@testing-library/react-native';
import {HttpResponse} from 'msw';

import {buildErrorResponse, stubApi} from '@testing/apiServer';
import {buildCard, COLLEAGUE} from '@testing/builders';
import {createMemoryStorage, setNetworkConnected, startRuntime} from '@testing/runtime';

import {moveStage} from '../../applications/stageThunks';
import {selectOperations} from '../selectors';

const QUEUE_KEY = 'persist:queue';
const BACKOFF_WAIT = {timeout: 300_000, interval: 1000};
const [FIRST_CARD, SECOND_CARD] = [buildCard({id: 'first'}), buildCard({id: 'second'})];

function stubStageUpdate(reply = ({params}) => buildCard({id: params.id})) {
  return stubApi('PATCH /applications/:id', reply);
}

async function waitForEmptyQueue(store) {
  await waitFor(() => expect(selectOperations(store.getState())).toEqual([]));
}

/** Swipes both cards offline, closes the app and returns its storage. */
async function swipeOfflineAndQuit() {
  const {store, storage, stopRuntime} = await startRuntime();
  await setNetworkConnected(false);
  store.dispatch(moveStage(FIRST_CARD, 'in_review'));
  store.dispatch(moveStage(SECOND_CARD, 'passed'));
  await waitFor(async () => expect(await storage.getItem(QUEUE_KEY)).toContain('second'));
  stopRuntime();
  return storage;
}

afterEach(() => jest.useRealTimers());

it('replays offline swipes in order after a restart', async () => {
  const requests = stubStageUpdate();

  const {store} = await startRuntime({storage: await swipeOfflineAndQuit()});

  await waitForEmptyQueue(store);
  expect(requests.map(({params}) => params.id)).toEqual(['first', 'second']);
});

it('replays a lost response with the same change id', async () => {
  const requests = stubStageUpdate(() =>
    requests.length === 1 ? HttpResponse.error() : FIRST_CARD,
  );
  const {store} = await startRuntime();

  store.dispatch(moveStage(FIRST_CARD, 'in_review'));

  await waitForEmptyQueue(store);
  expect(requests[1].body).toEqual(requests[0].body);
});

it('stores an operation before sending it', async () => {
  const {store, storage} = await startRuntime();
  let storedQueue;
  stubStageUpdate(async () => {
    storedQueue = await storage.getItem(QUEUE_KEY);
    return FIRST_CARD;
  });

  store.dispatch(moveStage(FIRST_CARD, 'in_review'));

  await waitForEmptyQueue(store);
  expect(storedQueue).toContain('moveStage');
});

it('keeps an operation until its result is stored', async () => {
  stubStageUpdate({...FIRST_CARD, name: 'Confirmed', version: 2});
  const storage = createMemoryStorage();
  const stallWrite = jest.fn(() => new Promise(() => {}));
  const setItem = (key, value) =>
    value.includes('Confirmed') ? stallWrite() : storage.setItem(key, value);
  const {store} = await startRuntime({storage: {...storage, setItem}});

  store.dispatch(moveStage(FIRST_CARD, 'in_review'));

  await waitFor(() => expect(stallWrite).toHaveBeenCalled());
  expect(selectOperations(store.getState())).toHaveLength(1);
});

it('drops the later moves of a card after a conflict', async () => {
  const requests = stubStageUpdate(buildErrorResponse(409, 'stage_conflict'));
  const {store} = await startRuntime();

  store.dispatch(moveStage(FIRST_CARD, 'in_review'));
  store.dispatch(moveStage({...FIRST_CARD, stage: 'in_review'}, 'pipeline'));

  await waitForEmptyQueue(store);
  expect(requests).toHaveLength(1);
});

it('sets an operation aside after repeated server errors and sends those of other rows', async () => {
  stubStageUpdate(({params}) =>
    params.id === 'first' ? buildErrorResponse(500, 'internal_error') : SECOND_CARD,
  );
  const {store} = await startRuntime();
  jest.useFakeTimers({doNotFake: ['queueMicrotask', 'nextTick']});

  store.dispatch(moveStage(FIRST_CARD, 'in_review'));
  store.dispatch(moveStage(SECOND_CARD, 'passed'));

  await waitFor(
    () =>
      expect(selectOperations(store.getState())).toMatchObject([
        {rowKey: 'stage:first', hasFailed: true},
      ]),
    BACKOFF_WAIT,
  );
});

it('replays nothing for another user', async () => {
  const storage = await swipeOfflineAndQuit();
  await storage.removeItem('persist:cache');

  const {store} = await startRuntime({storage, profile: COLLEAGUE});

  expect(selectOperations(store.getState())).toEqual([]);
});

it('keeps the queue when the session is rejected', async () => {
  stubStageUpdate(buildErrorResponse(401, 'unauthorized'));
  stubApi('POST /auth/refresh', buildErrorResponse(401, 'unauthorized'));
  const {store} = await startRuntime();

  store.dispatch(moveStage(FIRST_CARD, 'in_review'));

  await waitFor(() => expect(store.getState().session.user).toBeNull());
  expect(store.getState().queue.operations).toHaveLength(1);
});

it('does not overwrite a stored queue that could not be read', async () => {
  stubStageUpdate();
  const storage = createMemoryStorage();
  await storage.setItem(QUEUE_KEY, 'stored queue');
  const failingStorage = {
    ...storage,
    getItem: key =>
      key === QUEUE_KEY ? Promise.reject(new Error('disk error')) : storage.getItem(key),
  };
  const {store} = await startRuntime({storage: failingStorage});

  store.dispatch(moveStage(FIRST_CARD, 'in_review'));

  await waitForEmptyQueue(store);
  expect(await storage.getItem(QUEUE_KEY)).toBe('stored queue');
});
