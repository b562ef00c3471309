import {useWindowDimensions} from 'react-native';

import type {SlideLayout} from '../types';

const MIN_REGULAR_HEIGHT = 600;

/** A slide cannot scroll, so on a short phone or with large text it shows less. */
export function useIsCompact({size, headerHeight}: SlideLayout): boolean {
  return (size.height - headerHeight) / useWindowDimensions().fontScale < MIN_REGULAR_HEIGHT;
}
