import {useMemo} from 'react';

import type {FounderApplicationSummary} from '@core/api/generated';
import {flattenPages} from '@core/api/paging';

import {useListFounderApplicationPagesInfiniteQuery} from '../services/founderApi';

interface OwnApplications {
  currentData: FounderApplicationSummary[] | undefined;
  error?: unknown;
  isFetching: boolean;
  fetchNextPage: () => void;
  refetch: () => unknown;
}

/** The founder's applications, newest first. */
export function useOwnApplications(): OwnApplications {
  const query = useListFounderApplicationPagesInfiniteQuery();
  const pages = query.currentData?.pages;
  const applications = useMemo(() => pages && flattenPages(pages), [pages]);

  function fetchNextPage(): void {
    if (query.hasNextPage) {
      query.fetchNextPage();
    }
  }

  return {...query, currentData: applications, fetchNextPage};
}
