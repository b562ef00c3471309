import type {MeetingItem} from '@core/api/generated';
import {isTargetOfChange} from '@core/meetings/meetingChanges';
import {useAppSelector} from '@core/store/hooks';

import {selectMeetingChanges} from '../services/meetingSelectors';

export type SyncState = 'pending' | 'failed';

/** Undefined when the server has confirmed every change to `meeting`. */
export function useSyncState(meeting: MeetingItem): SyncState | undefined {
  return useAppSelector(state => {
    const changes = selectMeetingChanges(state).filter(change => isTargetOfChange(meeting, change));
    if (changes.length > 0) {
      return changes.some(({hasFailed}) => hasFailed) ? 'failed' : 'pending';
    }
  });
}
