import {skipToken} from '@reduxjs/toolkit/query';

import type {MeetingItem} from '@core/api/generated';
import type {QueryState} from '@core/api/QueryView';
import {meetingsApi} from '@core/meetings/meetingCache';
import {useAppSelector} from '@core/store/hooks';

import {resolveMeetings, selectMeetingChanges} from '../services/meetingSelectors';

export function useApplicationMeetings(applicationId?: string): QueryState<MeetingItem[]> {
  const query = meetingsApi.useListAllMeetingsQuery(applicationId ? {applicationId} : skipToken);
  const changes = useAppSelector(selectMeetingChanges);
  const meetings = query.currentData && resolveMeetings(query.currentData, changes);
  return {
    ...query,
    currentData: meetings?.filter(meeting => meeting.applicationId === applicationId),
  };
}
