import type {ReactElement} from 'react';
import {View, type ViewStyle} from 'react-native';

import type {GradientProps} from '@shared/types/platform';

export function Gradient({colors, angle, style, children}: GradientProps): ReactElement {
  // react-native-web passes this CSS property through.
  const fill = {backgroundImage: `linear-gradient(${angle}deg, ${colors.join(', ')})`} as ViewStyle;
  return <View style={[fill, style]}>{children}</View>;
}
