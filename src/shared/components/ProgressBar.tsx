import clamp from 'lodash-es/clamp';
import type {ReactElement} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';

import type {ColorName} from '../constants/theme.config';
import {useTheme} from '../hooks/useTheme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** Without a label the bar is decorative and hidden from screen readers. */
  label?: string;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  progress,
  label,
  color = 'primaryFill',
  style,
}: ProgressBarProps): ReactElement {
  const {colors, tw} = useTheme();
  const percent = Math.round(clamp(progress, 0, 1) * 100);
  return (
    <View
      role="progressbar"
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[tw`h-1.5 overflow-hidden rounded-full bg-muted`, style]}>
      <View
        style={[tw`h-full rounded-full`, {width: `${percent}%`, backgroundColor: colors[color]}]}
      />
    </View>
  );
}
