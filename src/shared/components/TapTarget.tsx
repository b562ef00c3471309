import type {ReactElement, ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

export const MAX_TAP_DISTANCE = 8;
export const ACTIVATE_ACTIONS = [{name: 'activate'}];
const PRESSED_OPACITY = 0.6;

interface TapTargetProps {
  /** Read by screen readers in place of the children's text. */
  label?: string;
  hitSlop?: number;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A button inside a draggable view. Unlike `Touchable`, it competes with the enclosing gestures. */
export function TapTarget({
  label,
  hitSlop = 0,
  onPress,
  style,
  children,
}: TapTargetProps): ReactElement {
  const opacity = useSharedValue(1);
  const pressedStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  const tapGesture = Gesture.Tap()
    .maxDistance(MAX_TAP_DISTANCE)
    .hitSlop(hitSlop)
    .onBegin(() => opacity.set(withTiming(PRESSED_OPACITY)))
    .onStart(() => scheduleOnRN(onPress))
    .onFinalize(() => opacity.set(1));

  return (
    <GestureDetector gesture={tapGesture}>
      <Animated.View
        accessible
        role="button"
        aria-label={label}
        accessibilityActions={ACTIVATE_ACTIONS}
        onAccessibilityAction={onPress}
        hitSlop={hitSlop}
        style={[style, pressedStyle]}>
        {children}
      </Animated.View>
    </GestureDetector>
  );
}
