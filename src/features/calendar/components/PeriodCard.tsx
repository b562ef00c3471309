import {format} from 'date-fns/format';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {AppText, Card} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

import {useWeekDays} from '../hooks/useWeekDays';
import {SwipePager, type SwipePagerProps} from './SwipePager';

const PAGING_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

interface PeriodCardProps extends SwipePagerProps {
  /** Read by screen readers as "Month, January 2027". */
  label: string;
  valueText: string;
}

/** A week or month of days that pages by swipe. A screen reader pages it by the weekday row. */
export function PeriodCard({label, valueText, onPage, children}: PeriodCardProps): ReactElement {
  const {tw} = useTheme();
  const weekDays = useWeekDays();
  return (
    <Card style={tw`overflow-hidden px-2 pb-1 pt-3`}>
      <SwipePager onPage={onPage}>
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuetext={valueText}
          accessibilityActions={PAGING_ACTIONS}
          onAccessibilityAction={({nativeEvent}) =>
            onPage(nativeEvent.actionName === 'increment' ? 1 : -1)
          }
          style={tw`flex-row pb-0.5`}>
          {weekDays.map(day => (
            <AppText
              key={day.getDay()}
              aria-hidden
              variant="label"
              color="secondary"
              style={tw`flex-1 text-center`}>
              {format(day, 'EEEEE')}
            </AppText>
          ))}
        </View>
        {children}
      </SwipePager>
    </Card>
  );
}
