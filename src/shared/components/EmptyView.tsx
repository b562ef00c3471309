import type {ReactElement, ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';

import {TONES, type Tone} from '../constants/theme.config';
import {useFontScale} from '../hooks/useFontScale';
import {useTheme} from '../hooks/useTheme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

const BACK_CARD_TRANSFORMS = [
  [{translateX: -26}, {rotate: '-11deg'}],
  [{translateX: 26}, {rotate: '11deg'}],
];

// The window height divided by the font scale. Below it, the cards would push the buttons away.
const MIN_ILLUSTRATED_HEIGHT = 560;

interface IllustrationProps {
  icon: IconName;
  tone: Tone;
}

function Illustration({icon, tone}: IllustrationProps): ReactElement {
  const {colors, tw} = useTheme();
  const {foreground, background} = TONES[tone];
  const hasCards = useWindowDimensions().height / useFontScale() >= MIN_ILLUSTRATED_HEIGHT;
  const symbol = (
    <View
      style={[
        tw`size-14 items-center justify-center rounded-full`,
        {backgroundColor: colors[background]},
      ]}>
      <Icon name={icon} size={26} color={foreground} />
    </View>
  );

  if (!hasCards) {
    return symbol;
  }
  return (
    <View style={tw`mb-4 items-center justify-center`}>
      {BACK_CARD_TRANSFORMS.map((transform, index) => (
        <View
          key={index}
          style={[tw`absolute h-30 w-25 rounded-2xl bg-primary-soft/70`, {transform}]}
        />
      ))}
      <View
        style={tw`h-34 w-27 items-center justify-center rounded-2xl border border-border bg-surface`}>
        {symbol}
      </View>
    </View>
  );
}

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
  const {tw} = useTheme();
  return (
    <View style={tw`grow items-center justify-center gap-2 px-6 py-6`}>
      <Illustration icon={icon} tone={tone} />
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
