import {useMemo} from 'react';

import type {FounderApplicationSummary} from '@core/api/generated';
import {flattenPages} from '@core/api/paging';
import type {QueryState} from '@core/api/QueryView';

import {useListFounderApplicationPagesInfiniteQuery} from '../services/founderApi';

interface OwnApplications extends QueryState<FounderApplicationSummary[]> {
  fetchNextPage: () => void;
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
