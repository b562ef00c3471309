import {act, screen, waitFor} from '@testing-library/react-native';
import {HttpResponse} from 'msw';

import {api} from '@core/api/generated';
import {stubApi} from '@testing/apiServer';
import {buildCard} from '@testing/builders';
import {emitEvent} from '@testing/FakeWebSocket';
import {renderApp} from '@testing/renderApp';
import {setNetworkConnected} from '@testing/runtime';

import {
  findTopCard,
  LEDGERLY,
  renderDeck,
  swipeLeft,
  swipeRight,
  VOLTGRID,
  waitForEmptyQueue,
} from './deckActions';

async function waitForQueries(store) {
  await act(() => Promise.all(store.dispatch(api.util.getRunningQueriesThunk())));
  await act(() => new Promise(requestAnimationFrame));
}

describe('top card', () => {
  it('stays when a higher score arrives', async () => {
    const {server} = await renderDeck();

    await server.publishCard(buildCard({name: 'Newcomer', scoreTotal: 100}));

    expect(screen.getByRole('heading', {name: 'Voltgrid'})).toBeOnTheScreen();
  });

  it('stays and shows its new score when the score drops', async () => {
    const {server} = await renderDeck();

    await server.publishCard(server.updateCard(VOLTGRID, {scoreTotal: 12}));

    expect(screen.getByLabelText('Score 12 of 100')).toBeOnTheScreen();
  });

  it('leaves with a notice when a colleague decides it', async () => {
    const {server} = await renderDeck();

    await server.publishCard(server.moveAsColleague(VOLTGRID, 'in_review'));

    expect(await screen.findByText('Colin West took Voltgrid.')).toBeOnTheScreen();
    expect(await findTopCard('Ledgerly')).toBeOnTheScreen();
  });

  it('stays when a colleague undoes their decision on the previous card', async () => {
    const {server} = await renderDeck();
    await server.publishCard(server.moveAsColleague(VOLTGRID, 'passed'));

    await server.publishCard(server.updateCard(VOLTGRID, VOLTGRID));

    expect(screen.getByRole('heading', {name: 'Ledgerly'})).toBeOnTheScreen();
  });

  it('leaves after a reconnect when it was decided meanwhile', async () => {
    const {server} = await renderDeck();
    server.moveAsColleague(VOLTGRID, 'passed');

    await emitEvent({type: 'connection.ready'});

    expect(await screen.findByText('Colin West passed on Voltgrid.')).toBeOnTheScreen();
  });

  it('leaves when it is deleted', async () => {
    const {server} = await renderDeck();
    server.deleteCard(VOLTGRID);

    await emitEvent({type: 'applications.invalidated'});

    expect(await findTopCard('Ledgerly')).toBeOnTheScreen();
  });
});

describe('two managers on one card', () => {
  it('tells the second who decided', async () => {
    const {server} = await renderDeck();
    server.moveAsColleague(VOLTGRID, 'passed');

    await swipeRight(VOLTGRID);

    expect(
      await screen.findByText('Colin West already moved Voltgrid to Passed.'),
    ).toBeOnTheScreen();
  });

  it('lists the conflicts of several offline decisions together', async () => {
    const {server} = await renderDeck();
    await setNetworkConnected(false);
    for (const card of [VOLTGRID, LEDGERLY]) {
      await swipeRight(card);
      server.moveAsColleague(card, 'passed');
    }

    await setNetworkConnected(true);

    expect(
      await screen.findByText(/moved Voltgrid to Passed.*moved Ledgerly to Passed/s),
    ).toBeOnTheScreen();
  });

  it('keeps the refused card out of the deck until the list is refetched', async () => {
    const {server, store} = await renderDeck();
    server.moveAsColleague(VOLTGRID, 'passed');
    server.delayResponses('GET /applications');

    await swipeRight(VOLTGRID);

    await waitForEmptyQueue(store);
    expect(screen.getByRole('heading', {name: 'Ledgerly'})).toBeOnTheScreen();
  });
});

it('does not bring a swiped card back with a slow refetch', async () => {
  const {server, store} = await renderDeck([VOLTGRID]);
  const releaseResponses = server.delayResponses('GET /applications');
  server.listRequests.length = 0;
  await emitEvent({type: 'applications.invalidated'});
  await waitFor(() => expect(server.listRequests).not.toEqual([]));
  await swipeRight(VOLTGRID);
  await waitForEmptyQueue(store);

  releaseResponses();

  await waitForQueries(store);
  expect(screen.getByText('No new applications')).toBeOnTheScreen();
});

describe('counts', () => {
  it('follow swipes made offline', async () => {
    await renderDeck();
    await setNetworkConnected(false);

    await swipeRight(VOLTGRID);
    await swipeLeft(LEDGERLY);

    expect(screen.getByText('1 new · 2 decided today')).toBeOnTheScreen();
  });

  it('include a swipe once when the summary arrives before its response', async () => {
    const {server, store} = await renderDeck();
    server.delayResponses('PATCH /applications/:id');
    await swipeRight(VOLTGRID);
    await waitFor(() => expect(server.moveRequests).toHaveLength(1));

    await emitEvent({type: 'connection.ready'});

    await waitForQueries(store);
    expect(screen.getByText('2 new · 1 decided today')).toBeOnTheScreen();
  });

  it('drop a swipe that is undone offline after the summary included it', async () => {
    const {store, user} = await renderDeck();
    await swipeRight(VOLTGRID);
    await waitForEmptyQueue(store);
    await emitEvent({type: 'connection.ready'});
    await waitForQueries(store);
    await setNetworkConnected(false);

    await user.press(screen.getByText('Undo'));

    expect(screen.getByText('3 new · 0 decided today')).toBeOnTheScreen();
  });

  it('drop a saved swipe whose application was deleted', async () => {
    const {server, store} = await renderDeck();
    await swipeRight(VOLTGRID);
    await waitForEmptyQueue(store);
    server.deleteCard(VOLTGRID);

    await emitEvent({type: 'applications.invalidated'});

    expect(await screen.findByText('2 new · 0 decided today')).toBeOnTheScreen();
  });

  it("follow a colleague's decision", async () => {
    const {server} = await renderDeck();

    await server.publishCard(server.moveAsColleague(LEDGERLY, 'passed'));

    expect(await screen.findByText('2 new · 0 decided today')).toBeOnTheScreen();
  });
});

it('shows the cached deck after a cold start offline', async () => {
  const {storage, stopRuntime} = await renderDeck();
  await waitFor(async () => expect(await storage.getItem('persist:cache')).toContain('Voltgrid'));
  stopRuntime();
  await screen.unmountAsync();
  stubApi('GET /*', () => HttpResponse.error());

  await renderApp({path: 'discover', storage});

  expect(await findTopCard('Voltgrid')).toBeOnTheScreen();
});
