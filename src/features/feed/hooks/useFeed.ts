import {useMemo} from 'react';

import {api, type FeedPage} from '@core/api/generated';
import {CURSOR_PAGING, flattenPages} from '@core/api/paging';
import type {QueryState} from '@core/api/QueryView';
import {resolveCard} from '@core/applications/resolveCard';
import {selectOperations} from '@core/offlineQueue/selectors';
import {useAppSelector} from '@core/store/hooks';

import type {FeedItem} from '../types';

const PAGE_SIZE = 20;

const {useListFeedPagesInfiniteQuery} = api.injectEndpoints({
  endpoints: build => ({
    listFeedPages: build.infiniteQuery<FeedPage, void, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      providesTags: ['feed'],
      query: ({pageParam}) => ({url: '/feed', params: {cursor: pageParam, limit: PAGE_SIZE}}),
    }),
  }),
});

export interface FeedContent {
  loadedItems: FeedItem[];
  /** `loadedItems` without the applications that were passed since they were loaded. */
  items: FeedItem[];
}

interface Feed extends QueryState<FeedContent> {
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
}

export function useFeed(): Feed {
  const {currentData, error, isFetching, hasNextPage, fetchNextPage, refetch} =
    useListFeedPagesInfiniteQuery();
  const receivedCards = useAppSelector(state => state.receivedCards);
  const operations = useAppSelector(selectOperations);

  const content = useMemo(() => {
    if (!currentData) {
      return undefined;
    }
    const loadedItems = flattenPages(currentData.pages);
    const items = loadedItems.filter(
      item =>
        item.type === 'news' ||
        resolveCard(item.application, receivedCards[item.application.id], operations).stage !==
          'passed',
    );
    return {loadedItems, items};
  }, [currentData, operations, receivedCards]);

  return {currentData: content, error, isFetching, hasNextPage, fetchNextPage, refetch};
}
