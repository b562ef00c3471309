import range from 'lodash-es/range';
import {useEffect, type PropsWithChildren, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import {useTheme} from '../hooks/useTheme';
import {Card} from './Card';

const PULSE_DURATION_MS = 800;

type SkeletonProps = PropsWithChildren<{style?: StyleProp<ViewStyle>}>;

/** Pulses `bg-muted` blocks that have the shape of the content being loaded. */
export function Skeleton({children, style}: SkeletonProps): ReactElement {
  const {t} = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, {duration: PULSE_DURATION_MS}), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible aria-busy aria-label={t('loading')} style={[style, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

interface ListSkeletonProps {
  rowCount?: number;
}

export function ListSkeleton({rowCount = 5}: ListSkeletonProps): ReactElement {
  const {tw} = useTheme();
  return (
    <Skeleton style={tw`gap-3 px-4 pt-1`}>
      {range(rowCount).map(index => (
        <Card key={index} style={tw`flex-row items-center gap-3`}>
          <View style={tw`size-11 rounded-xl bg-muted`} />
          <View style={tw`flex-1 gap-2`}>
            <View style={tw`h-3.5 w-1/2 rounded-full bg-muted`} />
            <View style={tw`h-3 w-4/5 rounded-full bg-muted`} />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}
