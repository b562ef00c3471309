import sumBy from 'lodash-es/sumBy';
import {useMemo} from 'react';

import {useGetBoardSummaryQuery, type BoardSummary, type Stage} from '../api/generated';
import {selectOperations} from '../offlineQueue/selectors';
import {useAppSelector} from '../store/hooks';
import {correctSummary} from './boardSummary';
import type {CardListQuery} from './cardList';
import {selectMoves} from './reviewSlice';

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
  const {currentData} = useGetBoardSummaryQuery(query);
  const moves = useAppSelector(selectMoves);
  const operations = useAppSelector(selectOperations);
  return useMemo(
    () => currentData && correctSummary(currentData, query, moves, operations),
    [currentData, query, moves, operations],
  );
}
