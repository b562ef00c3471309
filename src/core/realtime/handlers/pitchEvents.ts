import {api, type RealtimeEvent} from '../../api/generated';
import type {AppStore} from '../../store/types';

export function handlePitchEvent(event: RealtimeEvent, {dispatch}: AppStore): void {
  switch (event.type) {
    case 'pitch.state':
      dispatch(
        api.util.invalidateTags(
          event.state === 'generating' ? ['pitches'] : ['pitches', 'pitchOptions'],
        ),
      );
      break;
    case 'pitch.credit.granted':
    case 'founder.application.updated':
      dispatch(api.util.invalidateTags(['pitchOptions']));
      break;
    case 'pitch.publication.changed':
    case 'news.changed':
    case 'applications.invalidated':
      dispatch(api.util.invalidateTags(['feed']));
      break;
  }
}
