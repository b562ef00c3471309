import {useEffect, type ReactElement} from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';

import {ELEVATIONS, SPRING} from '@shared/constants/theme.config';
import {useRequiredContext} from '@shared/hooks/useRequiredContext';
import {useTheme} from '@shared/hooks/useTheme';

import {BoardDragContext} from '../hooks/useBoardDrag';
import {BoardCard, type BoardCardProps} from './BoardCard';

const LIFT_TILT_DEGREES = 3;
const LIFT_SCALE_INCREASE = 0.03;

interface DragOverlayProps extends BoardCardProps {
  width: number;
  /** The parent's distance from the top of the window. */
  containerTop: SharedValue<number>;
}

/** The copy of a card that follows the finger, outside the columns that would clip it. */
export function DragOverlay({width, containerTop, ...cardProps}: DragOverlayProps): ReactElement {
  const {tw} = useTheme();
  const {position} = useRequiredContext(BoardDragContext, 'BoardDragContext');
  const liftProgress = useSharedValue(0);
  const followStyle = useAnimatedStyle(() => {
    const {fingerX, fingerY, gripX, gripY} = position.get();
    return {
      transform: [
        {translateX: fingerX - gripX},
        {translateY: fingerY - gripY - containerTop.get()},
        {rotate: `${liftProgress.get() * LIFT_TILT_DEGREES}deg`},
        {scale: 1 + liftProgress.get() * LIFT_SCALE_INCREASE},
      ],
    };
  });

  useEffect(() => liftProgress.set(withSpring(1, SPRING)), [liftProgress]);

  return (
    <Animated.View
      aria-hidden
      testID="dragged-card"
      style={[
        tw`pointer-events-none absolute left-0 top-0 rounded-[18px]`,
        ELEVATIONS.high,
        {width},
        followStyle,
      ]}>
      <BoardCard {...cardProps} />
    </Animated.View>
  );
}
