import {useCallback, useMemo} from 'react';
import {useWindowDimensions} from 'react-native';
import Animated, {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
  type AnimatedRef,
  type ScrollHandlerProcessed,
  type SharedValue,
} from 'react-native-reanimated';

import {getBoardLayout, type BoardLayout} from '../services/boardLayout';

export interface BoardScroll {
  layout: BoardLayout;
  scrollRef: AnimatedRef<Animated.ScrollView>;
  scrollX: SharedValue<number>;
  onScroll: ScrollHandlerProcessed;
  scrollToColumn: (columnIndex: number, options: {animated: boolean}) => void;
}

export function useBoardScroll(): BoardScroll {
  const {width} = useWindowDimensions();
  const layout = useMemo(() => getBoardLayout(width), [width]);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollX = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler(event => scrollX.set(event.contentOffset.x));
  const scrollToColumn = useCallback(
    (columnIndex: number, {animated}: {animated: boolean}) => {
      const x = Math.min(columnIndex * layout.columnWidth, layout.maxScrollX);
      scrollRef.current?.scrollTo({x, animated});
    },
    [layout, scrollRef],
  );
  return {layout, scrollRef, scrollX, onScroll, scrollToColumn};
}
