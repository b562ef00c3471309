import type {ReactElement, ReactNode} from 'react';
import {ActivityIndicator, type StyleProp, type ViewStyle} from 'react-native';

import {AppText, Icon, Touchable} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

interface PickerButtonProps {
  /** Read by screen readers before `value`. */
  label: string;
  value: string;
  leading: ReactNode;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

export function PickerButton({
  label,
  value,
  leading,
  isLoading = false,
  style,
  onPress,
}: PickerButtonProps): ReactElement {
  const {colors, tw} = useTheme();
  return (
    <Touchable
      aria-label={`${label}: ${value}`}
      aria-busy={isLoading}
      onPress={onPress}
      style={[
        tw`min-h-11 min-w-[42%] grow flex-row items-center gap-2 rounded-[14px] border border-border bg-surface px-2.5`,
        style,
      ]}>
      {leading}
      <AppText weight="semibold" numberOfLines={1} style={tw`shrink grow`}>
        {value}
      </AppText>
      {isLoading ? (
        <ActivityIndicator color={colors.secondary} />
      ) : (
        <Icon name="chevron-down" size={16} />
      )}
    </Touchable>
  );
}
