import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {Chip} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

import {DURATION_OPTIONS_MIN} from '../calendar.config';
import {formatMinutes} from '../services/meetingText';

interface DurationChipsProps {
  durationMin: number;
  onChange: (durationMin: number) => void;
  /** Further chips. */
  children?: ReactNode;
}

export function DurationChips({durationMin, onChange, children}: DurationChipsProps): ReactElement {
  const {tw} = useTheme();
  return (
    <View style={tw`flex-row flex-wrap gap-1.5`}>
      {DURATION_OPTIONS_MIN.map(optionMin => (
        <Chip
          key={optionMin}
          label={formatMinutes(optionMin)}
          isSelected={optionMin === durationMin}
          onPress={() => onChange(optionMin)}
          style={tw`grow px-2`}
        />
      ))}
      {children}
    </View>
  );
}
