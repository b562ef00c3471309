import {useMemo} from 'react';

import {activityApi, type ActivityItem, type ActivityQuery} from '@core/activity/activityApi';
import {flattenPages} from '@core/api/paging';
import {selectOperations} from '@core/offlineQueue/selectors';
import {useAppSelector} from '@core/store/hooks';

import {applyPendingComments} from '../services/pendingComments';

export interface Activity {
  /** Newest first. Queued comments are included even when nothing has loaded. */
  items: ActivityItem[];
  /** Undefined until the first page has loaded. */
  totalCount: number | undefined;
  error: unknown;
  isFetching: boolean;
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
  refetch: () => unknown;
}

export function useActivity(query: ActivityQuery): Activity {
  const {currentData, error, isFetching, hasNextPage, fetchNextPage, refetch} =
    activityApi.useListActivityPagesInfiniteQuery(query);
  const operations = useAppSelector(selectOperations);
  const content = useMemo(() => {
    const pages = currentData?.pages ?? [];
    const storedItems = flattenPages(pages);
    const items = applyPendingComments(storedItems, operations, query.applicationId);
    return {items, totalCount: pages[0] && pages[0].totalCount + items.length - storedItems.length};
  }, [currentData, operations, query.applicationId]);
  return {...content, error, isFetching, hasNextPage, fetchNextPage, refetch};
}
