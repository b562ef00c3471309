import {api, type RealtimeEvent} from '../../api/generated';
import {cardReceived} from '../../applications/receivedCardsSlice';
import type {AppStore} from '../../store/types';

export function handleApplicationEvent(event: RealtimeEvent, {dispatch}: AppStore): void {
  switch (event.type) {
    case 'application.updated':
      dispatch(cardReceived({card: event.application, receivedAt: Date.now()}));
      break;
    case 'applications.invalidated':
      dispatch(api.util.invalidateTags(['applicationLists', 'applicationDetails']));
      break;
  }
}
