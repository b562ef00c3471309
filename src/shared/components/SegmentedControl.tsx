import type {ReactElement} from 'react';
import {View} from 'react-native';

import {ELEVATIONS} from '../constants/theme.config';
import {useTheme} from '../hooks/useTheme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

const PAGE_LOOK = {
  track: 'bg-muted',
  thumb: 'bg-raised',
  text: 'secondary',
  selectedText: 'text',
} as const;
const MEDIA_LOOK = {
  track: 'bg-black/35',
  thumb: 'bg-on-fill',
  text: 'onFill',
  selectedText: 'overlay',
} as const;

interface SegmentedControlProps<Value> {
  options: {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
  /** Sizes the segments to their labels, for use in a header. */
  isCompact?: boolean;
  isOverMedia?: boolean;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  isCompact = false,
  isOverMedia = false,
}: SegmentedControlProps<Value>): ReactElement {
  const {tw} = useTheme();
  const look = isOverMedia ? MEDIA_LOOK : PAGE_LOOK;
  return (
    <View role="tablist" style={tw.style('flex-row rounded-full p-[3px]', look.track)}>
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
              isSelected && [tw.style(look.thumb), ELEVATIONS.low],
            ]}>
            <AppText
              variant="caption"
              weight="semibold"
              color={isSelected ? look.selectedText : look.text}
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
