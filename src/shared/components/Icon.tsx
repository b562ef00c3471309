import {Lucide, type LucideIconName} from '@react-native-vector-icons/lucide/static';
import type {ReactElement} from 'react';

import type {ColorName} from '../constants/theme.config';
import {useTheme} from '../hooks/useTheme';

export type IconName = LucideIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({name, size = 20, color = 'text'}: IconProps): ReactElement {
  const {colors} = useTheme();
  return <Lucide aria-hidden name={name} size={size} color={colors[color]} />;
}
