import {waitFor} from '@testing-library/react-native';
import fc from 'fast-check';

import {buildCard} from '@testing/builders';
import {setNetworkConnected, startRuntime} from '@testing/runtime';

import {resolveCard} from '../../applications/resolveCard';
import {moveStage, undoStageChange} from '../../applications/stageThunks';
import {selectUndoableChange} from '../../applications/undoSlice';
import {selectOperations} from '../selectors';
import {startStageServer} from './stageServer';

const SEED = 20270110;
const CARDS = ['a', 'b', 'c'].map(id => buildCard({id}));
const STORAGE_WRITE_MS = 50;

const stepArbitrary = fc.record({
  kind: fc.constantFrom(
    'swipe',
    'swipe',
    'undo',
    'disconnect',
    'reconnect',
    'loseResponse',
    'restart',
  ),
  card: fc.constantFrom(...CARDS),
  stage: fc.constantFrom('in_review', 'pipeline', 'passed'),
  pauseMs: fc.constantFrom(0, 0, 10, 2000),
});

function getShownCard({store}, card) {
  const state = store.getState();
  return resolveCard(card, state.receivedCards[card.id], selectOperations(state));
}

/** Runs `steps` and returns each card's stage as intended, as stored and as shown. */
async function runSteps(steps) {
  const server = startStageServer(CARDS);
  const intendedStages = Object.fromEntries(CARDS.map(({id, stage}) => [id, stage]));
  let runtime = await startRuntime();

  const actionsByKind = {
    swipe({card, stage}) {
      runtime.store.dispatch(moveStage(getShownCard(runtime, card), stage));
      intendedStages[card.id] = stage;
    },
    undo() {
      const change = selectUndoableChange(runtime.store.getState());
      if (change) {
        runtime.store.dispatch(undoStageChange(change));
        intendedStages[change.card.id] = change.card.stage;
      }
    },
    disconnect: () => setNetworkConnected(false),
    reconnect: () => setNetworkConnected(true),
    loseResponse() {
      server.lostResponseCount += 1;
    },
    async restart() {
      runtime.stopRuntime();
      await jest.advanceTimersByTimeAsync(STORAGE_WRITE_MS);
      runtime = await startRuntime({storage: runtime.storage});
    },
  };
  for (const step of steps) {
    await actionsByKind[step.kind](step);
    if (step.pauseMs > 0) {
      await jest.advanceTimersByTimeAsync(step.pauseMs);
    }
  }

  await setNetworkConnected(true);
  await waitFor(() => expect(selectOperations(runtime.store.getState())).toEqual([]), {
    timeout: 600_000,
    interval: 500,
  });
  runtime.stopRuntime();
  return CARDS.map(card => ({
    intended: intendedStages[card.id],
    stored: server.cardsById[card.id].stage,
    shown: getShownCard(runtime, card).stage,
  }));
}

it('converges with the server under any interleaving of swipes, undos and faults', async () => {
  jest.useFakeTimers({doNotFake: ['queueMicrotask', 'nextTick']});

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, {minLength: 5, maxLength: 25}), async steps => {
      for (const {intended, stored, shown} of await runSteps(steps)) {
        expect({stored, shown}).toEqual({stored: intended, shown: intended});
      }
    }),
    {seed: SEED, numRuns: 100},
  );
});
