import type {ReactElement} from 'react';

import {useTheme} from '../hooks/useTheme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

interface ChipProps extends TouchableProps {
  label: string;
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  isSelected,
  icon,
  trailingIcon,
  style,
  ...touchableProps
}: ChipProps): ReactElement {
  const {tw} = useTheme();
  const color = isSelected ? 'background' : 'text';
  return (
    <Touchable
      aria-selected={isSelected}
      hitSlop={4}
      style={[
        tw`min-h-9 max-w-full flex-row items-center justify-center gap-1.5 rounded-[20px] border px-3 py-1`,
        isSelected ? tw`border-text bg-text` : tw`border-border bg-surface`,
        style,
      ]}
      {...touchableProps}>
      {icon && <Icon name={icon} size={15} color={color} />}
      <AppText variant="caption" weight="medium" color={color} numberOfLines={2} style={tw`shrink`}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
    </Touchable>
  );
}
