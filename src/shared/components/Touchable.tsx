import type {ReactElement} from 'react';
import {Pressable, type PressableProps, type StyleProp, type ViewStyle} from 'react-native';

import {useTheme} from '../hooks/useTheme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button-role `Pressable` with the app's pressed and disabled states. */
export function Touchable({style, disabled, ...pressableProps}: TouchableProps): ReactElement {
  const {tw} = useTheme();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({pressed}) => [style, pressed && tw`opacity-60`, disabled && tw`opacity-40`]}
      {...pressableProps}
    />
  );
}
