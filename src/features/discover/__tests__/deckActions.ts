import {screen, waitFor} from '@testing-library/react-native';

import {buildRankedCards, stubDealFlow} from '@testing/dealFlowServer';
import {dragHorizontally} from '@testing/gestures';
import {renderApp} from '@testing/renderApp';

export const CARDS = buildRankedCards('Voltgrid', 'Ledgerly', 'Quillon');
export const [VOLTGRID, LEDGERLY] = CARDS;

/** Cards below the top and off screen are hidden from accessibility queries. */
export function findTopCard(name) {
  return screen.findByRole('heading', {name});
}

export async function renderDeck(cards = CARDS, serverOptions = {}) {
  const server = stubDealFlow(cards, serverOptions);
  const app = await renderApp({path: 'discover'});
  await findTopCard(cards[0].name);
  await screen.findByText(/decided today/);
  return {...app, server};
}

export function swipeRight(card) {
  return dragHorizontally(`swipe-${card.id}`, 200);
}

export function swipeLeft(card) {
  return dragHorizontally(`swipe-${card.id}`, -200);
}

export function waitForEmptyQueue(store) {
  return waitFor(() => expect(store.getState().queue.operations).toEqual([]));
}
