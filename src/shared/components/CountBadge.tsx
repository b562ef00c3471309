import type {ReactElement} from 'react';
import {View} from 'react-native';

import {useTheme} from '../hooks/useTheme';
import {AppText} from './AppText';

const MAX_SHOWN_COUNT = 99;

interface CountBadgeProps {
  count: number;
}

export function CountBadge({count}: CountBadgeProps): ReactElement | null {
  const {tw} = useTheme();
  if (count === 0) {
    return null;
  }
  return (
    <View style={tw`min-w-[18px] items-center rounded-full bg-primary-fill px-1.25 py-px`}>
      <AppText variant="label" weight="semibold" color="onFill" maxFontSizeMultiplier={1.2}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}
