import {api, type NotificationPage} from '@core/api/generated';
import {CURSOR_PAGING} from '@core/api/paging';

export const {useListNotificationPagesInfiniteQuery} = api.injectEndpoints({
  endpoints: build => ({
    listNotificationPages: build.infiniteQuery<NotificationPage, void, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      providesTags: ['notifications'],
      query: ({pageParam}) => ({url: '/notifications', params: {cursor: pageParam}}),
    }),
  }),
});
