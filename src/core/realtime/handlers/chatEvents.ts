import {api, type RealtimeEvent} from '../../api/generated';
import {updateHistory} from '../../chats/chatApi';
import {addMessages, applyReadMarks} from '../../chats/messageHistory';
import type {AppStore} from '../../store/types';

export function handleChatEvent(event: RealtimeEvent, {dispatch}: AppStore): void {
  switch (event.type) {
    case 'message.created':
      updateHistory(dispatch, event.message.applicationId, history =>
        addMessages(history, [event.message]),
      );
      dispatch(api.util.invalidateTags(['chats']));
      break;
    case 'message.read':
      updateHistory(dispatch, event.applicationId, history => applyReadMarks(history, event));
      dispatch(api.util.invalidateTags(['chats']));
      break;
    // A new investment manager opens a thread, and deleting an application removes one.
    case 'founder.application.updated':
    case 'applications.invalidated':
      dispatch(api.util.invalidateTags(['chats']));
      break;
  }
}
