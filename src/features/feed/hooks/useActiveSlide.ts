import type {FlashListRef} from '@shopify/flash-list';
import clamp from 'lodash-es/clamp';
import intersection from 'lodash-es/intersection';
import {useEffect, useRef, useState, type RefObject} from 'react';
import type {NativeScrollEvent, NativeSyntheticEvent} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import type {FeedItem} from '../types';
import type {FeedContent} from './useFeed';

/** The item that the user last scrolled to, and the index that it had then. */
interface Anchor {
  id: string | undefined;
  index: number;
}

interface ActiveSlide {
  listRef: RefObject<FlashListRef<FeedItem> | null>;
  activeIndex: number;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  scrollToIndex: (index: number) => void;
}

/** A passed item yields to its successor, and is active again after an undo. */
function findActiveIndex({loadedItems, items}: FeedContent, anchor: Anchor): number {
  const loadedIndex = loadedItems.findIndex(({id}) => id === anchor.id);
  const index =
    loadedIndex === -1
      ? anchor.index
      : intersection(loadedItems.slice(0, loadedIndex), items).length;
  return Math.min(index, items.length - 1);
}

/** Keeps the item on screen in view while others are added or removed above it. */
export function useActiveSlide(content: FeedContent, slideHeight: number): ActiveSlide {
  const {items} = content;
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<FeedItem>>(null);
  const scrolledSlideOffset = useRef(0);
  const [anchor, setAnchor] = useState<Anchor>({id: items[0]?.id, index: 0});
  const activeIndex = findActiveIndex(content, anchor);

  useEffect(() => {
    const offset = activeIndex * slideHeight;
    if (offset !== scrolledSlideOffset.current) {
      scrolledSlideOffset.current = offset;
      listRef.current?.scrollToOffset({offset, animated: false});
    }
  }, [activeIndex, slideHeight]);

  function onScroll({nativeEvent}: NativeSyntheticEvent<NativeScrollEvent>): void {
    const index = clamp(Math.round(nativeEvent.contentOffset.y / slideHeight), 0, items.length - 1);
    if (index * slideHeight !== scrolledSlideOffset.current) {
      scrolledSlideOffset.current = index * slideHeight;
      setAnchor({id: items[index]?.id, index});
    }
  }

  function scrollToIndex(index: number): void {
    const animated = !isMotionReduced && Math.abs(index - activeIndex) === 1;
    listRef.current?.scrollToOffset({offset: index * slideHeight, animated});
  }

  return {listRef, activeIndex, onScroll, scrollToIndex};
}
