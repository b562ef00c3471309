import {useEffect, type ReactElement} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {useTheme} from '@shared/hooks/useTheme';

// react-native-video reports the position every 250 ms.
const STEP_TIMING = {duration: 250, easing: Easing.linear};

interface PlaybackBarProps {
  /** From 0 to 1. */
  progress: number;
  style?: StyleProp<ViewStyle>;
}

export function PlaybackBar({progress, style}: PlaybackBarProps): ReactElement {
  const {tw} = useTheme();
  const shownProgress = useSharedValue(progress);
  const fillStyle = useAnimatedStyle(() => ({transform: [{scaleX: shownProgress.get()}]}));

  useEffect(() => {
    const hasLooped = progress < shownProgress.get();
    shownProgress.set(hasLooped ? progress : withTiming(progress, STEP_TIMING));
  }, [progress, shownProgress]);

  return (
    <View aria-hidden style={[tw`h-[3px] overflow-hidden rounded-full bg-on-fill/25`, style]}>
      <Animated.View style={[tw`h-full origin-left bg-on-fill`, fillStyle]} />
    </View>
  );
}
