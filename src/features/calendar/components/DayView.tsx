import {addDays} from 'date-fns/addDays';
import {isToday} from 'date-fns/isToday';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RefreshControl, View} from 'react-native';
import Animated from 'react-native-reanimated';

import {SectionStatus} from '@core/api/SectionStatus';
import {FLOATING_BUTTON_CLEARANCE} from '@shared/components';
import {usePullToRefresh} from '@shared/hooks/usePullToRefresh';
import {useTheme} from '@shared/hooks/useTheme';
import {formatDayKey, getMinuteOfDay, MINUTES_PER_HOUR} from '@shared/utils/days';

import {TIMELINE} from '../calendar.config';
import {useCalendarDays} from '../hooks/useCalendarDays';
import {useTimelineEdit} from '../hooks/useTimelineEdit';
import {useTimelineScroll} from '../hooks/useTimelineScroll';
import {layOutMeetings} from '../services/timelineLayout';
import type {CalendarViewProps} from './calendarView';
import {NowLine} from './NowLine';
import {SeriesScopeSheet} from './SeriesScopeSheet';
import {SwipePager} from './SwipePager';
import {TimelineBlock} from './TimelineBlock';
import {TimelineGrid} from './TimelineGrid';
import {WeekStrip} from './WeekStrip';

const MORNING_MINUTE = 9 * MINUTES_PER_HOUR;
const SCROLL_LEAD_MIN = 50;
const CONTENT_PADDING = {paddingTop: TIMELINE.topPadding, paddingBottom: FLOATING_BUTTON_CLEARANCE};

export function DayView({attendeeId, selectedDay, onSelectDay}: CalendarViewProps): ReactElement {
  const {t} = useTranslation('calendar');
  const {colors, tw} = useTheme();
  const scroll = useTimelineScroll();
  const {meetingsByDay, getMonthStatus, refetch} = useCalendarDays(attendeeId, selectedDay);
  const refreshProps = usePullToRefresh(refetch);
  const {saveTiming, scopePrompt} = useTimelineEdit();
  const monthStatus = getMonthStatus(selectedDay);
  const dayKey = formatDayKey(selectedDay);
  const placements = layOutMeetings(meetingsByDay[dayKey] ?? [], selectedDay);

  function scrollToStart(): void {
    const firstMinute = placements[0]?.startMinute ?? MORNING_MINUTE;
    const minute = isToday(selectedDay) ? getMinuteOfDay(Date.now()) : firstMinute;
    const y = Math.max(0, minute - SCROLL_LEAD_MIN) * TIMELINE.pointsPerMinute;
    scroll.scrollRef.current?.scrollTo({y, animated: false});
  }

  return (
    <>
      <View style={tw`gap-3 px-4 py-1`}>
        <WeekStrip selectedDay={selectedDay} itemsByDay={meetingsByDay} onSelectDay={onSelectDay} />
        {!monthStatus.isLoaded && <SectionStatus query={monthStatus} />}
      </View>
      <Animated.ScrollView
        ref={scroll.scrollRef}
        onScroll={scroll.onScroll}
        onLayout={scroll.onLayout}
        onContentSizeChange={scrollToStart}
        refreshControl={<RefreshControl tintColor={colors.secondary} {...refreshProps} />}
        contentContainerStyle={[tw`px-4`, CONTENT_PADDING]}>
        <SwipePager onPage={step => onSelectDay(addDays(selectedDay, step))}>
          <TimelineGrid key={dayKey} day={selectedDay} />
          <View
            pointerEvents="box-none"
            style={[tw`absolute inset-0`, {left: TIMELINE.gutterWidth}]}>
            {placements.map(placement => (
              <TimelineBlock
                key={placement.meeting.id}
                placement={placement}
                scroll={scroll}
                onChangeTiming={saveTiming}
              />
            ))}
            <NowLine day={selectedDay} />
          </View>
        </SwipePager>
      </Animated.ScrollView>
      <SeriesScopeSheet {...scopePrompt} title={t('reschedule.confirm')} />
    </>
  );
}
