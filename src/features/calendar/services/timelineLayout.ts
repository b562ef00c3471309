import {isSameDay} from 'date-fns/isSameDay';
import sortBy from 'lodash-es/sortBy';

import type {MeetingItem} from '@core/api/generated';
import {getEndTime} from '@core/meetings/meetingCache';
import {getMinuteOfDay, MINUTES_PER_DAY} from '@shared/utils/days';

import {TIMELINE} from '../calendar.config';

interface TimeSpan {
  meeting: MeetingItem;
  startMinute: number;
  endMinute: number;
}

export interface TimelinePlacement extends TimeSpan {
  columnIndex: number;
  columnCount: number;
}

function clipToDay(meeting: MeetingItem, day: Date): TimeSpan {
  const endTime = getEndTime(meeting);
  const startMinute = isSameDay(meeting.startAt, day) ? getMinuteOfDay(meeting.startAt) : 0;
  const endMinute = isSameDay(endTime, day) ? getMinuteOfDay(endTime) : MINUTES_PER_DAY;
  return {meeting, startMinute, endMinute: Math.max(endMinute, startMinute + TIMELINE.minBlockMin)};
}

function groupOverlappingSpans(sortedSpans: TimeSpan[]): TimeSpan[][] {
  const groups: TimeSpan[][] = [];
  for (const span of sortedSpans) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.some(({endMinute}) => endMinute > span.startMinute)) {
      lastGroup.push(span);
    } else {
      groups.push([span]);
    }
  }
  return groups;
}

function assignColumns(group: TimeSpan[]): TimelinePlacement[] {
  const columnEndMinutes: number[] = [];
  const spans = group.map(span => {
    const freeIndex = columnEndMinutes.findIndex(endMinute => endMinute <= span.startMinute);
    const columnIndex = freeIndex === -1 ? columnEndMinutes.length : freeIndex;
    columnEndMinutes[columnIndex] = span.endMinute;
    return {...span, columnIndex};
  });
  return spans.map(span => ({...span, columnCount: columnEndMinutes.length}));
}

/** Places the meetings of `day` by wall-clock time, with overlapping ones side by side. */
export function layOutMeetings(meetings: MeetingItem[], day: Date): TimelinePlacement[] {
  const spans = meetings.map(meeting => clipToDay(meeting, day));
  return groupOverlappingSpans(sortBy(spans, 'startMinute')).flatMap(assignColumns);
}
