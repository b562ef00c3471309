import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View, type ViewStyle} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import type {MeetingItem} from '@core/api/generated';
import {SYNC_MARKS} from '@core/offlineQueue/syncState';
import {AppText, Icon} from '@shared/components';
import {TapTarget} from '@shared/components/TapTarget';
import {ELEVATIONS, TONES} from '@shared/constants/theme.config';
import {useTheme} from '@shared/hooks/useTheme';
import {getMinuteOfDay, setMinuteOfDay} from '@shared/utils/days';
import {joinDetails, pickByName} from '@shared/utils/text';

import {TIMELINE} from '../calendar.config';
import {useBlockDrag} from '../hooks/useBlockDrag';
import {useTimeRangeFormat} from '../hooks/useMeetingTimeFormat';
import {useSyncState} from '../hooks/useSyncState';
import {describeLocation, getShortTitle} from '../services/meetingText';
import type {TimelinePlacement} from '../services/timelineLayout';

const APPLICATION_TONES = ['danger', 'accent', 'warning', 'success'] as const;
const TWO_LINE_MIN = 40;
const THREE_LINE_MIN = 60;
const MAX_FONT_SCALE = 1.2;

interface TimelineBlockProps {
  placement: TimelinePlacement;
  onMove: (meeting: MeetingItem, startAt: string) => void;
}

function shiftStart({startAt}: MeetingItem, shiftMin: number): string {
  return setMinuteOfDay(startAt, getMinuteOfDay(startAt) + shiftMin).toISOString();
}

export function TimelineBlock({placement, onMove}: TimelineBlockProps): ReactElement {
  const {meeting, startMinute, endMinute, columnIndex, columnCount} = placement;
  const {colors, tw} = useTheme();
  const navigation = useNavigation();
  const formatTimeRange = useTimeRangeFormat();
  const syncState = useSyncState(meeting);
  const {dragGesture, positionStyle, shiftMin} = useBlockDrag(startMinute, droppedShiftMin =>
    onMove(meeting, shiftStart(meeting, droppedShiftMin)),
  );
  const {application} = meeting;
  const tone = TONES[application ? pickByName(application.name, APPLICATION_TONES) : 'primary'];
  const isDragged = shiftMin !== null;
  const hasTwoLines = endMinute - startMinute >= TWO_LINE_MIN;
  const title = joinDetails(getShortTitle(meeting), application?.name);
  const timeRange = formatTimeRange({...meeting, startAt: shiftStart(meeting, shiftMin ?? 0)});
  const textProps = {
    variant: 'caption',
    color: tone.foreground,
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  } as const;
  const frame: ViewStyle = {
    height: (endMinute - startMinute) * TIMELINE.pointsPerMinute,
    left: `${(100 * columnIndex) / columnCount}%`,
    width: `${100 / columnCount}%`,
  };

  return (
    <GestureDetector gesture={dragGesture}>
      <Animated.View
        testID={isDragged ? 'dragged-meeting' : undefined}
        style={[tw.style('absolute top-0 py-px pl-1', isDragged && 'z-10'), frame, positionStyle]}>
        <TapTarget
          label={joinDetails(title, timeRange)}
          onPress={() => navigation.navigate('Meeting', {meetingId: meeting.id})}
          style={[
            tw`flex-1 overflow-hidden rounded-[10px] px-2.5`,
            hasTwoLines ? tw`pt-1` : tw`justify-center`,
            {backgroundColor: colors[tone.background]},
            isDragged && ELEVATIONS.high,
          ]}>
          <View style={tw`flex-row items-center gap-1`}>
            {syncState && (
              <Icon name={SYNC_MARKS[syncState].icon} size={13} color={tone.foreground} />
            )}
            <AppText
              {...textProps}
              weight="semibold"
              numberOfLines={endMinute - startMinute >= THREE_LINE_MIN ? 2 : 1}
              style={tw`shrink`}>
              {isDragged && !hasTwoLines ? timeRange : title}
            </AppText>
          </View>
          {hasTwoLines && (
            <AppText {...textProps}>
              {joinDetails(timeRange, columnCount === 1 && describeLocation(meeting.location))}
            </AppText>
          )}
        </TapTarget>
      </Animated.View>
    </GestureDetector>
  );
}
