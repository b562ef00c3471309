import type {ReactElement, ReactNode} from 'react';

import {QueryView} from '@core/api/QueryView';

import {useFeed} from '../hooks/useFeed';
import {EmptyFeed} from './EmptyFeed';
import {SlideList} from './SlideList';
import {SlideSkeleton} from './SlideSkeleton';
import {VideoFrame} from './VideoFrame';
import {WriteNewsButton} from './WriteNewsButton';

interface FeedPagerProps {
  header: ReactNode;
  onOpenCards: () => void;
}

export function FeedPager({header, onOpenCards}: FeedPagerProps): ReactElement {
  const feed = useFeed();
  return (
    <VideoFrame header={header}>
      {layout => (
        <>
          <QueryView query={feed} skeleton={<SlideSkeleton />}>
            {content =>
              content.items.length === 0 ? (
                <EmptyFeed
                  isRefreshing={feed.isFetching}
                  onRefresh={feed.refetch}
                  onOpenCards={onOpenCards}
                />
              ) : (
                <SlideList
                  content={content}
                  layout={layout}
                  onRefresh={feed.refetch}
                  onLoadMore={feed.hasNextPage ? () => feed.fetchNextPage() : undefined}
                />
              )
            }
          </QueryView>
          <WriteNewsButton top={layout.headerHeight} />
        </>
      )}
    </VideoFrame>
  );
}
