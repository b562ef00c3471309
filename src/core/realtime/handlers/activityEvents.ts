import {api, type RealtimeEvent} from '../../api/generated';
import type {AppStore} from '../../store/types';

export function handleActivityEvent(event: RealtimeEvent, {dispatch}: AppStore): void {
  switch (event.type) {
    case 'application.updated':
      dispatch(api.util.invalidateTags([{type: 'activity', id: event.application.id}]));
      break;
    case 'document_requests.changed':
      dispatch(api.util.invalidateTags(['documentRequests']));
      break;
  }
}
