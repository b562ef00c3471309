import {eachDayOfInterval} from 'date-fns/eachDayOfInterval';
import {isAfter} from 'date-fns/isAfter';
import {subSeconds} from 'date-fns/subSeconds';

import type {MeetingItem} from '@core/api/generated';
import {getEndTime} from '@core/meetings/meetingCache';
import {formatDayKey} from '@shared/utils/days';

/** Keyed by `formatDayKey`. */
export type MeetingsByDay = Record<string, MeetingItem[]>;

/** A meeting across midnight is listed under both days. */
export function groupMeetingsByDay(meetings: MeetingItem[]): MeetingsByDay {
  const meetingsByDay: MeetingsByDay = {};
  for (const meeting of meetings) {
    const lastSecond = subSeconds(getEndTime(meeting), 1);
    for (const day of eachDayOfInterval({start: meeting.startAt, end: lastSecond})) {
      (meetingsByDay[formatDayKey(day)] ??= []).push(meeting);
    }
  }
  return meetingsByDay;
}

export function hasEnded(
  meeting: Pick<MeetingItem, 'startAt' | 'durationMin'>,
  currentTime: number,
): boolean {
  return !isAfter(getEndTime(meeting), currentTime);
}

/** Whether an attendee is still in a meeting that precedes `meeting` in the sorted `dayMeetings`. */
export function overlapsEarlierMeeting(meeting: MeetingItem, dayMeetings: MeetingItem[]): boolean {
  return dayMeetings
    .slice(0, dayMeetings.indexOf(meeting))
    .some(
      earlier =>
        isAfter(getEndTime(earlier), meeting.startAt) &&
        earlier.attendeeIds.some(id => meeting.attendeeIds.includes(id)),
    );
}
