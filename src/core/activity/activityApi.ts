import {api, type ActivityPage, type CommentItem} from '../api/generated';
import {CURSOR_PAGING} from '../api/paging';
import type {ApiDispatch} from '../offlineQueue/types';

export type ActivityItem = ActivityPage['items'][number];

export interface ActivityQuery {
  applicationId: string;
  isCommentsOnly: boolean;
}

export const activityApi = api.injectEndpoints({
  endpoints: build => ({
    listActivityPages: build.infiniteQuery<ActivityPage, ActivityQuery, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      providesTags: (_result, _error, {applicationId}) => [{type: 'activity', id: applicationId}],
      query: ({queryArg: {applicationId, isCommentsOnly}, pageParam: cursor}) =>
        isCommentsOnly
          ? {url: '/comments', params: {applicationId, cursor}}
          : {url: `/applications/${encodeURIComponent(applicationId)}/activity`, params: {cursor}},
    }),
  }),
});

function updateCachedPages(
  applicationId: string,
  updatePages: (pages: ActivityPage[]) => void,
  dispatch: ApiDispatch,
): void {
  for (const isCommentsOnly of [true, false]) {
    const query = {applicationId, isCommentsOnly};
    dispatch(
      activityApi.util.updateQueryData('listActivityPages', query, ({pages}) => updatePages(pages)),
    );
  }
}

function findPage(pages: ActivityPage[], itemId: string): ActivityPage | undefined {
  return pages.find(({items}) => items.some(({id}) => id === itemId));
}

export function cacheComment(comment: CommentItem, dispatch: ApiDispatch): void {
  function upsertComment(pages: ActivityPage[]): void {
    const page = findPage(pages, comment.id);
    if (page) {
      page.items = page.items.map(item => (item.id === comment.id ? comment : item));
    } else if (pages[0] && comment.editedAt === null) {
      pages[0].items.unshift(comment);
      pages[0].totalCount += 1;
    }
  }
  updateCachedPages(comment.applicationId, upsertComment, dispatch);
}

export function evictComment(
  comment: Pick<CommentItem, 'id' | 'applicationId'>,
  dispatch: ApiDispatch,
): void {
  function removeComment(pages: ActivityPage[]): void {
    const page = findPage(pages, comment.id);
    if (page && pages[0]) {
      page.items = page.items.filter(({id}) => id !== comment.id);
      pages[0].totalCount -= 1;
    }
  }
  updateCachedPages(comment.applicationId, removeComment, dispatch);
}
