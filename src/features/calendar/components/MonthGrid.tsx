import {addMonths} from 'date-fns/addMonths';
import {isSameDay} from 'date-fns/isSameDay';
import {isSameMonth} from 'date-fns/isSameMonth';
import {parseISO} from 'date-fns/parseISO';
import {startOfMonth} from 'date-fns/startOfMonth';
import {createContext, type ReactElement} from 'react';
import {Calendar, type DateData} from 'react-native-calendars';

import {Card} from '@shared/components';
import {useRequiredContext} from '@shared/hooks/useRequiredContext';
import {useTheme} from '@shared/hooks/useTheme';
import {formatDayKey} from '@shared/utils/days';

import {useWeekStart} from '../hooks/useWeekDays';
import {DayCell, type DaySelection} from './DayCell';
import {SwipePager} from './SwipePager';
import {WeekdayLabels} from './WeekdayLabels';

const GRID_THEME = {calendarBackground: 'transparent', weekVerticalMargin: 0};

// The library passes a day component only its own props.
const DaySelectionContext = createContext<DaySelection | null>(null);

interface MonthDayProps {
  date?: DateData;
}

function MonthDay({date}: MonthDayProps): ReactElement | null {
  const selection = useRequiredContext(DaySelectionContext, 'DaySelectionContext');
  if (!date) {
    return null;
  }
  // `date.timestamp` is UTC midnight, which is the previous day west of UTC.
  const day = parseISO(date.dateString);
  return (
    <DayCell
      day={day}
      dotCount={selection.itemsByDay[date.dateString]?.length ?? 0}
      isSelected={isSameDay(day, selection.selectedDay)}
      isOutsideMonth={!isSameMonth(day, selection.selectedDay)}
      onPress={() => selection.onSelectDay(day)}
    />
  );
}

export function MonthGrid(selection: DaySelection): ReactElement {
  const {tw} = useTheme();
  const weekStart = useWeekStart();
  const monthKey = formatDayKey(startOfMonth(selection.selectedDay));
  return (
    <Card style={tw`overflow-hidden px-[3px] pb-1 pt-3`}>
      <SwipePager onPage={step => selection.onSelectDay(addMonths(selection.selectedDay, step))}>
        <DaySelectionContext value={selection}>
          <Calendar
            key={monthKey}
            current={monthKey}
            firstDay={weekStart}
            theme={GRID_THEME}
            customHeader={WeekdayLabels}
            dayComponent={MonthDay}
          />
        </DaySelectionContext>
      </SwipePager>
    </Card>
  );
}
