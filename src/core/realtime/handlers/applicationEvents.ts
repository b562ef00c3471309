import throttle from 'lodash-es/throttle';

import {api, type RealtimeEvent} from '../../api/generated';
import {cardReceived} from '../../applications/receivedCardsSlice';
import type {AppDispatch, AppStore} from '../../store/types';

const SUMMARY_REFETCH_INTERVAL_MS = 1000;

// An event does not name the card's previous stage, so the counts cannot be derived from it.
const refetchSummary = throttle((dispatch: AppDispatch) => {
  dispatch(api.util.invalidateTags(['boardSummary']));
}, SUMMARY_REFETCH_INTERVAL_MS);

export function handleApplicationEvent(event: RealtimeEvent, {dispatch}: AppStore): void {
  switch (event.type) {
    case 'application.updated':
      dispatch(cardReceived({card: event.application, receivedAt: Date.now()}));
      refetchSummary(dispatch);
      break;
    case 'applications.invalidated':
      dispatch(api.util.invalidateTags(['applicationLists', 'applicationDetails']));
      break;
  }
}
