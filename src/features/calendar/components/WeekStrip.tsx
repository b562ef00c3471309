import {addWeeks} from 'date-fns/addWeeks';
import {isSameDay} from 'date-fns/isSameDay';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useTheme} from '@shared/hooks/useTheme';
import {formatDayKey} from '@shared/utils/days';

import {useWeekDays} from '../hooks/useWeekDays';
import {formatLongDay} from '../services/meetingText';
import {DayCell, type DaySelection} from './DayCell';
import {PeriodCard} from './PeriodCard';

export function WeekStrip({selectedDay, itemsByDay, onSelectDay}: DaySelection): ReactElement {
  const {t} = useTranslation('calendar');
  const {tw} = useTheme();
  const weekDays = useWeekDays(selectedDay);
  return (
    <PeriodCard
      label={t('week')}
      valueText={formatLongDay(selectedDay)}
      onPage={step => onSelectDay(addWeeks(selectedDay, step))}>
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
    </PeriodCard>
  );
}
