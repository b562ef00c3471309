import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';

import {AppText, Touchable} from '@shared/components';
import type {ColorName} from '@shared/constants/theme.config';
import {useFontScale} from '@shared/hooks/useFontScale';
import {useTheme} from '@shared/hooks/useTheme';

const MIN_VISIBLE_PERCENT = 3;
const DIGIT_WIDTH = 9;

interface BarRowProps {
  label: string;
  /** The row in words, for screen readers and for `onSelect`. */
  description: string;
  count: number;
  maxCount: number;
  color: ColorName;
  barHeight: number;
  leading?: ReactNode;
  trailing?: ReactNode;
  onSelect: (description: string) => void;
}

export function BarRow({
  label,
  description,
  count,
  maxCount,
  color,
  barHeight,
  leading,
  trailing,
  onSelect,
}: BarRowProps): ReactElement {
  const {colors, tw} = useTheme();
  const {i18n} = useTranslation();
  const countWidth = maxCount.toLocaleString(i18n.language).length * DIGIT_WIDTH * useFontScale();
  const percent = count === 0 ? 0 : Math.max((100 * count) / maxCount, MIN_VISIBLE_PERCENT);
  const shape = {height: barHeight, rx: Math.min(barHeight / 2, 6)};
  return (
    <Touchable
      aria-label={description}
      onPress={() => onSelect(description)}
      style={tw`min-h-11 flex-row items-center gap-2.5`}>
      <View style={tw.style('flex-row items-center gap-2', leading ? 'w-32' : 'w-23')}>
        {leading}
        <AppText variant="caption" numberOfLines={2} style={tw`flex-1`}>
          {label}
        </AppText>
      </View>
      <View style={tw`flex-1`}>
        <Svg width="100%" height={barHeight}>
          <Rect {...shape} width="100%" fill={colors.muted} />
          <Rect {...shape} width={`${percent}%`} fill={colors[color]} />
        </Svg>
      </View>
      <AppText
        isTabular
        variant="caption"
        weight="semibold"
        style={[tw`text-right`, {minWidth: countWidth}]}>
        {count.toLocaleString(i18n.language)}
      </AppText>
      {trailing}
    </Touchable>
  );
}
