import {createSelector} from '@reduxjs/toolkit';
import isEqual from 'lodash-es/isEqual';
import {useMemo} from 'react';

import {api, type ApplicationCard, type ApplicationPage} from '../api/generated';
import {CURSOR_PAGING} from '../api/paging';
import type {QueryState} from '../api/QueryView';
import {selectOperations} from '../offlineQueue/selectors';
import {useAppSelector} from '../store/hooks';
import type {RootState} from '../store/types';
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

interface CardList extends QueryState<ApplicationCard[]> {
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
}

/** A paged list of cards that follows realtime events and the offline queue. */
export function useCardList(query: CardListQuery): CardList {
  const {currentData, originalArgs, error, isFetching, hasNextPage, fetchNextPage, refetch} =
    useListCardPagesInfiniteQuery(query);
  const selectCards = useMemo(
    () =>
      createSelector(
        [(state: RootState) => state.receivedCards, selectOperations],
        (receivedCards, operations) =>
          currentData &&
          originalArgs &&
          buildCardList(originalArgs, currentData.pages, receivedCards, operations),
      ),
    [currentData, originalArgs],
  );
  // Most changes to the queue and the received cards leave this list as it is.
  const cards = useAppSelector(selectCards, isEqual);
  return {currentData: cards, error, isFetching, hasNextPage, fetchNextPage, refetch};
}
