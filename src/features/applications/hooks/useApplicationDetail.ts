import {useEffect} from 'react';

import {isRefusal} from '@core/api/errors';
import {
  api,
  useGetApplicationQuery,
  type ApplicationCard,
  type ApplicationDetail,
} from '@core/api/generated';
import type {QueryState} from '@core/api/QueryView';
import {useAppDispatch, useAppSelector} from '@core/store/hooks';

import {selectCachedCard} from '../services/cachedCard';

export type DetailQuery = QueryState<ApplicationDetail>;

interface ApplicationState {
  /** The detail or, until that has loaded, the card from a cached list. */
  card: ApplicationCard | undefined;
  detailQuery: DetailQuery;
}

export function useApplicationDetail(applicationId: string): ApplicationState {
  const dispatch = useAppDispatch();
  const detailQuery = useGetApplicationQuery({applicationId});
  const detail = detailQuery.currentData;
  const card = useAppSelector(state => detail ?? selectCachedCard(state, applicationId));
  const receivedVersion = useAppSelector(
    state => state.receivedCards[applicationId]?.card.version ?? 0,
  );
  const isStale = detail !== undefined && detail.version < receivedVersion;

  useEffect(() => {
    if (isStale) {
      // Unlike `refetch`, an invalidation is not skipped while an older request is in flight.
      dispatch(api.util.invalidateTags(['applicationDetails']));
    }
  }, [dispatch, isStale, receivedVersion]);

  const isUnavailable = isRefusal(detailQuery.error);
  return {card: isUnavailable ? undefined : card, detailQuery};
}
