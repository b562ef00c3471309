import {startOfDay} from 'date-fns/startOfDay';
import {startOfToday} from 'date-fns/startOfToday';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Hint} from '@core/hints/Hint';
import {useCurrentUser} from '@core/session/useCurrentUser';
import {Chip, FloatingButton, Screen, SegmentedControl} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';
import type {ScreenProps} from '@shared/types/routes';
import {formatDayKey} from '@shared/utils/days';

import {AgendaView} from '../components/AgendaView';
import {AttendeeFilter} from '../components/AttendeeFilter';
import {DayView} from '../components/DayView';
import {MonthTitle} from '../components/MonthTitle';
import {MonthView} from '../components/MonthView';

const VIEW_NAMES = ['month', 'agenda', 'day'] as const;
const VIEW_COMPONENTS = {month: MonthView, agenda: AgendaView, day: DayView};

export function CalendarScreen({navigation}: ScreenProps<'Calendar'>): ReactElement {
  const {t} = useTranslation(['calendar', 'common']);
  const {tw} = useTheme();
  const user = useCurrentUser();
  const [viewName, setViewName] = useState<keyof typeof VIEW_COMPONENTS>('month');
  const [attendeeId, setAttendeeId] = useState<string | null>(user.id);
  const [selectedDay, setSelectedDay] = useState<Date>(startOfToday);
  // A jump remounts the view, which resets its scroll position.
  const [jumpCount, setJumpCount] = useState(0);
  const CalendarView = VIEW_COMPONENTS[viewName];

  function jumpToDay(day: Date): void {
    setSelectedDay(startOfDay(day));
    setJumpCount(jumpCount + 1);
  }

  return (
    <Screen
      titleContent={<MonthTitle day={selectedDay} onSelectDay={jumpToDay} />}
      actions={
        <>
          <Chip label={t('common:dates.today')} onPress={() => jumpToDay(new Date())} />
          <AttendeeFilter attendeeId={attendeeId} onChange={setAttendeeId} />
        </>
      }>
      <Hint
        id="calendar"
        title={t('hints.calendar.title')}
        body={t('hints.calendar.body')}
        style={tw`mx-4 mb-2`}>
        <SegmentedControl
          options={VIEW_NAMES.map(name => ({value: name, label: t(`views.${name}`)}))}
          value={viewName}
          onChange={setViewName}
        />
      </Hint>
      <CalendarView
        key={jumpCount}
        attendeeId={attendeeId}
        selectedDay={selectedDay}
        onSelectDay={setSelectedDay}
      />
      <FloatingButton
        icon="plus"
        label={t('newMeeting')}
        onPress={() => navigation.navigate('MeetingForm', {day: formatDayKey(selectedDay)})}
      />
    </Screen>
  );
}
