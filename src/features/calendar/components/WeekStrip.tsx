import {addWeeks} from 'date-fns/addWeeks';
import {isSameDay} from 'date-fns/isSameDay';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Card} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';
import {formatDayKey} from '@shared/utils/days';

import {useWeekDays} from '../hooks/useWeekDays';
import {DayCell, type DaySelection} from './DayCell';
import {SwipePager} from './SwipePager';
import {WeekdayLabels} from './WeekdayLabels';

export function WeekStrip({selectedDay, itemsByDay, onSelectDay}: DaySelection): ReactElement {
  const {tw} = useTheme();
  const weekDays = useWeekDays(selectedDay);
  return (
    <Card style={tw`overflow-hidden px-2 pb-1 pt-3`}>
      <SwipePager onPage={step => onSelectDay(addWeeks(selectedDay, step))}>
        <WeekdayLabels />
        <View style={tw`flex-row`}>
          {weekDays.map(day => (
            <View key={formatDayKey(day)} style={tw`flex-1`}>
              <DayCell
                day={day}
                dotCount={itemsByDay[formatDayKey(day)]?.length ?? 0}
                isSelected={isSameDay(day, selectedDay)}
                onPress={() => onSelectDay(day)}
              />
            </View>
          ))}
        </View>
      </SwipePager>
    </Card>
  );
}
