import {useWindowDimensions} from 'react-native';

import {useFontScale} from './useFontScale';

/** The window width divided by the font scale, so that large text counts as a narrower phone. */
export function useScaledWindowWidth(): number {
  return useWindowDimensions().width / useFontScale();
}
