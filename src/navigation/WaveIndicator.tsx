import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import Animated, {useAnimatedStyle, withSpring} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';

import {SPRING} from '@shared/constants/theme.config';
import {useTheme} from '@shared/hooks/useTheme';

const CREST_WIDTH = 156;
const CREST_OUTLINE = 'M0 80C46 80 26 0 78 0s32 80 78 80z';

interface WaveIndicatorProps {
  selectedIndex: number;
  tabCount: number;
}

export function WaveIndicator({selectedIndex, tabCount}: WaveIndicatorProps): ReactElement {
  const {colors, tw} = useTheme();
  const {width} = useWindowDimensions();
  const offsetX = ((selectedIndex + 0.5) * width) / tabCount - CREST_WIDTH / 2;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{translateX: withSpring(offsetX, SPRING)}],
  }));
  return (
    <Animated.View
      aria-hidden
      style={[tw`absolute bottom-0 left-0 top-[3px]`, {width: CREST_WIDTH}, slideStyle]}>
      <Svg width="100%" height="100%" viewBox="0 0 156 80" preserveAspectRatio="none">
        <Path d={CREST_OUTLINE} fill={colors.primaryTint} />
      </Svg>
    </Animated.View>
  );
}
