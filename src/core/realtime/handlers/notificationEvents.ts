import {api, type RealtimeEvent} from '../../api/generated';
import type {AppStore} from '../../store/types';

export function handleNotificationEvent(event: RealtimeEvent, {dispatch}: AppStore): void {
  switch (event.type) {
    case 'notification.created':
      dispatch(api.util.invalidateTags(['notifications']));
      dispatch((_dispatch, _getState, {platform}) =>
        platform.push.receiveSocketMessage(event.notification),
      );
      break;
    case 'notifications.read':
    case 'applications.invalidated':
      dispatch(api.util.invalidateTags(['notifications']));
      break;
  }
}
