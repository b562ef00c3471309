import {createSelector} from '@reduxjs/toolkit';
import maxBy from 'lodash-es/maxBy';
import sortBy from 'lodash-es/sortBy';
import uniqBy from 'lodash-es/uniqBy';

import type {MeetingItem} from '@core/api/generated';
import {meetingsApi} from '@core/meetings/meetingCache';
import {applyMeetingChange, type MeetingChange} from '@core/meetings/meetingChanges';
import {MEETING_OPERATIONS} from '@core/offlineQueue/operations/meetingOperations';
import type {QueuedOperation} from '@core/offlineQueue/queueSlice';
import {selectOperations} from '@core/offlineQueue/selectors';
import type {RootState} from '@core/store/types';

type QueuedMeetingChange = Extract<QueuedOperation, MeetingChange>;

function isMeetingChange(operation: QueuedOperation): operation is QueuedMeetingChange {
  return operation.kind in MEETING_OPERATIONS;
}

export const selectMeetingChanges = createSelector([selectOperations], operations =>
  operations.filter(isMeetingChange),
);

/** The newest cached copy, from the meeting's own query or from any list. */
export function selectCachedMeeting(state: RootState, meetingId: string): MeetingItem | undefined {
  const {getMeeting, listAllMeetings} = meetingsApi.endpoints;
  const listedCopies = meetingsApi.util
    .selectCachedArgsForQuery(state, 'listAllMeetings')
    .map(query => listAllMeetings.select(query)(state).data?.find(({id}) => id === meetingId));
  return maxBy([getMeeting.select({meetingId})(state).data, ...listedCopies], 'version');
}

/** Returns the uncancelled meetings in time order, with the pending `changes` applied. */
export function resolveMeetings(meetings: MeetingItem[], changes: MeetingChange[]): MeetingItem[] {
  const newestFirst = sortBy(meetings, ({version}) => -version);
  const currentMeetings = changes
    .reduce(applyMeetingChange, uniqBy(newestFirst, 'id'))
    .filter(({isCancelled}) => !isCancelled);
  return sortBy(currentMeetings, [({startAt}) => Date.parse(startAt), 'id']);
}
