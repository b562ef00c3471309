import {FlashList} from '@shopify/flash-list';
import {useState, type ReactElement} from 'react';
import {RefreshControl, View} from 'react-native';

import {usePullToRefresh} from '@shared/hooks/usePullToRefresh';
import {useTheme} from '@shared/hooks/useTheme';

import {useActiveSlide} from '../hooks/useActiveSlide';
import type {FeedContent} from '../hooks/useFeed';
import type {FeedItem, SlideLayout} from '../types';
import {ActivitySlide} from './ActivitySlide';
import {NewItemsButton} from './NewItemsButton';
import {NewsSlide} from './NewsSlide';
import {PitchSlide} from './PitchSlide';

// The previous and the next slide keep a paused player, so at most three are mounted.
const PRELOAD_DISTANCE = 1;
// `useActiveSlide` keeps the position, in whole slides.
const DISABLED_POSITION_TRACKING = {disabled: true};

interface SlideListProps {
  content: FeedContent;
  layout: SlideLayout;
  onRefresh: () => unknown;
  /** Absent after the last page. */
  onLoadMore?: () => void;
}

export function SlideList({content, layout, onRefresh, onLoadMore}: SlideListProps): ReactElement {
  const {colors} = useTheme();
  const {items} = content;
  const {listRef, activeIndex, onScroll, scrollToIndex} = useActiveSlide(
    content,
    layout.size.height,
  );
  const refreshProps = usePullToRefresh(onRefresh);
  const [isMuted, setIsMuted] = useState(true);

  function renderSlide(item: FeedItem, index: number): ReactElement {
    const onNext = index < items.length - 1 ? () => scrollToIndex(index + 1) : onLoadMore;
    switch (item.type) {
      case 'pitch':
        return (
          <PitchSlide
            key={item.playback.playlistUrl}
            pitch={item}
            layout={layout}
            isActive={index === activeIndex}
            hasPlayer={Math.abs(index - activeIndex) <= PRELOAD_DISTANCE}
            isMuted={isMuted}
            onMutedChange={setIsMuted}
            onPrevious={index > 0 ? () => scrollToIndex(index - 1) : undefined}
            onNext={onNext}
          />
        );
      case 'activity':
        return <ActivitySlide key={item.id} activity={item} layout={layout} onNext={onNext} />;
      case 'news':
        return <NewsSlide key={item.id} post={item} layout={layout} onNext={onNext} />;
    }
  }

  return (
    <>
      <FlashList
        ref={listRef}
        testID="feed-list"
        data={items}
        keyExtractor={item => item.id}
        getItemType={item => item.type}
        renderItem={({item, index}) => (
          <View aria-hidden={index !== activeIndex} style={layout.size}>
            {renderSlide(item, index)}
          </View>
        )}
        pagingEnabled
        drawDistance={layout.size.height}
        maintainVisibleContentPosition={DISABLED_POSITION_TRACKING}
        showsVerticalScrollIndicator={false}
        refreshControl={
          <RefreshControl
            tintColor={colors.onFill}
            progressViewOffset={layout.headerHeight}
            {...refreshProps}
          />
        }
        onScroll={onScroll}
        onEndReached={onLoadMore}
        onEndReachedThreshold={3}
      />
      <NewItemsButton
        newestItem={items[0]}
        isAtTop={activeIndex === 0}
        top={layout.headerHeight}
        onPress={() => scrollToIndex(0)}
      />
    </>
  );
}
