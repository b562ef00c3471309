import type {ReactElement} from 'react';

import type {ColorName} from '../constants/theme.config';
import {useTheme} from '../hooks/useTheme';
import {BUTTON_VARIANTS} from './Button';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  variant?: keyof typeof BUTTON_VARIANTS;
  color?: ColorName;
  size?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'secondary',
  color = BUTTON_VARIANTS[variant].color,
  size = 44,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const {tw} = useTheme();
  return (
    <Touchable
      aria-label={label}
      style={[
        tw.style('items-center justify-center rounded-full', BUTTON_VARIANTS[variant].classes),
        {width: size, height: size},
        style,
      ]}
      {...touchableProps}>
      <Icon name={icon} size={Math.round(size * 0.45)} color={color} />
    </Touchable>
  );
}
