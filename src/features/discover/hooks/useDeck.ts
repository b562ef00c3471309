import isEqual from 'lodash-es/isEqual';
import {useEffect, useState} from 'react';

import type {ApplicationCard} from '@core/api/generated';
import {refreshCard} from '@core/applications/refreshCard';
import {selectCurrentCard} from '@core/applications/useCurrentCard';
import {useCurrentUser} from '@core/session/useCurrentUser';
import {useAppDispatch, useAppSelector} from '@core/store/hooks';
import type {RootState} from '@core/store/types';

import {advanceDeck, type DeckState} from '../services/deckState';

/** Prefers the stored card at an equal version, as `card` can show a move that was since dropped. */
function selectUnlistedCard(state: RootState, card: ApplicationCard): ApplicationCard {
  const storedCard = state.receivedCards[card.id]?.card;
  const isStoredCurrent = storedCard !== undefined && storedCard.version >= card.version;
  return selectCurrentCard(state, isStoredCurrent ? storedCard : card);
}

/** Follows `topCard` also after it has left `cards`; undefined once it is deleted. */
function useCurrentTopCard(
  topCard: ApplicationCard | undefined,
  cards: ApplicationCard[],
): ApplicationCard | undefined {
  const dispatch = useAppDispatch();
  const [deletedId, setDeletedId] = useState<string>();
  const listedCard = cards.find(({id}) => id === topCard?.id);
  const isUnlisted = topCard !== undefined && !listedCard && topCard.id !== deletedId;
  const unlistedCard = useAppSelector(
    state => (isUnlisted ? selectUnlistedCard(state, topCard) : undefined),
    isEqual,
  );
  // The card was outranked, deleted, or decided while no events arrived; the server knows which.
  const unexplainedId = unlistedCard?.stage === 'new' ? unlistedCard.id : undefined;

  useEffect(() => {
    if (unexplainedId) {
      refreshCard(unexplainedId, dispatch).then(error => {
        if (error?.status === 404) {
          setDeletedId(unexplainedId);
        }
      });
    }
  }, [dispatch, unexplainedId]);

  return listedCard ?? unlistedCard;
}

/** Keeps the card that is being read on top while `cards` changes underneath it. */
export function useDeck(cards: ApplicationCard[]): DeckState {
  const userId = useCurrentUser().id;
  const [previousState, setPreviousState] = useState<DeckState>({topCard: cards[0], decisions: []});
  const currentTopCard = useCurrentTopCard(previousState.topCard, cards);
  const state = advanceDeck(previousState, {cards, currentTopCard, userId});
  if (!isEqual(state, previousState)) {
    setPreviousState(state);
  }
  return state;
}
