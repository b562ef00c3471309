import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import type {Tone} from '../constants/theme.config';
import {useScaledWindowWidth} from '../hooks/useScaledWindowWidth';
import {useTheme} from '../hooks/useTheme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {IconTile} from './IconTile';
import {Touchable} from './Touchable';

// Below this scaled window width, a value beside the title would break the title's words.
const MIN_INLINE_VALUE_WIDTH = 340;

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Secondary text before the chevron, or under the title at large text. */
  value?: string;
  icon?: IconName;
  /** Draws `icon` on a tinted tile. */
  tone?: Tone;
  leading?: ReactNode;
  /** Replaces the chevron; pass null for nothing. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  isSelected?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  tone,
  leading,
  isDestructive = false,
  isSelected,
  disabled,
  onPress,
  trailing = onPress && <Icon name="chevron-right" size={18} color="secondary" />,
}: ListRowProps): ReactElement {
  const {tw} = useTheme();
  const isValueStacked = useScaledWindowWidth() < MIN_INLINE_VALUE_WIDTH;
  const rowStyle = tw`min-h-[52px] flex-row items-center gap-3 py-3`;
  const content = (
    <>
      {leading}
      {icon && tone && <IconTile icon={icon} tone={tone} />}
      {icon && !tone && <Icon name={icon} color={isDestructive ? 'danger' : 'secondary'} />}
      <View style={tw`flex-1`}>
        <AppText weight="medium" color={isDestructive ? 'danger' : 'text'} numberOfLines={3}>
          {title}
        </AppText>
        {value && isValueStacked ? (
          <AppText variant="caption" weight="medium" color="secondary" numberOfLines={2}>
            {value}
          </AppText>
        ) : null}
        {subtitle ? (
          <AppText variant="caption" color="secondary" numberOfLines={6}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {value && !isValueStacked ? (
        <AppText
          variant="caption"
          color="secondary"
          numberOfLines={2}
          style={tw`max-w-[45%] text-right`}>
          {value}
        </AppText>
      ) : null}
      {trailing}
    </>
  );

  if (!onPress) {
    return <View style={rowStyle}>{content}</View>;
  }
  return (
    <Touchable aria-selected={isSelected} disabled={disabled} onPress={onPress} style={rowStyle}>
      {content}
    </Touchable>
  );
}
