import type {MeetingItem} from '@core/api/generated';
import {selectIsOffline} from '@core/connection/connectionSlice';
import {isTargetOfChange} from '@core/meetings/meetingChanges';
import {useAppSelector} from '@core/store/hooks';

import {selectMeetingChanges} from '../services/meetingSelectors';

export type SyncState = 'pending' | 'failed';

/** A change on its first attempt is not reported, so that a normal save shows no flicker. */
export function useSyncState(meeting: MeetingItem): SyncState | undefined {
  return useAppSelector(state => {
    const change = selectMeetingChanges(state).find(item => isTargetOfChange(meeting, item));
    if (change?.hasFailed) {
      return 'failed';
    }
    if (change && (selectIsOffline(state) || change.serverErrorCount > 0)) {
      return 'pending';
    }
  });
}
