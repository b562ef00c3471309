import {isToday} from 'date-fns/isToday';
import range from 'lodash-es/range';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText, Touchable} from '@shared/components';
import type {ColorName} from '@shared/constants/theme.config';
import {useTheme} from '@shared/hooks/useTheme';

import {formatLongDay} from '../services/meetingText';

const MAX_DOT_COUNT = 3;
const MAX_FONT_SCALE = 1.3;

export interface DaySelection {
  selectedDay: Date;
  /** What the dots count, keyed by `formatDayKey`. */
  itemsByDay: Record<string, unknown[]>;
  onSelectDay: (day: Date) => void;
}

interface DayCellProps {
  day: Date;
  dotCount: number;
  isSelected: boolean;
  isOutsideMonth?: boolean;
  onPress: () => void;
}

function getNumberColor({day, isSelected, isOutsideMonth}: DayCellProps): ColorName {
  if (isSelected) {
    return 'onFill';
  }
  if (isToday(day)) {
    return 'primary';
  }
  return isOutsideMonth ? 'secondary' : 'text';
}

export function DayCell(props: DayCellProps): ReactElement {
  const {day, dotCount, isSelected, isOutsideMonth = false, onPress} = props;
  const {t} = useTranslation('calendar');
  const {tw} = useTheme();
  return (
    <Touchable
      aria-label={t('dayLabel', {day: formatLongDay(day), count: dotCount})}
      aria-selected={isSelected}
      onPress={onPress}
      style={tw`h-11.5 items-center self-stretch pt-0.5`}>
      <View
        style={tw.style(
          'size-8.5 items-center justify-center rounded-full',
          isToday(day) && 'bg-primary-tint',
          isSelected && 'bg-primary-fill',
        )}>
        <AppText
          weight={isOutsideMonth ? 'regular' : 'medium'}
          color={getNumberColor(props)}
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {day.getDate()}
        </AppText>
      </View>
      <View style={tw`mt-0.5 flex-row gap-[3px]`}>
        {range(Math.min(dotCount, MAX_DOT_COUNT)).map(index => (
          <View
            key={index}
            style={tw.style(
              'h-[5px] w-[5px] rounded-full',
              isOutsideMonth ? 'bg-primary-soft' : 'bg-primary',
            )}
          />
        ))}
      </View>
    </Touchable>
  );
}
