import sumBy from 'lodash-es/sumBy';
import {useMemo} from 'react';

import {api, type BoardSummary, type Stage} from '../api/generated';
import {selectOperations} from '../offlineQueue/selectors';
import {useAppSelector} from '../store/hooks';
import {correctSummary, type FetchedSummary} from './boardSummary';
import type {CardListQuery} from './cardList';
import {selectMoves} from './reviewSlice';

const {useFetchBoardSummaryQuery} = api.injectEndpoints({
  endpoints: build => ({
    fetchBoardSummary: build.query<FetchedSummary, CardListQuery>({
      providesTags: ['applicationLists', 'boardSummary'],
      async queryFn(params, _queryApi, _options, sendRequest) {
        const requestedAt = Date.now();
        const {data, error} = await sendRequest({url: '/board/summary', params});
        // The base query does not type response bodies.
        return error ? {error} : {data: {...(data as BoardSummary), requestedAt}};
      },
    }),
  }),
});

export function countApplications({totals}: BoardSummary, stage: Stage): number {
  const stageTotals = totals.filter(total => total.stage === stage);
  // A pending move can subtract a card that a colleague's move has already subtracted.
  return Math.max(
    sumBy(stageTotals, total => total.applicationCount),
    0,
  );
}

/** Counts and totals per stage, including the changes that the server has not reported yet. */
export function useBoardSummary(query: CardListQuery): BoardSummary | undefined {
  const {currentData} = useFetchBoardSummaryQuery(query);
  const moves = useAppSelector(selectMoves);
  const operations = useAppSelector(selectOperations);
  return useMemo(
    () => currentData && correctSummary(currentData, query, moves, operations),
    [currentData, query, moves, operations],
  );
}
