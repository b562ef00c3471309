import {api, type RecordingDetail, type RecordingPage} from '../api/generated';
import {CURSOR_PAGING} from '../api/paging';
import type {ApiDispatch} from '../offlineQueue/types';

const recordingsApi = api.injectEndpoints({
  endpoints: build => ({
    listRecordingPages: build.infiniteQuery<RecordingPage, {meetingId?: string}, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      providesTags: ['recordings'],
      query: ({queryArg, pageParam}) => ({
        url: '/recordings',
        params: {...queryArg, cursor: pageParam},
      }),
    }),
  }),
});

export const {useListRecordingPagesInfiniteQuery} = recordingsApi;

/** Applies `updatePages` to the fund's list and to that of the meeting. */
export function updateRecordingLists(
  dispatch: ApiDispatch,
  meetingId: string | null,
  updatePages: (pages: RecordingPage[]) => void,
): void {
  for (const query of meetingId ? [{}, {meetingId}] : [{}]) {
    dispatch(
      recordingsApi.util.updateQueryData('listRecordingPages', query, ({pages}) => {
        updatePages(pages);
      }),
    );
  }
}

export function cacheRecording(dispatch: ApiDispatch, recording: RecordingDetail): void {
  dispatch(
    api.util.upsertQueryEntries([
      {endpointName: 'getRecording', arg: {recordingId: recording.id}, value: recording},
    ]),
  );
}
