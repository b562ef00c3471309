import type {MeetingItem, SeriesScope} from '@core/api/generated';
import type {MeetingEdits} from '@core/meetings/meetingChanges';
import {enqueueOperation} from '@core/offlineQueue/queueThunks';
import type {AppThunk} from '@core/store/types';
import {createId} from '@shared/utils/ids';

import {selectCachedMeeting} from './meetingSelectors';

export function createMeeting(meeting: MeetingItem): AppThunk {
  return enqueueOperation({kind: 'createMeeting', payload: {meeting}});
}

export function updateMeeting(
  meeting: MeetingItem,
  edits: MeetingEdits,
  scope: SeriesScope,
): AppThunk {
  return (dispatch, getState) => {
    const isUnsent = selectCachedMeeting(getState(), meeting.id) === undefined;
    const payload = {meeting, edits, scope, isUnsent, changeId: createId()};
    dispatch(enqueueOperation({kind: 'updateMeeting', payload}));
  };
}

export function cancelMeeting(meeting: MeetingItem, scope: SeriesScope): AppThunk {
  return enqueueOperation({kind: 'cancelMeeting', payload: {meeting, scope, changeId: createId()}});
}
