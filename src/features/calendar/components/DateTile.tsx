import {format} from 'date-fns/format';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {AppText} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

interface DateTileProps {
  instant: string;
  isPast?: boolean;
}

export function DateTile({instant, isPast = false}: DateTileProps): ReactElement {
  const {tw} = useTheme();
  const color = isPast ? 'secondary' : 'primary';
  return (
    <View
      aria-hidden
      style={tw.style(
        'size-11 items-center justify-center rounded-[13px]',
        isPast ? 'bg-muted' : 'bg-primary-tint',
      )}>
      <AppText
        weight="semibold"
        color={color}
        allowFontScaling={false}
        style={tw`text-[10px] uppercase leading-[12px]`}>
        {format(instant, 'MMM')}
      </AppText>
      <AppText variant="subheading" weight="bold" color={color} allowFontScaling={false}>
        {format(instant, 'd')}
      </AppText>
    </View>
  );
}
