import type {ReactElement, ReactNode} from 'react';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, useSharedValue, withSpring} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {SPRING} from '@shared/constants/theme.config';

const ACTIVATION_DISTANCE = 10;
const PAGE_DISTANCE = 60;
const FADE_DISTANCE = 240;
const FLING_PROJECTION_SEC = 0.1;

export interface SwipePagerProps {
  /** `step` is 1 for the next period and -1 for the previous one. */
  onPage: (step: number) => void;
  children: ReactNode;
}

/** Follows a sideways swipe, then slides the next period in from the opposite side. */
export function SwipePager({onPage, children}: SwipePagerProps): ReactElement {
  const offsetX = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(offsetX.get()) / FADE_DISTANCE),
    transform: [{translateX: offsetX.get()}],
  }));
  const swipeGesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({translationX}) => offsetX.set(translationX))
    .onEnd(({translationX, velocityX}, isCompleted) => {
      const distance = translationX + velocityX * FLING_PROJECTION_SEC;
      if (isCompleted && Math.abs(distance) > PAGE_DISTANCE) {
        const step = -Math.sign(distance);
        scheduleOnRN(onPage, step);
        offsetX.set(step * FADE_DISTANCE);
      }
      offsetX.set(withSpring(0, SPRING));
    });

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <Animated.View style={slideStyle}>{children}</Animated.View>
    </GestureDetector>
  );
}
