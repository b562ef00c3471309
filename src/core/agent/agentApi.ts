import {api, type AgentConversationPage, type AgentRun, type AgentRunPage} from '../api/generated';
import {CURSOR_PAGING} from '../api/paging';
import type {AppThunk} from '../store/types';

const RUN_PAGE_SIZE = 20;

const agentApi = api.injectEndpoints({
  endpoints: build => ({
    /** The runs of one conversation, newest first. */
    listRunPages: build.infiniteQuery<AgentRunPage, string, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      providesTags: ['agentRuns'],
      query: ({queryArg: conversationId, pageParam: cursor}) => ({
        url: '/agent/runs',
        params: {conversationId, cursor, limit: RUN_PAGE_SIZE},
      }),
    }),
    listConversationPages: build.infiniteQuery<AgentConversationPage, void, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      providesTags: ['agentConversations'],
      query: ({pageParam: cursor}) => ({url: '/agent/conversations', params: {cursor}}),
    }),
  }),
});

export const {useListRunPagesInfiniteQuery, useListConversationPagesInfiniteQuery} = agentApi;

export function isRunActive({state}: AgentRun): boolean {
  return state === 'planning' || state === 'running';
}

/** Puts `run` into its cached conversation, unless a later version is already there. */
export function storeRun(run: AgentRun): AppThunk {
  return agentApi.util.updateQueryData('listRunPages', run.conversationId, ({pages}) => {
    const isKnown = pages.some(page => page.items.some(({id}) => id === run.id));
    for (const page of pages) {
      page.items = page.items.map(item =>
        item.id === run.id && item.version < run.version ? run : item,
      );
    }
    if (!isKnown) {
      pages[0]?.items.unshift(run);
    }
  });
}

export function removeRuns(conversationId: string, runIds: string[]): AppThunk {
  return agentApi.util.updateQueryData('listRunPages', conversationId, ({pages}) => {
    for (const page of pages) {
      page.items = page.items.filter(({id}) => !runIds.includes(id));
    }
  });
}
