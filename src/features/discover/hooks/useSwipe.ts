import {useEffect} from 'react';
import {useWindowDimensions, type ViewStyle} from 'react-native';
import {Gesture, type ComposedGesture} from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  type AnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {MAX_TAP_DISTANCE} from '@shared/components/TapTarget';
import {SPRING} from '@shared/constants/theme.config';
import {usePlatform} from '@shared/hooks/usePlatform';

import type {CardLayer} from '../services/deckState';
import {COMMIT_DISTANCE, getSwipeStage, type SwipeStage} from '../services/swipe';

const NEXT_CARD_SCALE = 0.96;
const TILT_DEGREES_PER_SCREEN_WIDTH = 20;
// A tilted card needs more than one width to leave the screen.
const EXIT_DISTANCE_IN_SCREEN_WIDTHS = 1.6;
const EXIT_SPRING = {damping: 16, stiffness: 70, mass: 1, overshootClamping: true};
const EXIT_DIRECTIONS = {top: 0, next: 0, taken: 1, passed: -1};

interface SwipeOptions extends CardLayer {
  onDecide: (stage: SwipeStage) => void;
  onTap: () => void;
}

interface Swipe {
  gesture: ComposedGesture;
  offsetX: SharedValue<number>;
  cardStyle: AnimatedStyle<ViewStyle>;
}

/** Moves a card with the finger, and to its resting point for `position`, on the UI thread. */
export function useSwipe({card, position, onDecide, onTap}: SwipeOptions): Swipe {
  const {playFeedback} = usePlatform().haptics;
  const screenWidth = useWindowDimensions().width;
  const exitDistance = screenWidth * EXIT_DISTANCE_IN_SCREEN_WIDTHS;
  const restingX = EXIT_DIRECTIONS[position] * exitDistance;
  const restingScale = position === 'next' ? NEXT_CARD_SCALE : 1;
  const offsetX = useSharedValue(restingX);
  const offsetY = useSharedValue(0);
  const scale = useSharedValue(restingScale);
  const isDragging = useSharedValue(false);

  useEffect(() => {
    // A colleague's decision or an undo can move the card while a finger holds it.
    if (position !== 'top') {
      isDragging.set(false);
    }
    const isLeaving = restingX !== 0;
    offsetX.set(withSpring(restingX, isLeaving ? EXIT_SPRING : SPRING));
    offsetY.set(withSpring(isLeaving ? offsetY.get() : 0, SPRING));
    scale.set(withSpring(restingScale, SPRING));
  }, [isDragging, offsetX, offsetY, position, restingScale, restingX, scale]);

  const panGesture = Gesture.Pan()
    .withTestId(`swipe-${card.id}`)
    .enabled(position === 'top')
    .maxPointers(1)
    .onStart(() => isDragging.set(true))
    .onUpdate(({translationX, translationY}) => {
      if (!isDragging.get()) {
        return;
      }
      if (Math.abs(offsetX.get()) < COMMIT_DISTANCE && Math.abs(translationX) >= COMMIT_DISTANCE) {
        scheduleOnRN(playFeedback, 'selection');
      }
      offsetX.set(translationX);
      offsetY.set(translationY);
    })
    .onEnd(({translationX, velocityX}, isCompleted) => {
      if (!isDragging.get()) {
        return;
      }
      const stage = isCompleted ? getSwipeStage(translationX, velocityX) : null;
      if (stage) {
        const exitX = Math.sign(translationX) * exitDistance;
        offsetX.set(withSpring(exitX, {...EXIT_SPRING, velocity: velocityX}));
        scheduleOnRN(onDecide, stage);
      } else {
        offsetX.set(withSpring(0, {...SPRING, velocity: velocityX}));
        offsetY.set(withSpring(0, SPRING));
      }
    });
  const tapGesture = Gesture.Tap()
    .enabled(position === 'top')
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(() => scheduleOnRN(onTap));

  const cardStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [
      {translateX: offsetX.get()},
      {translateY: offsetY.get()},
      {rotate: `${(offsetX.get() / screenWidth) * TILT_DEGREES_PER_SCREEN_WIDTH}deg`},
      {scale: scale.get()},
    ],
  }));

  return {gesture: Gesture.Race(panGesture, tapGesture), offsetX, cardStyle};
}
