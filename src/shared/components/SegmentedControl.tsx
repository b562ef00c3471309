import type {ReactElement} from 'react';
import {View} from 'react-native';

import {ELEVATIONS, MAX_FONT_SCALE} from '../constants/theme.config';
import {useTheme} from '../hooks/useTheme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

// Leaves room for the title and the buttons in a header.
const MAX_COMPACT_FONT_SCALE = 1.3;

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
              isCompact ? tw`min-w-15 px-2.5` : tw`shrink grow px-1.5 py-1`,
              isSelected && [tw.style(look.thumb), ELEVATIONS.low],
            ]}>
            <AppText
              variant="caption"
              weight="semibold"
              color={isSelected ? look.selectedText : look.text}
              maxFontSizeMultiplier={isCompact ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE}
              style={tw`text-center`}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
