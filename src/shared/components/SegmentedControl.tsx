import type {ReactElement} from 'react';
import {View} from 'react-native';

import {ELEVATIONS} from '../constants/theme.config';
import {useTheme} from '../hooks/useTheme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface SegmentedControlProps<Value> {
  options: {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
  /** Sizes the segments to their labels, for use in a header. */
  isCompact?: boolean;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  isCompact = false,
}: SegmentedControlProps<Value>): ReactElement {
  const {tw} = useTheme();
  return (
    <View role="tablist" style={tw`flex-row rounded-full bg-muted p-[3px]`}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={{top: 5, bottom: 5}}
            onPress={() => onChange(option.value)}
            style={[
              tw`min-h-[34px] items-center justify-center rounded-full`,
              isCompact ? tw`px-3.5` : tw`flex-1 px-1`,
              isSelected && [tw`bg-raised`, ELEVATIONS.low],
            ]}>
            <AppText
              variant="caption"
              weight="semibold"
              color={isSelected ? 'text' : 'secondary'}
              numberOfLines={1}
              adjustsFontSizeToFit>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
