import type {ReactElement} from 'react';
import {View} from 'react-native';

import {TONES, type Tone} from '../constants/theme.config';
import {useTheme} from '../hooks/useTheme';
import {Icon, type IconName} from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({icon, tone = 'primary', size = 36}: IconTileProps): ReactElement {
  const {colors, tw} = useTheme();
  const {foreground, background} = TONES[tone];
  return (
    <View
      style={[
        tw`items-center justify-center`,
        {width: size, height: size, borderRadius: size * 0.3, backgroundColor: colors[background]},
      ]}>
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}
