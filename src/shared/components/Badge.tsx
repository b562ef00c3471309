import type {ReactElement} from 'react';
import {View} from 'react-native';

import {TONES, type Tone} from '../constants/theme.config';
import {useTheme} from '../hooks/useTheme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({label, tone = 'neutral', icon}: BadgeProps): ReactElement {
  const {colors, tw} = useTheme();
  const {foreground, background} = TONES[tone];
  return (
    <View
      style={[
        tw`max-w-full shrink flex-row items-center gap-1 rounded-2xl px-2.5 py-1`,
        {backgroundColor: colors[background]},
      ]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <AppText
        variant="label"
        weight="semibold"
        color={foreground}
        numberOfLines={2}
        style={tw`shrink`}>
        {label}
      </AppText>
    </View>
  );
}
