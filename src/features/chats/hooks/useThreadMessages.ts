import uniqBy from 'lodash-es/uniqBy';
import {useEffect, useMemo} from 'react';

import type {QueryState} from '@core/api/QueryView';
import {chatApi, updateHistory} from '@core/chats/chatApi';
import {useAppDispatch} from '@core/store/hooks';

import type {ThreadMessage} from '../services/threadMessages';
import {useUnsentMessages} from './useUnsentMessages';

const OFFLINE_MESSAGE_COUNT = 50;

export interface OlderMessages {
  /** The sequence of the oldest loaded message; 1 when the whole thread is loaded. */
  oldestSequence: number;
  hasFailed: boolean;
  loadPage: (limit?: number) => void;
}

interface ThreadMessages extends QueryState<ThreadMessage[]> {
  olderMessages: OlderMessages;
}

/** A thread's loaded history followed by the user's unsent messages. */
export function useThreadMessages(applicationId: string): ThreadMessages {
  const dispatch = useAppDispatch();
  const {currentData, error, isFetching, refetch} =
    chatApi.useGetMessageHistoryQuery(applicationId);
  const [loadOlderMessages, olderPage] = chatApi.useLoadOlderMessagesMutation();
  const unsentMessages = useUnsentMessages(applicationId);
  const oldestSequence = currentData?.messages[0]?.sequence ?? 1;
  const messages = useMemo(
    () => uniqBy([...(currentData?.messages ?? []), ...unsentMessages], 'id'),
    [currentData, unsentMessages],
  );

  // Trimming on leaving stops one long thread from filling the offline cache.
  useEffect(
    () => () =>
      updateHistory(dispatch, applicationId, history => {
        history.messages = history.messages.slice(-OFFLINE_MESSAGE_COUNT);
      }),
    [applicationId, dispatch],
  );

  function loadPage(limit?: number): void {
    const isRequested = olderPage.isLoading && olderPage.originalArgs?.cursor === oldestSequence;
    if (oldestSequence > 1 && !isRequested) {
      loadOlderMessages({applicationId, cursor: oldestSequence, limit});
    }
  }

  return {
    currentData: currentData || messages.length > 0 ? messages : undefined,
    error,
    isFetching,
    refetch,
    olderMessages: {oldestSequence, hasFailed: olderPage.isError, loadPage},
  };
}
