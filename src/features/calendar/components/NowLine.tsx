import {isSameDay} from 'date-fns/isSameDay';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {useCurrentTime} from '@shared/hooks/useCurrentTime';
import {useTheme} from '@shared/hooks/useTheme';
import {getMinuteOfDay} from '@shared/utils/days';

import {CLOCK_INTERVAL_MS, TIMELINE} from '../calendar.config';

interface NowLineProps {
  day: Date;
}

export function NowLine({day}: NowLineProps): ReactElement | null {
  const {tw} = useTheme();
  const currentTime = useCurrentTime(CLOCK_INTERVAL_MS);
  if (!isSameDay(day, currentTime)) {
    return null;
  }
  const top = getMinuteOfDay(currentTime) * TIMELINE.pointsPerMinute;
  return (
    <View
      pointerEvents="none"
      style={[tw`absolute -left-1 right-0 -mt-1 flex-row items-center`, {top}]}>
      <View style={tw`size-2 rounded-full bg-danger`} />
      <View style={tw`h-px flex-1 bg-danger`} />
    </View>
  );
}
