import {addDays} from 'date-fns/addDays';
import {isBefore} from 'date-fns/isBefore';
import {useMemo} from 'react';

import type {MeetingItem} from '@core/api/generated';
import {useCurrentUser} from '@core/session/useCurrentUser';
import {useCurrentTime} from '@shared/hooks/useCurrentTime';
import {formatDayKey} from '@shared/utils/days';

import {CLOCK_INTERVAL_MS} from '../calendar.config';
import {groupMeetingsByDay, hasEnded} from '../services/meetingDays';
import {useMonthMeetings} from './useMonthMeetings';

const LOOKAHEAD_DAY_COUNT = 14;

function useOwnMeetings(currentTime: number): MeetingItem[] {
  const {id: userId} = useCurrentUser();
  const {meetings} = useMonthMeetings(currentTime, addDays(currentTime, LOOKAHEAD_DAY_COUNT));
  return useMemo(
    () => meetings.filter(({attendeeIds}) => attendeeIds.includes(userId)),
    [meetings, userId],
  );
}

/** The meetings that the signed-in member attends today, ended ones included. */
export function useTodayMeetings(): MeetingItem[] {
  const currentTime = useCurrentTime(CLOCK_INTERVAL_MS);
  const meetings = useOwnMeetings(currentTime);
  const todayKey = formatDayKey(currentTime);
  return useMemo(() => groupMeetingsByDay(meetings)[todayKey] ?? [], [meetings, todayKey]);
}

/** The signed-in member's current or next meeting within `LOOKAHEAD_DAY_COUNT` days. */
export function useOwnNextMeeting(currentTime: number): MeetingItem | undefined {
  const horizon = addDays(currentTime, LOOKAHEAD_DAY_COUNT);
  return useOwnMeetings(currentTime).find(
    meeting => !hasEnded(meeting, currentTime) && isBefore(meeting.startAt, horizon),
  );
}
