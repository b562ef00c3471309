import clamp from 'lodash-es/clamp';
import {useWindowDimensions} from 'react-native';

import {MAX_FONT_SCALE} from '@shared/constants/theme.config';

/** The factor by which the user's text size enlarges a card's content. */
export function useFontScale(): number {
  return clamp(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE);
}
