import {skipToken} from '@reduxjs/toolkit/query';

import type {MeetingItem} from '@core/api/generated';
import {meetingsApi} from '@core/meetings/meetingCache';
import {useAppSelector} from '@core/store/hooks';

import {resolveMeetings, selectMeetingChanges} from '../services/meetingSelectors';
import type {QueryResult} from './queryResult';

export function useApplicationMeetings(applicationId?: string): QueryResult<MeetingItem[]> {
  const query = meetingsApi.useListAllMeetingsQuery(applicationId ? {applicationId} : skipToken);
  const changes = useAppSelector(selectMeetingChanges);
  const meetings = query.currentData && resolveMeetings(query.currentData, changes);
  return {
    ...query,
    currentData: meetings?.filter(meeting => meeting.applicationId === applicationId),
  };
}
