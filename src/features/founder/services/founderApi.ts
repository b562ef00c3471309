import {api, type FounderApplicationPage} from '@core/api/generated';
import {CURSOR_PAGING} from '@core/api/paging';

api.enhanceEndpoints({
  endpoints: {uploadRequestedDocument: {invalidatesTags: ['founderApplications']}},
});

export const {useListFounderApplicationPagesInfiniteQuery} = api.injectEndpoints({
  endpoints: build => ({
    listFounderApplicationPages: build.infiniteQuery<FounderApplicationPage, void, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      providesTags: ['founderApplications'],
      query: ({pageParam}) => ({url: '/founder/applications', params: {cursor: pageParam}}),
    }),
  }),
});
