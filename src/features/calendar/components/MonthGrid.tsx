import {addMonths} from 'date-fns/addMonths';
import {format} from 'date-fns/format';
import {isSameDay} from 'date-fns/isSameDay';
import {isSameMonth} from 'date-fns/isSameMonth';
import {parseISO} from 'date-fns/parseISO';
import {startOfMonth} from 'date-fns/startOfMonth';
import {createContext, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Calendar, type DateData} from 'react-native-calendars';

import {useRequiredContext} from '@shared/hooks/useRequiredContext';
import {useTheme} from '@shared/hooks/useTheme';
import {formatDayKey} from '@shared/utils/days';

import {useWeekStart} from '../hooks/useWeekDays';
import {DayCell, type DaySelection} from './DayCell';
import {PeriodCard} from './PeriodCard';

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

function EmptyHeader(): null {
  return null;
}

export function MonthGrid(selection: DaySelection): ReactElement {
  const {t} = useTranslation('calendar');
  const {tw} = useTheme();
  const weekStart = useWeekStart();
  const monthKey = formatDayKey(startOfMonth(selection.selectedDay));
  return (
    <PeriodCard
      label={t('views.month')}
      valueText={format(selection.selectedDay, 'MMMM yyyy')}
      onPage={step => selection.onSelectDay(addMonths(selection.selectedDay, step))}>
      <DaySelectionContext value={selection}>
        <Calendar
          key={monthKey}
          current={monthKey}
          firstDay={weekStart}
          theme={GRID_THEME}
          customHeader={EmptyHeader}
          dayComponent={MonthDay}
          style={tw`pl-0 pr-0`}
        />
      </DaySelectionContext>
    </PeriodCard>
  );
}
