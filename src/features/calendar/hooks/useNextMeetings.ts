import keyBy from 'lodash-es/keyBy';
import uniqBy from 'lodash-es/uniqBy';
import {useMemo} from 'react';

import {
  useGetFounderScheduleQuery,
  useListNextMeetingsQuery,
  type MeetingItem,
} from '@core/api/generated';
import {useCurrentUser} from '@core/session/useCurrentUser';
import {useAppSelector} from '@core/store/hooks';
import {useCurrentTime} from '@shared/hooks/useCurrentTime';

import {CLOCK_INTERVAL_MS} from '../calendar.config';
import {hasEnded} from '../services/meetingDays';
import {resolveMeetings, selectMeetingChanges} from '../services/meetingSelectors';

type NextMeeting = Pick<MeetingItem, 'id' | 'applicationId' | 'title' | 'startAt' | 'durationMin'>;

/** Each application's first meeting that has not ended, by application id, for both roles. */
export function useNextMeetings(): Record<string, NextMeeting | undefined> {
  const isFounder = useCurrentUser().role === 'founder';
  const currentTime = useCurrentTime(CLOCK_INTERVAL_MS);
  const {data: fundPage} = useListNextMeetingsQuery(undefined, {skip: isFounder});
  const {data: schedule} = useGetFounderScheduleQuery(undefined, {skip: !isFounder});
  const changes = useAppSelector(selectMeetingChanges);

  return useMemo(() => {
    const meetings: NextMeeting[] =
      schedule?.meetings ?? resolveMeetings(fundPage?.items ?? [], changes);
    const upcomingMeetings = meetings.filter(
      meeting => meeting.applicationId !== null && !hasEnded(meeting, currentTime),
    );
    return keyBy(uniqBy(upcomingMeetings, 'applicationId'), 'applicationId');
  }, [changes, currentTime, fundPage, schedule]);
}
