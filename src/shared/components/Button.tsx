import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';

import {useTheme} from '../hooks/useTheme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

export const BUTTON_VARIANTS = {
  primary: {classes: 'bg-primary-fill', color: 'onFill'},
  secondary: {classes: 'border border-border bg-surface', color: 'text'},
  tinted: {classes: 'bg-primary-tint', color: 'primary'},
  plain: {classes: '', color: 'primary'},
  danger: {classes: 'border border-border bg-surface', color: 'danger'},
  destructive: {classes: 'bg-danger-fill', color: 'onFill'},
} as const;

interface ButtonProps extends TouchableProps {
  label: string;
  variant?: keyof typeof BUTTON_VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const {colors, tw} = useTheme();
  const {classes, color} = BUTTON_VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        tw`flex-row items-center justify-center gap-2 rounded-full px-4 py-1`,
        tw.style(classes, isCompact ? 'min-h-11' : 'min-h-[50px]'),
        style,
      ]}
      {...touchableProps}>
      {isLoading && <ActivityIndicator color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} size={isCompact ? 16 : 19} color={color} />}
      <AppText
        weight="semibold"
        color={color}
        style={tw.style('shrink text-center', isCompact ? 'text-[14px]' : 'text-[16px]')}>
        {label}
      </AppText>
    </Touchable>
  );
}
