import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {useAnimatedProps, useSharedValue, withTiming} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';

import {useTheme} from '../hooks/useTheme';
import {getScoreTone} from '../utils/scores';
import {AppText} from './AppText';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const FILL_DURATION_MS = 600;
const START_AT_TOP = {transform: [{rotate: '-90deg'}]};

interface ScoreRingProps {
  score: number;
  size?: number;
  /** Fills on first view and animates changes. Leave it off in recycled list rows. */
  isAnimated?: boolean;
}

export function ScoreRing({score, size = 44, isAnimated = false}: ScoreRingProps): ReactElement {
  const {t} = useTranslation();
  const {colors, tw} = useTheme();
  const strokeWidth = size * 0.09;
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none'};
  const shownScore = useSharedValue(isAnimated ? 0 : score);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - shownScore.get() / 100),
  }));

  useEffect(() => {
    shownScore.set(isAnimated ? withTiming(score, {duration: FILL_DURATION_MS}) : score);
  }, [isAnimated, score, shownScore]);

  return (
    <View
      accessible
      role="img"
      aria-label={t('score.label', {score})}
      style={[tw`items-center justify-center`, {width: size, height: size}]}>
      <View style={[tw`absolute inset-0`, START_AT_TOP]}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors.muted} />
          <AnimatedCircle
            {...circleProps}
            animatedProps={arcProps}
            stroke={colors[`${getScoreTone(score)}Fill`]}
            strokeDasharray={circumference}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <AppText
        weight="bold"
        allowFontScaling={false}
        style={{fontSize: size * 0.35, lineHeight: size * 0.44, letterSpacing: size * -0.01}}>
        {score}
      </AppText>
    </View>
  );
}
