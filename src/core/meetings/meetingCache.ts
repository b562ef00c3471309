import {addMinutes} from 'date-fns/addMinutes';
import {isAfter} from 'date-fns/isAfter';

import {api, type ListMeetingsApiArg, type MeetingItem, type MeetingPage} from '../api/generated';
import type {ApiDispatch} from '../offlineQueue/types';
import {applyMeetingChange, type MeetingChange} from './meetingChanges';

const PAGE_SIZE = 200;

export type MeetingListQuery = Pick<ListMeetingsApiArg, 'start' | 'end' | 'applicationId'>;

export const meetingsApi = api.injectEndpoints({
  endpoints: build => ({
    listAllMeetings: build.query<MeetingItem[], MeetingListQuery>({
      providesTags: ['meetings'],
      async queryFn(query, _queryApi, _options, sendRequest) {
        const meetings: MeetingItem[] = [];
        let cursor: string | null = null;
        do {
          const params: ListMeetingsApiArg = {...query, cursor, limit: PAGE_SIZE};
          const {data, error} = await sendRequest({url: '/meetings', params});
          if (error) {
            return {error};
          }
          // The base query does not type response bodies.
          const page = data as MeetingPage;
          meetings.push(...page.items);
          cursor = page.nextCursor;
        } while (cursor);
        return {data: meetings};
      },
    }),
  }),
});

export function getEndTime(meeting: Pick<MeetingItem, 'startAt' | 'durationMin'>): Date {
  return addMinutes(meeting.startAt, meeting.durationMin);
}

function matchesQuery(meeting: MeetingItem, query: MeetingListQuery): boolean {
  return (
    (!query.start || isAfter(getEndTime(meeting), query.start)) &&
    (!query.end || isAfter(query.end, meeting.startAt)) &&
    (!query.applicationId || meeting.applicationId === query.applicationId)
  );
}

/** Keeps a confirmed change on screen between its removal from the queue and the refetch. */
export function storeConfirmedChange(
  dispatch: ApiDispatch,
  change: MeetingChange,
  confirmedMeeting: MeetingItem,
): void {
  const {selectCachedArgsForQuery, updateQueryData, upsertQueryEntries} = meetingsApi.util;
  const queries = dispatch((_, getState) =>
    selectCachedArgsForQuery(getState(), 'listAllMeetings'),
  );
  for (const query of queries) {
    dispatch(
      updateQueryData('listAllMeetings', query, meetings =>
        applyMeetingChange(meetings, change).filter(meeting => matchesQuery(meeting, query)),
      ),
    );
  }
  dispatch(
    updateQueryData('listNextMeetings', undefined, page => {
      page.items = applyMeetingChange(page.items, change);
    }),
  );
  const arg = {meetingId: confirmedMeeting.id};
  dispatch(upsertQueryEntries([{endpointName: 'getMeeting', arg, value: confirmedMeeting}]));
}
