import type {ScrollViewProps} from 'react-native';
import Animated, {
  clamp,
  scrollTo,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useFrameCallback,
  useSharedValue,
  type AnimatedRef,
  type ScrollHandlerProcessed,
  type SharedValue,
} from 'react-native-reanimated';

import {FLOATING_BUTTON_CLEARANCE} from '@shared/components';
import {MINUTES_PER_DAY} from '@shared/utils/days';

import {TIMELINE} from '../calendar.config';

const CONTENT_HEIGHT =
  TIMELINE.topPadding + MINUTES_PER_DAY * TIMELINE.pointsPerMinute + FLOATING_BUTTON_CLEARANCE;

export interface TimelineScroll {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  scrollY: SharedValue<number>;
  viewportHeight: SharedValue<number>;
  /** In points per millisecond; it applies while edge scrolling is active. */
  edgeScrollSpeed: SharedValue<number>;
  setEdgeScrollActive: (isActive: boolean) => void;
  onScroll: ScrollHandlerProcessed;
  onLayout: ScrollViewProps['onLayout'];
}

/** The day timeline's scroll position, which a drag reads and moves on the UI thread. */
export function useTimelineScroll(): TimelineScroll {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollY = useSharedValue(0);
  const viewportHeight = useSharedValue(0);
  const edgeScrollSpeed = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler(event => scrollY.set(event.contentOffset.y));
  const frameCallback = useFrameCallback(({timeSincePreviousFrame}) => {
    const distance = edgeScrollSpeed.get() * (timeSincePreviousFrame ?? 0);
    if (distance !== 0) {
      scrollY.set(clamp(scrollY.get() + distance, 0, CONTENT_HEIGHT - viewportHeight.get()));
      scrollTo(scrollRef, 0, scrollY.get(), false);
    }
  }, false);

  return {
    scrollRef,
    scrollY,
    viewportHeight,
    edgeScrollSpeed,
    setEdgeScrollActive: frameCallback.setActive,
    onScroll,
    onLayout: ({nativeEvent}) => viewportHeight.set(nativeEvent.layout.height),
  };
}
