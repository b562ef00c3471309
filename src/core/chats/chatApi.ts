import {api, type MessagePage, type ThreadPage} from '../api/generated';
import {CURSOR_PAGING} from '../api/paging';
import type {ApiDispatch} from '../offlineQueue/types';
import {addMessages, mergeLatestPage, type MessageHistory} from './messageHistory';

interface OlderMessagesRequest {
  applicationId: string;
  cursor: number;
  limit?: number;
}

function buildMessagesPath(applicationId: string): string {
  return `/chats/${encodeURIComponent(applicationId)}/messages`;
}

export const chatApi = api.injectEndpoints({
  endpoints: build => ({
    listThreadPages: build.infiniteQuery<ThreadPage, void, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      providesTags: ['chats'],
      query: ({pageParam}) => ({url: '/chats', params: {cursor: pageParam}}),
    }),
    // Not an infinite query, whose response would overwrite messages that arrived meanwhile.
    getMessageHistory: build.query<MessageHistory, string>({
      query: applicationId => ({url: buildMessagesPath(applicationId)}),
      transformResponse: ({items}: MessagePage) => ({
        messages: [...items].reverse(),
        loadedAt: Date.now(),
      }),
      merge: mergeLatestPage,
    }),
    loadOlderMessages: build.mutation<MessagePage, OlderMessagesRequest>({
      query: ({applicationId, ...params}) => ({url: buildMessagesPath(applicationId), params}),
      async onQueryStarted({applicationId}, {dispatch, queryFulfilled}): Promise<void> {
        const [result] = await Promise.allSettled([queryFulfilled]);
        if (result.status === 'fulfilled') {
          const {items} = result.value.data;
          updateHistory(dispatch, applicationId, history => addMessages(history, items));
        }
      },
    }),
  }),
});

/** Applies the idempotent `recipe` now, and again after a fetch that may create the history. */
export function updateHistory(
  dispatch: ApiDispatch,
  applicationId: string,
  recipe: (history: MessageHistory) => void,
): void {
  const update = chatApi.util.updateQueryData('getMessageHistory', applicationId, recipe);
  dispatch(update);
  dispatch(chatApi.util.getRunningQueryThunk('getMessageHistory', applicationId))?.then(() =>
    dispatch(update),
  );
}
