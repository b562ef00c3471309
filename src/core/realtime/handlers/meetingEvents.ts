import {api, type RealtimeEvent} from '../../api/generated';
import type {AppStore} from '../../store/types';

export function handleMeetingEvent(event: RealtimeEvent, {dispatch}: AppStore): void {
  switch (event.type) {
    case 'meetings.changed':
    case 'applications.invalidated':
      dispatch(api.util.invalidateTags(['meetings']));
      break;
    case 'founder.meetings.changed':
      dispatch(api.util.invalidateTags(['founderSchedule']));
      break;
  }
}
