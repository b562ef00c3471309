import {buildRankedCards, stubDealFlow} from '@testing/dealFlowServer';
import {dragHorizontally} from '@testing/gestures';
import {countScenarioRenders} from '@testing/renderCounts';

import {BoardScreen} from '../screens/BoardScreen';

it('renders only for the lift and the release of a 60-frame drag', async () => {
  const cards = buildRankedCards('Voltgrid', 'Ledgerly', 'Quillon');
  stubDealFlow(cards);

  const renderCount = await countScenarioRenders(<BoardScreen />, () =>
    dragHorizontally(`drag-${cards[0].id}`, 120, {frameCount: 60}),
  );

  expect(renderCount).toBe(2);
});
