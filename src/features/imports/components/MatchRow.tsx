import type {ReactElement} from 'react';
import {View} from 'react-native';

import {AppText, Badge, Icon, Touchable} from '@shared/components';
import type {Tone} from '@shared/constants/theme.config';
import {useTheme} from '@shared/hooks/useTheme';

interface MatchRowProps {
  source: string;
  caption: string;
  target: string;
  tone: Tone;
  onPress: () => void;
}

/** A column or value of the file, and what it is imported as. */
export function MatchRow({source, caption, target, tone, onPress}: MatchRowProps): ReactElement {
  const {tw} = useTheme();
  return (
    <Touchable
      aria-label={`${source}: ${target}`}
      accessibilityHint={caption}
      onPress={onPress}
      style={tw`min-h-[52px] flex-row items-center gap-2 py-2.5`}>
      <View style={tw`flex-1`}>
        <AppText weight="medium" numberOfLines={2}>
          {source}
        </AppText>
        <AppText variant="caption" color="secondary" numberOfLines={1}>
          {caption}
        </AppText>
      </View>
      <View style={tw`max-w-[50%] flex-row`}>
        <Badge label={target} tone={tone} />
      </View>
      <Icon name="chevron-down" size={16} color="secondary" />
    </Touchable>
  );
}
