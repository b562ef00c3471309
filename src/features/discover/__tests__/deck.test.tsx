import {screen, waitFor} from '@testing-library/react-native';
import range from 'lodash-es/range';

import {buildErrorResponse, stubApi} from '@testing/apiServer';
import {buildCard} from '@testing/builders';
import {buildRankedCards, stubDealFlow} from '@testing/dealFlowServer';
import {dragHorizontally} from '@testing/gestures';
import {renderApp} from '@testing/renderApp';
import {setNetworkConnected} from '@testing/runtime';

import {
  CARDS,
  findTopCard,
  renderDeck,
  swipeLeft,
  swipeRight,
  VOLTGRID,
  waitForEmptyQueue,
} from './deckActions';

describe('card', () => {
  it.each([
    [{thesisFit: 'fits'}, 'Fits thesis'],
    [{thesisFit: 'round'}, 'Outside your rounds'],
    [{missingCategories: ['deck']}, 'Limited data'],
    [{previousDecision: 'passed'}, 'Applied before: passed'],
    [{scoreSource: 'platform'}, 'Platform score'],
    [{summarySource: 'model'}, 'AI summary ·'],
    [{pitchDurationSec: 15}, '0:15 pitch'],
    [{askAmount: null}, 'Ask not provided'],
  ])('shows %j as "%s"', async (fields, expectedText) => {
    await renderDeck([buildCard(fields)]);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("converts the ask to the user's currency", async () => {
    stubApi('GET /exchange-rates', {rates: {EUR: 1, USD: 1.2}, validUntil: '9999-01-01'});

    await renderDeck([buildCard({askAmount: 500_000, currency: 'EUR'})]);

    expect(await screen.findByText('≈ $600K')).toBeOnTheScreen();
  });
});

describe('deciding', () => {
  it('makes ten decisions on the right ids for ten rapid swipes', async () => {
    const cards = buildRankedCards(...range(10).map(index => `Startup ${index}`));
    const {server, store} = await renderDeck(cards);
    const releaseResponses = server.delayResponses('PATCH /applications/:id');

    for (const [index, card] of cards.entries()) {
      await (index % 2 ? swipeLeft(card) : swipeRight(card));
    }
    releaseResponses();

    await waitForEmptyQueue(store);
    expect(server.moveRequests.map(({params, body}) => [params.id, body.stage])).toEqual(
      cards.map((card, index) => [card.id, index % 2 ? 'passed' : 'in_review']),
    );
  });

  it('shows the next card before the server answers', async () => {
    const {server} = await renderDeck();
    server.delayResponses('PATCH /applications/:id');

    await swipeRight(VOLTGRID);

    expect(screen.getByRole('heading', {name: 'Ledgerly'})).toBeOnTheScreen();
  });

  it.each([
    ['Take it', 'in_review'],
    ['Pass', 'passed'],
  ])('moves the card with the %s button', async (name, expectedStage) => {
    const {server, user} = await renderDeck();

    await user.press(screen.getByRole('button', {name}));

    await waitFor(() => expect(server.getCard(VOLTGRID).stage).toBe(expectedStage));
  });

  it('keeps the card after a short drag', async () => {
    await renderDeck();

    await dragHorizontally(`swipe-${VOLTGRID.id}`, 60);

    expect(screen.getByRole('heading', {name: 'Voltgrid'})).toBeOnTheScreen();
  });

  it('plays a haptic at the threshold and another for the decision', async () => {
    const {platform} = await renderDeck();

    await dragHorizontally(`swipe-${VOLTGRID.id}`, 200, {frameCount: 10});

    expect(platform.haptics.playFeedback.mock.calls).toEqual([['selection'], ['success']]);
  });

  it('saves a pass reason with one tap', async () => {
    const {server, user} = await renderDeck();
    await swipeLeft(VOLTGRID);

    await user.press(screen.getByText('Too early'));

    await waitFor(() => expect(server.getCard(VOLTGRID).passReason).toBe('too_early'));
  });

  it('summarises the day after the last card', async () => {
    await renderDeck([VOLTGRID]);

    await swipeRight(VOLTGRID);

    expect(screen.getByText('No new applications')).toBeOnTheScreen();
    expect(screen.getByText(/You took 1 today/)).toBeOnTheScreen();
  });
});

describe('undo', () => {
  it('restores a saved decision', async () => {
    const {server, store, user} = await renderDeck();
    await swipeRight(VOLTGRID);
    await waitForEmptyQueue(store);

    await user.press(screen.getByText('Undo'));

    expect(await findTopCard('Voltgrid')).toBeOnTheScreen();
    await waitFor(() => expect(server.getCard(VOLTGRID).stage).toBe('new'));
  });

  it('restores a decision whose request is in flight', async () => {
    const {server, store, user} = await renderDeck();
    const releaseResponses = server.delayResponses('PATCH /applications/:id');
    await swipeRight(VOLTGRID);
    await waitFor(() => expect(server.moveRequests).toHaveLength(1));

    await user.press(screen.getByText('Undo'));

    expect(screen.getByRole('heading', {name: 'Voltgrid'})).toBeOnTheScreen();
    releaseResponses();
    await waitForEmptyQueue(store);
    expect(server.getCard(VOLTGRID).stage).toBe('new');
  });

  it('sends nothing for a decision that is undone offline', async () => {
    const {server, store, user} = await renderDeck();
    await setNetworkConnected(false);
    await swipeLeft(VOLTGRID);

    await user.press(screen.getByText('Undo'));
    await setNetworkConnected(true);

    await waitForEmptyQueue(store);
    expect(await findTopCard('Voltgrid')).toBeOnTheScreen();
    expect(server.moveRequests).toEqual([]);
  });

  it('puts the card back above a higher score that arrived meanwhile', async () => {
    const {server, user} = await renderDeck();
    await swipeRight(VOLTGRID);
    await server.publishCard(buildCard({name: 'Newcomer', scoreTotal: 100}));

    await user.press(screen.getByText('Undo'));

    expect(await findTopCard('Voltgrid')).toBeOnTheScreen();
  });
});

describe('loading', () => {
  it('fetches the next page before the loaded cards run out', async () => {
    const {server} = await renderDeck(CARDS, {pageSize: 2});

    await waitFor(() => expect(server.listRequests.some(({query}) => query.cursor)).toBe(true));
  });

  it('loads the cards on Retry after a server error', async () => {
    stubApi('GET /applications', buildErrorResponse(500, 'internal_error'));
    const {user} = await renderApp({path: 'discover'});
    const retryButton = await screen.findByRole('button', {name: 'Retry'});
    stubDealFlow(CARDS);

    await user.press(retryButton);

    expect(await findTopCard('Voltgrid')).toBeOnTheScreen();
  });

  it('replaces the top card when the sort changes', async () => {
    const olderCard = buildCard({name: 'Older', scoreTotal: 90, createdAt: '2020-01-01T00:00:00Z'});
    const {user} = await renderDeck([olderCard, buildCard({name: 'Newer', scoreTotal: 10})]);
    await user.press(screen.getByText('Highest score'));

    await user.press(screen.getByText('Newest'));
    await user.press(screen.getByText('Done'));

    expect(await findTopCard('Newer')).toBeOnTheScreen();
  });

  it('says when the filters hide every card', async () => {
    const {user} = await renderDeck([buildCard({scoreTotal: 60})]);
    await user.press(screen.getByText('Highest score'));

    await user.press(screen.getByText('75+'));
    await user.press(screen.getByText('Done'));

    expect(await screen.findByText(/match your filters/)).toBeOnTheScreen();
  });
});

it('remembers the mode that a link set after a restart', async () => {
  const {storage, stopRuntime} = await renderApp({path: 'discover?mode=feed'});
  await waitFor(async () => expect(await storage.getItem('persist:preferences')).toContain('feed'));
  stopRuntime();
  await screen.unmountAsync();

  await renderApp({path: 'discover', storage});

  expect(await screen.findByRole('tab', {name: 'Feed'})).toBeSelected();
});

it('offers a fund without applications to add its first deal', async () => {
  stubDealFlow([]);
  const {user} = await renderApp({path: 'discover'});

  await user.press(await screen.findByRole('button', {name: 'Add a deal'}));

  expect(await screen.findByLabelText('Company name')).toBeOnTheScreen();
});
