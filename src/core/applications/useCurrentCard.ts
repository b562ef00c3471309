import {shallowEqual} from 'react-redux';

import type {ApplicationCard} from '../api/generated';
import {selectOperations} from '../offlineQueue/selectors';
import {useAppSelector} from '../store/hooks';
import type {RootState} from '../store/types';
import {resolveCard} from './resolveCard';

/** Returns `card`, from any response, with later events and pending stage changes applied. */
export function selectCurrentCard(state: RootState, card: ApplicationCard): ApplicationCard {
  return resolveCard(card, state.receivedCards[card.id], selectOperations(state));
}

export function useCurrentCard(card: ApplicationCard): ApplicationCard {
  return useAppSelector(state => selectCurrentCard(state, card), shallowEqual);
}
