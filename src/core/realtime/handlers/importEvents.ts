import {api, type RealtimeEvent} from '../../api/generated';
import type {AppStore} from '../../store/types';

/** A finished or undone import has no event of its own. */
export function handleImportEvent(event: RealtimeEvent, {dispatch}: AppStore): void {
  if (event.type === 'applications.invalidated') {
    dispatch(api.util.invalidateTags(['imports']));
  }
}
