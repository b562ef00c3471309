import {addMonths} from 'date-fns/addMonths';
import {useMemo} from 'react';

import {groupMeetingsByDay, type MeetingsByDay} from '../services/meetingDays';
import {useMonthMeetings, type MonthMeetings} from './useMonthMeetings';

interface CalendarDays extends Omit<MonthMeetings, 'meetings'> {
  meetingsByDay: MeetingsByDay;
}

/**
 * The meetings of one attendee, or of the whole fund when `attendeeId` is null. The months before
 * and after the period are loaded too, so that paging shows no spinner.
 */
export function useCalendarDays(
  attendeeId: string | null,
  firstDay: Date,
  lastDay = firstDay,
): CalendarDays {
  const {meetings, ...months} = useMonthMeetings(addMonths(firstDay, -1), addMonths(lastDay, 1));
  const meetingsByDay = useMemo(
    () =>
      groupMeetingsByDay(
        meetings.filter(({attendeeIds}) => attendeeId === null || attendeeIds.includes(attendeeId)),
      ),
    [attendeeId, meetings],
  );
  return {...months, meetingsByDay};
}
