import {useCallback} from 'react';

import type {ApplicationCard} from '@core/api/generated';
import {moveStage} from '@core/applications/stageThunks';
import {selectCurrentCard} from '@core/applications/useCurrentCard';
import {useAppDispatch} from '@core/store/hooks';
import type {AppThunk} from '@core/store/types';

import type {SwipeStage} from '../services/swipe';

export type DecideCard = (card: ApplicationCard, stage: SwipeStage) => void;

function decideCard(card: ApplicationCard, stage: SwipeStage): AppThunk {
  return (dispatch, getState, {platform}) => {
    // A swipe and a button press can both arrive before the deck has rendered again.
    if (selectCurrentCard(getState(), card).stage === 'new') {
      platform.haptics.playFeedback(stage === 'passed' ? 'impact' : 'success');
      dispatch(moveStage(card, stage, {canCoverHeader: true}));
    }
  };
}

export function useDecideCard(): DecideCard {
  const dispatch = useAppDispatch();
  return useCallback((card, stage) => dispatch(decideCard(card, stage)), [dispatch]);
}
