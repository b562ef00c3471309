import type {ReactElement} from 'react';
import {View} from 'react-native';

import {SectionStatus} from '@core/api/SectionStatus';
import {ScrollContent, SectionHeader} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';
import {formatDayKey} from '@shared/utils/days';

import {useCalendarDays} from '../hooks/useCalendarDays';
import {formatDayHeading} from '../services/meetingText';
import type {CalendarViewProps} from './calendarView';
import {EmptyDayCard} from './EmptyDayCard';
import {MeetingRow} from './MeetingRow';
import {MonthGrid} from './MonthGrid';

export function MonthView({attendeeId, selectedDay, onSelectDay}: CalendarViewProps): ReactElement {
  const {tw} = useTheme();
  const {meetingsByDay, getMonthStatus, refetch} = useCalendarDays(attendeeId, selectedDay);
  const monthStatus = getMonthStatus(selectedDay);
  const meetings = meetingsByDay[formatDayKey(selectedDay)] ?? [];

  return (
    <ScrollContent onRefresh={refetch}>
      <MonthGrid selectedDay={selectedDay} itemsByDay={meetingsByDay} onSelectDay={onSelectDay} />
      <View style={tw`gap-2.5 pb-18`}>
        <SectionHeader title={formatDayHeading(selectedDay)} />
        {meetings.map(meeting => (
          <MeetingRow key={meeting.id} meeting={meeting} day={selectedDay} dayMeetings={meetings} />
        ))}
        {!monthStatus.isLoaded && <SectionStatus query={monthStatus} />}
        {monthStatus.isLoaded && meetings.length === 0 && <EmptyDayCard day={selectedDay} />}
      </View>
    </ScrollContent>
  );
}
