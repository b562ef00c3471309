import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {TONES, type Tone} from '../constants/theme.config';
import {useTheme} from '../hooks/useTheme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface NoticeBarProps {
  icon: IconName;
  tone: Tone;
  children: ReactNode;
}

/** A full-width strip under the screen header. */
export function NoticeBar({icon, tone, children}: NoticeBarProps): ReactElement {
  const {colors, tw} = useTheme();
  const {foreground, background} = TONES[tone];
  return (
    <View
      aria-live="polite"
      style={[
        tw`mb-2 flex-row items-center justify-center gap-1.5 px-4 py-2`,
        {backgroundColor: colors[background]},
      ]}>
      <Icon name={icon} size={15} color={foreground} />
      <AppText variant="caption" color={foreground} style={tw`shrink`}>
        {children}
      </AppText>
    </View>
  );
}
