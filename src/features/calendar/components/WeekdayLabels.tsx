import {format} from 'date-fns/format';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {AppText} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

import {useWeekDays} from '../hooks/useWeekDays';

export function WeekdayLabels(): ReactElement {
  const {tw} = useTheme();
  const weekDays = useWeekDays();
  return (
    <View aria-hidden style={tw`flex-row pb-0.5`}>
      {weekDays.map(day => (
        <AppText
          key={day.getDay()}
          variant="label"
          color="secondary"
          style={tw`flex-1 text-center`}>
          {format(day, 'EEEEE')}
        </AppText>
      ))}
    </View>
  );
}
