import type {ReactElement} from 'react';
import LinearGradient from 'react-native-linear-gradient';

import type {GradientProps} from '@shared/types/platform';

export function Gradient(props: GradientProps): ReactElement {
  return <LinearGradient useAngle {...props} />;
}
