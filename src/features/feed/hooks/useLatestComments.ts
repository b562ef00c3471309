import {useEffect} from 'react';

import {
  useLazyListCommentsQuery,
  type ActivityFeedItem,
  type FeedComment,
} from '@core/api/generated';
import {useCurrentCard} from '@core/applications/useCurrentCard';

const LATEST_COMMENT_COUNT = 2;

/** Reloads only the comments when the application changes; refetching the feed would reorder it. */
export function useLatestComments({application, latestComments}: ActivityFeedItem): FeedComment[] {
  const {version} = useCurrentCard(application);
  const [loadComments, {data}] = useLazyListCommentsQuery();
  const isStale = version > application.version;

  useEffect(() => {
    if (isStale) {
      loadComments({applicationId: application.id, limit: LATEST_COMMENT_COUNT});
    }
  }, [application.id, isStale, loadComments, version]);

  return isStale && data ? data.items : latestComments;
}
