import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {Chip} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

interface ChipGroupProps<Value> {
  choices: {value: Value; label: string}[];
  selectedValues: Value[];
  onToggle: (value: Value) => void;
  /** Further chips, after the choices. */
  children?: ReactNode;
}

export function ChipGroup<Value extends string>({
  choices,
  selectedValues,
  onToggle,
  children,
}: ChipGroupProps<Value>): ReactElement {
  const {tw} = useTheme();
  return (
    <View style={tw`flex-row flex-wrap gap-2`}>
      {choices.map(({value, label}) => (
        <Chip
          key={value}
          label={label}
          isSelected={selectedValues.includes(value)}
          onPress={() => onToggle(value)}
        />
      ))}
      {children}
    </View>
  );
}
