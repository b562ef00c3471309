import clamp from 'lodash-es/clamp';
import {useWindowDimensions} from 'react-native';

import {MAX_FONT_SCALE} from '../constants/theme.config';

/** The factor by which the user's text size enlarges the app's text. */
export function useFontScale(): number {
  return clamp(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE);
}
