import type {FeedPage} from '@core/api/generated';

export type FeedItem = FeedPage['items'][number];

export interface SlideLayout {
  size: {width: number; height: number};
  /** The height of the status bar, header and notices, which are drawn over each slide. */
  headerHeight: number;
}

/** Each callback is absent at its end of the feed. */
export interface SlideNavigation {
  onPrevious?: () => void;
  onNext?: () => void;
}
