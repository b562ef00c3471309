import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_WIDTH = 385;

/** True on a small phone or with large text, where headers and rows need a shorter form. */
export function useIsNarrow(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
