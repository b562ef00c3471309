import {useNavigation} from '@react-navigation/native';
import {format} from 'date-fns/format';
import range from 'lodash-es/range';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {AppText} from '@shared/components';
import {useClockFormat} from '@shared/hooks/useClockFormat';
import {usePlatform} from '@shared/hooks/usePlatform';
import {useTheme} from '@shared/hooks/useTheme';
import {
  buildTimeOfDay,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  setMinuteOfDay,
} from '@shared/utils/days';

import {TIMELINE} from '../calendar.config';

const SLOT_MINUTES = range(0, MINUTES_PER_DAY, TIMELINE.slotMin);
const SLOT_SIZE = {height: TIMELINE.slotMin * TIMELINE.pointsPerMinute};
const GUTTER_SIZE = {width: TIMELINE.gutterWidth};
const MAX_FONT_SCALE = 1.2;

interface TimelineGridProps {
  day: Date;
}

/** The hour lines, and an empty slot to tap for each half hour. */
function TimelineGridView({day}: TimelineGridProps): ReactElement[] {
  const {t} = useTranslation('calendar');
  const {tw} = useTheme();
  const navigation = useNavigation();
  const formatClock = useClockFormat();
  const hourPattern = usePlatform().device.uses24HourClock() ? 'H:mm' : 'h a';

  return SLOT_MINUTES.map(minute => {
    const startAt = setMinuteOfDay(day, minute).toISOString();
    const isFullHour = minute % MINUTES_PER_HOUR === 0;
    return (
      <View key={minute} style={[tw`flex-row`, SLOT_SIZE]}>
        <AppText
          aria-hidden
          variant="label"
          color="secondary"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[tw`-mt-2`, GUTTER_SIZE]}>
          {isFullHour && format(buildTimeOfDay(minute), hourPattern)}
        </AppText>
        <Pressable
          role="button"
          aria-label={t('newMeetingAt', {time: formatClock(startAt)})}
          onPress={() => navigation.navigate('MeetingForm', {startAt})}
          style={({pressed}) =>
            tw.style('flex-1', isFullHour && 'border-t border-border', pressed && 'bg-primary-tint')
          }
        />
      </View>
    );
  });
}

export const TimelineGrid = memo(TimelineGridView);
