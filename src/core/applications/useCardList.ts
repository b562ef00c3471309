import {useMemo} from 'react';

import {api, type ApplicationCard, type ApplicationPage} from '../api/generated';
import {CURSOR_PAGING} from '../api/paging';
import {selectOperations} from '../offlineQueue/selectors';
import {useAppSelector} from '../store/hooks';
import {buildCardList, type CardListQuery, type CardPage} from './cardList';

const {useListCardPagesInfiniteQuery} = api.injectEndpoints({
  endpoints: build => ({
    listCardPages: build.infiniteQuery<CardPage, CardListQuery, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      providesTags: ['applicationLists'],
      async queryFn({queryArg, pageParam}, _queryApi, _options, sendRequest) {
        const requestedAt = Date.now();
        const params = {...queryArg, cursor: pageParam};
        const {data, error} = await sendRequest({url: '/applications', params});
        // The base query does not type response bodies.
        return error ? {error} : {data: {...(data as ApplicationPage), requestedAt}};
      },
    }),
  }),
});

interface CardList {
  currentData: ApplicationCard[] | undefined;
  error: unknown;
  isFetching: boolean;
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
  refetch: () => unknown;
}

/** A paged list of cards that follows realtime events and the offline queue. */
export function useCardList(query: CardListQuery): CardList {
  const {currentData, originalArgs, error, isFetching, hasNextPage, fetchNextPage, refetch} =
    useListCardPagesInfiniteQuery(query);
  const receivedCards = useAppSelector(state => state.receivedCards);
  const operations = useAppSelector(selectOperations);
  const cards = useMemo(
    () =>
      currentData &&
      originalArgs &&
      buildCardList(originalArgs, currentData.pages, receivedCards, operations),
    [currentData, originalArgs, receivedCards, operations],
  );
  return {currentData: cards, error, isFetching, hasNextPage, fetchNextPage, refetch};
}
