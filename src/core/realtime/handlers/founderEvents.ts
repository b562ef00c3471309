import type {RealtimeEvent} from '../../api/generated';
import type {AppStore} from '../../store/types';

export function handleFounderEvent(_event: RealtimeEvent, _store: AppStore): void {}
