import {createSelector} from '@reduxjs/toolkit';
import maxBy from 'lodash-es/maxBy';
import sortBy from 'lodash-es/sortBy';
import uniqBy from 'lodash-es/uniqBy';

import type {MeetingItem} from '@core/api/generated';
import {meetingsApi, type MeetingListQuery} from '@core/meetings/meetingCache';
import {applyMeetingChange, type MeetingChange} from '@core/meetings/meetingChanges';
import {MEETING_OPERATIONS} from '@core/offlineQueue/operations/meetingOperations';
import type {QueuedOperation} from '@core/offlineQueue/queueSlice';
import {selectOperations} from '@core/offlineQueue/selectors';
import type {RootState} from '@core/store/types';

const {getMeeting, listAllMeetings} = meetingsApi.endpoints;

interface CachedList {
  data?: MeetingItem[];
  error?: unknown;
  isLoading: boolean;
}

type ApiRootState = {api: ReturnType<typeof meetingsApi.reducer>};
type QueuedMeetingChange = Extract<QueuedOperation, MeetingChange>;

function isMeetingChange(operation: QueuedOperation): operation is QueuedMeetingChange {
  return operation.kind in MEETING_OPERATIONS;
}

export const selectMeetingChanges = createSelector([selectOperations], operations =>
  operations.filter(isMeetingChange),
);

function selectApiState(state: RootState): ApiRootState {
  // `RootState` is typed from the base API, before its endpoints and tags are injected.
  return state as unknown as ApiRootState;
}

/** Creates a memoised selector for the cache entry of one list. */
export function createListSelector(query: MeetingListQuery): (state: RootState) => CachedList {
  const selectList = listAllMeetings.select(query);
  return state => selectList(selectApiState(state));
}

/** The newest cached copy, from the meeting's own query or from any list. */
export function selectCachedMeeting(state: RootState, meetingId: string): MeetingItem | undefined {
  const apiState = selectApiState(state);
  const listedCopies = meetingsApi.util
    .selectCachedArgsForQuery(apiState, 'listAllMeetings')
    .map(query =>
      listAllMeetings
        .select(query)(apiState)
        .data?.find(({id}) => id === meetingId),
    );
  return maxBy([getMeeting.select({meetingId})(apiState).data, ...listedCopies], 'version');
}

/** Returns the uncancelled meetings in time order, with the pending `changes` applied. */
export function resolveMeetings(meetings: MeetingItem[], changes: MeetingChange[]): MeetingItem[] {
  const newestFirst = sortBy(meetings, ({version}) => -version);
  const currentMeetings = changes
    .reduce(applyMeetingChange, uniqBy(newestFirst, 'id'))
    .filter(({isCancelled}) => !isCancelled);
  return sortBy(currentMeetings, [({startAt}) => Date.parse(startAt), 'id']);
}
