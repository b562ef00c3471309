import {useGetMeetingQuery, type MeetingItem} from '@core/api/generated';
import type {QueryState} from '@core/api/QueryView';
import {applyMeetingChange} from '@core/meetings/meetingChanges';
import {useAppSelector} from '@core/store/hooks';

import {selectCachedMeeting, selectMeetingChanges} from '../services/meetingSelectors';

interface MeetingResult extends QueryState<MeetingItem> {
  /** True while the meeting exists only in the offline queue. */
  isUnsent: boolean;
}

/** One meeting with its pending changes; offline, it comes from any visited month. */
export function useMeeting(meetingId: string): MeetingResult {
  const cachedMeeting = useAppSelector(state => selectCachedMeeting(state, meetingId));
  const changes = useAppSelector(selectMeetingChanges);
  const meeting = changes
    .reduce(applyMeetingChange, cachedMeeting ? [cachedMeeting] : [])
    .find(({id}) => id === meetingId);
  const isUnsent = meeting !== undefined && cachedMeeting === undefined;
  const {error, isFetching, refetch} = useGetMeetingQuery({meetingId}, {skip: isUnsent});
  return {currentData: meeting, error, isFetching, refetch, isUnsent};
}
