import {useCallback} from 'react';

import type {MeetingItem} from '@core/api/generated';
import {getEndTime} from '@core/meetings/meetingCache';
import {useClockFormat} from '@shared/hooks/useClockFormat';

import {formatShortDay} from '../services/meetingText';

/** Returns a formatter for "Today 10:00" or "Thu 14 Jan 10:00". */
export function useMeetingTimeFormat(): (startAt: string) => string {
  const formatClock = useClockFormat();
  return useCallback(
    startAt => `${formatShortDay(startAt)} ${formatClock(startAt)}`,
    [formatClock],
  );
}

/** Returns a formatter for "10:00–10:45". */
export function useTimeRangeFormat(): (
  meeting: Pick<MeetingItem, 'startAt' | 'durationMin'>,
) => string {
  const formatClock = useClockFormat();
  return meeting => `${formatClock(meeting.startAt)}–${formatClock(getEndTime(meeting))}`;
}
