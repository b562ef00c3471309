import type {MeetingItem} from '@core/api/generated';
import {isTargetOfChange} from '@core/meetings/meetingChanges';
import {selectSyncState, type SyncState} from '@core/offlineQueue/syncState';
import {useAppSelector} from '@core/store/hooks';

import {selectMeetingChanges} from '../services/meetingSelectors';

export function useSyncState(meeting: MeetingItem): SyncState | undefined {
  return useAppSelector(state => {
    const change = selectMeetingChanges(state).find(item => isTargetOfChange(meeting, item));
    return selectSyncState(state, change);
  });
}
