import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {TimedText} from '@core/api/generated';
import {AppText, Touchable} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

import {formatTimestamp} from '../services/recordingText';

interface TimedTextRowProps {
  line: TimedText;
  isActive?: boolean;
  searchPattern?: RegExp | null;
  onPress: (startSec: number) => void;
}

export function TimedTextRow({
  line: {startSec, text},
  isActive = false,
  searchPattern,
  onPress,
}: TimedTextRowProps): ReactElement {
  const {tw} = useTheme();
  // Matches are at the odd indexes.
  const textParts = searchPattern ? text.split(searchPattern) : [text];
  return (
    <Touchable
      aria-selected={isActive}
      onPress={() => onPress(startSec)}
      style={tw`min-h-11 flex-row items-start gap-2.5 py-1.5`}>
      <View
        style={tw.style(
          'rounded-full px-2 py-[3px]',
          isActive ? 'bg-primary-fill' : 'bg-primary-tint',
        )}>
        <AppText
          variant="label"
          weight="semibold"
          color={isActive ? 'onFill' : 'primary'}
          isTabular>
          {formatTimestamp(startSec)}
        </AppText>
      </View>
      <AppText style={tw`flex-1`}>
        {textParts.map((part, index) =>
          index % 2 === 0 ? (
            part
          ) : (
            <AppText key={index} weight="semibold" color="warning" style={tw`bg-warning-tint`}>
              {part}
            </AppText>
          ),
        )}
      </AppText>
    </Touchable>
  );
}
