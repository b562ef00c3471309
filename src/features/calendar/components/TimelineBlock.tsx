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
import {joinDetails, pickByName} from '@shared/utils/text';

import {TIMELINE} from '../calendar.config';
import {useBlockDrag} from '../hooks/useBlockDrag';
import {useTimeRangeFormat} from '../hooks/useMeetingTimeFormat';
import {useSyncState} from '../hooks/useSyncState';
import type {TimelineScroll} from '../hooks/useTimelineScroll';
import {describeLocation, getShortTitle} from '../services/meetingText';
import {buildTimingEdit, getResizeGripHeight, type TimingEdit} from '../services/timelineDrag';
import type {TimelinePlacement} from '../services/timelineLayout';

const APPLICATION_TONES = ['danger', 'accent', 'warning', 'success'] as const;
const TWO_LINE_MIN = 40;
const THREE_LINE_MIN = 60;
const MAX_FONT_SCALE = 1.2;

interface TimelineBlockProps {
  placement: TimelinePlacement;
  scroll: TimelineScroll;
  onChangeTiming: (meeting: MeetingItem, edit: TimingEdit) => void;
}

export function TimelineBlock({
  placement,
  scroll,
  onChangeTiming,
}: TimelineBlockProps): ReactElement {
  const {meeting, startMinute, endMinute, columnIndex, columnCount} = placement;
  const {colors, tw} = useTheme();
  const navigation = useNavigation();
  const formatTimeRange = useTimeRangeFormat();
  const syncState = useSyncState(meeting);
  const {dragGesture, positionStyle, shift} = useBlockDrag(placement, scroll, droppedShift =>
    onChangeTiming(meeting, buildTimingEdit(meeting, droppedShift)),
  );
  const {application} = meeting;
  const tone = TONES[application ? pickByName(application.name, APPLICATION_TONES) : 'primary'];
  const isDragged = shift !== null;
  const resizeMin = shift?.mode === 'resize' ? shift.shiftMin : 0;
  const heightMin = Math.max(endMinute - startMinute + resizeMin, TIMELINE.dragStepMin);
  const hasTwoLines = heightMin >= TWO_LINE_MIN;
  const title = joinDetails(getShortTitle(meeting), application?.name);
  const timeRange = formatTimeRange({...meeting, ...(shift && buildTimingEdit(meeting, shift))});
  const textProps = {
    variant: 'caption',
    color: tone.foreground,
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  } as const;
  const frame: ViewStyle = {
    height: heightMin * TIMELINE.pointsPerMinute,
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
              numberOfLines={heightMin >= THREE_LINE_MIN ? 2 : 1}
              style={tw`shrink`}>
              {isDragged && !hasTwoLines ? timeRange : title}
            </AppText>
          </View>
          {hasTwoLines && (
            <AppText {...textProps}>
              {joinDetails(timeRange, columnCount === 1 && describeLocation(meeting.location))}
            </AppText>
          )}
          {getResizeGripHeight(placement) > 0 && (
            <View
              style={[
                tw`absolute bottom-0.5 h-[3px] w-6 self-center rounded-full opacity-30`,
                {backgroundColor: colors[tone.foreground]},
              ]}
            />
          )}
        </TapTarget>
      </Animated.View>
    </GestureDetector>
  );
}
