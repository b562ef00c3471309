import {buildRankedCards, stubDealFlow} from '@testing/dealFlowServer';
import {dragHorizontally} from '@testing/gestures';
import {countScenarioRenders} from '@testing/renderCounts';

import {Deck} from '../components/Deck';

const DECK = <Deck query={{stage: 'new', sort: 'score'}} />;
const CARDS = buildRankedCards('Voltgrid', 'Ledgerly', 'Quillon', 'Medora');

it('renders the deck at most twice for a swipe and its response', async () => {
  const server = stubDealFlow(CARDS);

  const renderCount = await countScenarioRenders(DECK, () =>
    dragHorizontally(`swipe-${CARDS[0].id}`, 200, {frameCount: 60}),
  );

  expect(server.getCard(CARDS[0]).stage).toBe('in_review');
  expect(renderCount).toBeLessThanOrEqual(2);
});

it('does not render while a card is dragged', async () => {
  stubDealFlow(CARDS);

  const renderCount = await countScenarioRenders(DECK, () =>
    dragHorizontally(`swipe-${CARDS[0].id}`, 80, {frameCount: 60}),
  );

  expect(renderCount).toBe(0);
});
