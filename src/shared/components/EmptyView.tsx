import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {TONES, type Tone} from '../constants/theme.config';
import {useTheme} from '../hooks/useTheme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

const BACK_CARD_TRANSFORMS = [
  [{translateX: -26}, {rotate: '-11deg'}],
  [{translateX: 26}, {rotate: '11deg'}],
];

interface EmptyViewProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** Buttons for the next action. */
  children?: ReactNode;
}

export function EmptyView({
  icon,
  tone = 'primary',
  title,
  message,
  children,
}: EmptyViewProps): ReactElement {
  const {colors, tw} = useTheme();
  const {foreground, background} = TONES[tone];
  return (
    <View style={tw`grow items-center justify-center gap-2 px-6 py-6`}>
      <View style={tw`mb-4 items-center justify-center`}>
        {BACK_CARD_TRANSFORMS.map((transform, index) => (
          <View
            key={index}
            style={[tw`absolute h-30 w-25 rounded-2xl bg-primary-soft/70`, {transform}]}
          />
        ))}
        <View
          style={tw`h-34 w-27 items-center justify-center rounded-2xl border border-border bg-surface`}>
          <View
            style={[
              tw`size-14 items-center justify-center rounded-full`,
              {backgroundColor: colors[background]},
            ]}>
            <Icon name={icon} size={26} color={foreground} />
          </View>
        </View>
      </View>
      <AppText role="heading" variant="heading" style={tw`text-center`}>
        {title}
      </AppText>
      <AppText color="secondary" style={tw`text-center`}>
        {message}
      </AppText>
      <View style={tw`mt-3 min-w-40 gap-1`}>{children}</View>
    </View>
  );
}
