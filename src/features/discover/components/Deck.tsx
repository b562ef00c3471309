import {useEffect, type ReactElement} from 'react';
import {View} from 'react-native';

import {QueryView} from '@core/api/QueryView';
import type {CardListQuery} from '@core/applications/cardList';
import {useCardList} from '@core/applications/useCardList';
import {useTheme} from '@shared/hooks/useTheme';

import {useColleagueNotice} from '../hooks/useColleagueNotice';
import {useDecideCard} from '../hooks/useDecideCard';
import {useDeck} from '../hooks/useDeck';
import {listLayers} from '../services/deckState';
import {CardStack} from './CardStack';
import {DeckButtons} from './DeckButtons';
import {DeckSkeleton} from './DeckSkeleton';
import {EmptyDeck} from './EmptyDeck';

const PREFETCH_CARD_COUNT = 20;

interface DeckProps {
  query: CardListQuery;
}

export function Deck({query}: DeckProps): ReactElement {
  const {tw} = useTheme();
  const list = useCardList(query);
  const {currentData: cards = [], hasNextPage, isFetching, error, fetchNextPage} = list;
  const deck = useDeck(cards);
  const decideCard = useDecideCard();
  const shouldPrefetch = hasNextPage && !isFetching && !error && cards.length < PREFETCH_CARD_COUNT;

  useColleagueNotice(deck.decisions[0]);
  useEffect(() => {
    if (shouldPrefetch) {
      fetchNextPage();
    }
  }, [fetchNextPage, shouldPrefetch]);

  return (
    <View style={tw`flex-1`}>
      {!deck.topCard && (
        <View style={tw`absolute inset-0`}>
          <QueryView
            query={hasNextPage ? {...list, currentData: undefined} : list}
            skeleton={<DeckSkeleton />}>
            {() => <EmptyDeck onRefresh={list.refetch} />}
          </QueryView>
        </View>
      )}
      <CardStack layers={listLayers(deck, cards)} onDecide={decideCard} />
      <View pointerEvents="box-none" style={tw`min-h-[68px] justify-center px-4 py-2`}>
        {deck.topCard && <DeckButtons card={deck.topCard} onDecide={decideCard} />}
      </View>
    </View>
  );
}
