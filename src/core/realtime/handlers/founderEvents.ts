import {api, type RealtimeEvent} from '../../api/generated';
import type {AppStore} from '../../store/types';

export function handleFounderEvent(event: RealtimeEvent, {dispatch}: AppStore): void {
  if (event.type === 'founder.application.updated') {
    dispatch(api.util.invalidateTags(['founderApplications']));
  }
}
