import {addMonths} from 'date-fns/addMonths';
import {eachMonthOfInterval} from 'date-fns/eachMonthOfInterval';
import {isSameMonth} from 'date-fns/isSameMonth';
import {startOfMonth} from 'date-fns/startOfMonth';
import {useEffect, useMemo} from 'react';
import {shallowEqual} from 'react-redux';

import type {MeetingItem} from '@core/api/generated';
import type {QueryState} from '@core/api/QueryView';
import {meetingsApi} from '@core/meetings/meetingCache';
import {useAppDispatch, useAppSelector} from '@core/store/hooks';

import {
  createListSelector,
  resolveMeetings,
  selectMeetingChanges,
} from '../services/meetingSelectors';

const {listAllMeetings} = meetingsApi.endpoints;

export interface MonthStatus extends QueryState<MeetingItem[]> {
  isLoaded: boolean;
}

export interface MonthMeetings {
  meetings: MeetingItem[];
  getMonthStatus: (day: Date) => MonthStatus;
  refetch: () => Promise<unknown>;
}

/** Loads each month from that of `firstDay` to that of `lastDay` as its own cache entry. */
export function useMonthMeetings(firstDay: Date | number, lastDay: Date | number): MonthMeetings {
  const dispatch = useAppDispatch();
  const firstMonthTime = startOfMonth(firstDay).getTime();
  const lastMonthTime = startOfMonth(lastDay).getTime();
  const queries = useMemo(
    () =>
      eachMonthOfInterval({start: firstMonthTime, end: lastMonthTime}).map(month => ({
        start: month.toISOString(),
        end: addMonths(month, 1).toISOString(),
      })),
    [firstMonthTime, lastMonthTime],
  );

  // The number of months varies, so they cannot each have a query hook.
  useEffect(() => {
    const subscriptions = queries.map(query =>
      dispatch(listAllMeetings.initiate(query, {forceRefetch: true})),
    );
    return () => subscriptions.forEach(subscription => subscription.unsubscribe());
  }, [dispatch, queries]);

  const selectors = useMemo(() => queries.map(createListSelector), [queries]);
  const results = useAppSelector(state => selectors.map(select => select(state)), shallowEqual);
  const lists = useAppSelector(state => selectors.map(select => select(state).data), shallowEqual);
  const changes = useAppSelector(selectMeetingChanges);
  const meetings = useMemo(() => {
    const cachedMeetings = lists.flatMap(list => list ?? []);
    return resolveMeetings(cachedMeetings, changes);
  }, [lists, changes]);

  function getMonthStatus(day: Date): MonthStatus {
    const result = results[queries.findIndex(({start}) => isSameMonth(start, day))];
    const isLoaded = result?.data !== undefined;
    return {isLoaded, error: result?.error, isFetching: result?.isLoading ?? false, refetch};
  }

  function refetch(): Promise<unknown> {
    const options = {forceRefetch: true, subscribe: false};
    return Promise.all(queries.map(query => dispatch(listAllMeetings.initiate(query, options))));
  }

  return {meetings, getMonthStatus, refetch};
}
