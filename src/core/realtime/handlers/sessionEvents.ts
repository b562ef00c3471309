import {api, type RealtimeEvent} from '../../api/generated';
import type {AppStore} from '../../store/types';

export function handleSessionEvent(event: RealtimeEvent, {dispatch}: AppStore): void {
  switch (event.type) {
    case 'connection.ready':
      // Refetches every mounted query, which covers the events missed while disconnected.
      dispatch(api.internalActions.onOnline());
      break;
    case 'access.changed':
    case 'profile.updated':
      dispatch(api.util.invalidateTags(['profile']));
      break;
    case 'fund.updated':
      dispatch(api.util.invalidateTags(['fund', 'profile']));
      break;
  }
}
