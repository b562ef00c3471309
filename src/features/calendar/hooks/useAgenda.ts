import {addMonths} from 'date-fns/addMonths';
import {addWeeks} from 'date-fns/addWeeks';
import {eachDayOfInterval} from 'date-fns/eachDayOfInterval';
import {eachMonthOfInterval} from 'date-fns/eachMonthOfInterval';
import {useMemo, useState} from 'react';

import type {MeetingItem} from '@core/api/generated';
import {formatDayKey} from '@shared/utils/days';

import {useCalendarDays} from './useCalendarDays';
import type {MonthStatus} from './useMonthMeetings';

const EARLIER_PAGE_WEEK_COUNT = 2;

/** Without `meeting`, the row stands for a day that has none. */
export interface AgendaRow {
  day: Date;
  dayMeetings: MeetingItem[];
  meeting?: MeetingItem;
}

interface Agenda {
  sections: {key: string; title: string; data: AgendaRow[]}[];
  firstDay: Date;
  lastDay: Date;
  /** The first month of the shown period that has no data yet. */
  unloadedMonth: MonthStatus | undefined;
  showEarlier: () => void;
  showLater: () => void;
  refetch: () => Promise<unknown>;
}

/** The days with meetings in a period that grows both ways from `anchorDay`. */
export function useAgenda(attendeeId: string | null, anchorDay: Date): Agenda {
  const [firstDay, setFirstDay] = useState(anchorDay);
  const [lastDay, setLastDay] = useState(() => addMonths(anchorDay, 1));
  const {meetingsByDay, getMonthStatus, refetch} = useCalendarDays(attendeeId, firstDay, lastDay);
  const isAnchorLoaded = getMonthStatus(anchorDay).isLoaded;

  const sections = useMemo(
    () =>
      eachDayOfInterval({start: firstDay, end: lastDay}).flatMap(day => {
        const key = formatDayKey(day);
        const dayMeetings = meetingsByDay[key] ?? [];
        const data: AgendaRow[] = dayMeetings.map(meeting => ({day, dayMeetings, meeting}));
        if (data.length === 0 && isAnchorLoaded && key === formatDayKey(anchorDay)) {
          data.push({day, dayMeetings});
        }
        return data.length > 0 ? [{key, title: key, data}] : [];
      }),
    [anchorDay, firstDay, isAnchorLoaded, lastDay, meetingsByDay],
  );

  return {
    sections,
    firstDay,
    lastDay,
    unloadedMonth: eachMonthOfInterval({start: firstDay, end: lastDay})
      .map(getMonthStatus)
      .find(({isLoaded}) => !isLoaded),
    showEarlier: () => setFirstDay(addWeeks(firstDay, -EARLIER_PAGE_WEEK_COUNT)),
    showLater: () => setLastDay(addMonths(lastDay, 1)),
    refetch,
  };
}
