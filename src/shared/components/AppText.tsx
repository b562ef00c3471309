import type {ReactElement} from 'react';
import {Text, type TextProps} from 'react-native';

import {
  FONT_FAMILIES,
  MAX_FONT_SCALE,
  TEXT_VARIANTS,
  type ColorName,
} from '../constants/theme.config';
import {useTheme} from '../hooks/useTheme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TEXT_VARIANTS;
  weight?: keyof typeof FONT_FAMILIES;
  color?: ColorName;
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  weight,
  color = 'text',
  isTabular = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const {colors, tw} = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TEXT_VARIANTS[variant],
        {color: colors[color]},
        weight && {fontFamily: FONT_FAMILIES[weight]},
        isTabular && tw`tabular-nums`,
        style,
      ]}
      {...textProps}
    />
  );
}
