import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {TONES, type Tone} from '../constants/theme.config';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useTheme} from '../hooks/useTheme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface CalloutProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  children?: ReactNode;
}

/** A tinted message inside the content: an explanation, a warning or a failed save. */
export function Callout({
  message,
  title,
  tone = 'primary',
  icon = tone === 'danger' ? 'circle-alert' : 'info',
  children,
}: CalloutProps): ReactElement {
  const {colors, tw} = useTheme();
  const {foreground, background} = TONES[tone];
  useAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[tw`flex-row gap-2.5 rounded-[14px] p-3`, {backgroundColor: colors[background]}]}>
      <Icon name={icon} size={17} color={foreground} />
      <View style={tw`flex-1 gap-0.5`}>
        {title ? (
          <AppText variant="caption" weight="semibold" color={foreground}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="caption" color={foreground}>
          {message}
        </AppText>
        {children}
      </View>
    </View>
  );
}
