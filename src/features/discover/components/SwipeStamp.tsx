import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {interpolate, useAnimatedStyle, type SharedValue} from 'react-native-reanimated';

import {AppText, Icon} from '@shared/components';
import {ELEVATIONS, PALETTES} from '@shared/constants/theme.config';
import {useTheme} from '@shared/hooks/useTheme';

import {COMMIT_DISTANCE} from '../services/swipe';

// Larger than the overshoot of a card that springs back, which must not show the other stamp.
const FADE_IN_DISTANCE = 24;

// The light palette's fills keep white text readable in both themes.
const STAMPS = {
  take: {
    direction: 1,
    icon: 'check',
    fill: PALETTES.light.success,
    borderClass: 'border-success-fill',
    placementClasses: 'left-4 -rotate-12',
  },
  pass: {
    direction: -1,
    icon: 'x',
    fill: PALETTES.light.danger,
    borderClass: 'border-danger-fill',
    placementClasses: 'right-4 rotate-12',
  },
} as const;

interface SwipeStampProps {
  decision: keyof typeof STAMPS;
  offsetX: SharedValue<number>;
}

/** The outline and label that are fully opaque once releasing the card would decide it. */
export function SwipeStamp({decision, offsetX}: SwipeStampProps): ReactElement {
  const {t} = useTranslation('discover');
  const {tw} = useTheme();
  const {direction, icon, fill, borderClass, placementClasses} = STAMPS[decision];
  const fadeStyle = useAnimatedStyle(() => {
    const distance = offsetX.get() * direction;
    return {opacity: interpolate(distance, [FADE_IN_DISTANCE, COMMIT_DISTANCE], [0, 1], 'clamp')};
  });
  return (
    <Animated.View
      aria-hidden
      style={[
        tw.style('pointer-events-none absolute inset-0 rounded-[26px] border-2', borderClass),
        ELEVATIONS.high,
        fadeStyle,
      ]}>
      <View
        style={[
          tw`absolute top-21 flex-row items-center gap-2 rounded-full px-5 py-3 ${placementClasses}`,
          {backgroundColor: fill},
        ]}>
        <Icon name={icon} size={22} color="onFill" />
        <AppText variant="heading" color="onFill">
          {t(decision)}
        </AppText>
      </View>
    </Animated.View>
  );
}
