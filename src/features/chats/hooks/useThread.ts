import {useState} from 'react';

import {isRefusal} from '@core/api/errors';
import {useGetChatThreadQuery, type ThreadDetail} from '@core/api/generated';
import {flattenPages} from '@core/api/paging';
import type {QueryState} from '@core/api/QueryView';
import {chatApi} from '@core/chats/chatApi';

interface Thread extends QueryState<ThreadDetail> {
  /** The first message that was unread when the screen opened. */
  initialUnreadSequence: number | undefined;
}

/** A thread's header and status. Its row in the cached list stands in until they have loaded. */
export function useThread(applicationId: string): Thread {
  const {
    currentData,
    fulfilledTimeStamp = 0,
    error,
    isFetching,
    refetch,
  } = useGetChatThreadQuery({applicationId});
  const listedPages = chatApi.endpoints.listThreadPages.useInfiniteQueryState().data?.pages ?? [];
  const [openedAt] = useState(Date.now);
  const [initialThread, setInitialThread] = useState<ThreadDetail>();
  if (!initialThread && currentData && fulfilledTimeStamp >= openedAt) {
    setInitialThread(currentData);
  }

  const summary = flattenPages(listedPages).find(({id}) => id === applicationId);
  const listedThread: ThreadDetail | undefined = summary && {
    ...summary,
    status: 'open',
    participantNames: [],
    firstUnreadSequence: null,
  };
  const isUnavailable = isRefusal(error);
  return {
    currentData: isUnavailable ? undefined : (currentData ?? listedThread),
    error,
    isFetching,
    refetch,
    initialUnreadSequence: initialThread?.firstUnreadSequence ?? undefined,
  };
}
