import {useMemo} from 'react';

import type {ApplicationCard} from '../api/generated';
import {selectOperations} from '../offlineQueue/selectors';
import {useAppSelector} from '../store/hooks';
import {resolveCard} from './resolveCard';

/** Returns `card`, from any response, with later events and pending stage changes applied. */
export function useCurrentCard(card: ApplicationCard): ApplicationCard {
  const received = useAppSelector(state => state.receivedCards[card.id]);
  const operations = useAppSelector(selectOperations);
  return useMemo(() => resolveCard(card, received, operations), [card, received, operations]);
}
