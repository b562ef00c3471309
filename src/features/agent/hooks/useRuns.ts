import {useEffect, useMemo} from 'react';

import {isRunActive, useListRunPagesInfiniteQuery} from '@core/agent/agentApi';
import type {AgentRun} from '@core/api/generated';
import {flattenPages} from '@core/api/paging';

// Progress normally arrives over the socket; polling covers the times when it is down.
const POLL_INTERVAL_MS = 3000;

export interface RunsQuery {
  /** Oldest first. */
  currentData?: AgentRun[];
  error?: unknown;
  isFetching: boolean;
  hasActiveRun: boolean;
  refetch: () => unknown;
  loadEarlierRuns?: () => void;
}

export function useRuns(conversationId: string): RunsQuery {
  const {currentData, error, isFetching, refetch, hasNextPage, fetchNextPage} =
    useListRunPagesInfiniteQuery(conversationId);
  const runs = useMemo(
    () => currentData && flattenPages(currentData.pages).reverse(),
    [currentData],
  );
  const hasActiveRun = runs?.some(isRunActive) ?? false;

  useEffect(() => {
    if (hasActiveRun) {
      const timer = setInterval(refetch, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [hasActiveRun, refetch]);

  const loadEarlierRuns = hasNextPage ? fetchNextPage : undefined;
  return {currentData: runs, error, isFetching, hasActiveRun, refetch, loadEarlierRuns};
}
